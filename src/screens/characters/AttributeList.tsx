import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Character } from '@/content/characters';
import { useI18n } from '@/i18n/useI18n';

export function AttributeList({ character }: { character: Character }): ReactNode {
  const { t } = useI18n();
  const attributes: { label: string; value: string; language?: Language }[] = [
    { label: t('characters.radical'), value: character.radical, language: 'zh' },
    { label: t('characters.strokeCount'), value: String(character.strokes), language: 'en' },
    { label: t('characters.structure'), value: t(`characters.structure-${character.structure}`) },
    { label: t('characters.traditional'), value: character.traditional, language: 'zh' },
    { label: t('characters.wubi'), value: character.wubi, language: 'en' },
  ];
  return (
    <ListGroup>
      {attributes.map(({ label, value, language }) => (
        <ListRow
          key={label}
          label={label}
          trailing={
            <AppText
              language={language}
              variant={language === 'zh' ? 'heading' : 'button'}
              align="end"
              style={styles.value}
            >
              {value}
            </AppText>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '55%' } });
