import type { LanguagePair } from '@tildes/domain/languagePair';
import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

interface LanguageBarProps {
  languages: LanguagePair;
  isDisabled: boolean;
  onSelect: (side: keyof LanguagePair, language: Language) => void;
  onSwap: () => void;
}

export function LanguageBar({
  languages,
  isDisabled,
  onSelect,
  onSwap,
}: LanguageBarProps): ReactNode {
  const { t } = useI18n();

  function renderPicker(side: keyof LanguagePair): ReactNode {
    return (
      <LanguagePicker
        title={t(`translate.${side}Language`)}
        language={languages[side]}
        disabled={isDisabled}
        onSelect={(language) => onSelect(side, language)}
        style={styles.picker}
      />
    );
  }

  return (
    <Row style={styles.bar}>
      {renderPicker('source')}
      <IconButton
        icon="swap-horizontal"
        label={t('languages.swap')}
        disabled={isDisabled}
        onPress={onSwap}
      />
      {renderPicker('target')}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  picker: { flex: 1, paddingHorizontal: SPACING.xs },
});
