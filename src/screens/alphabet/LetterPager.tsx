import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';

interface LetterPagerProps {
  /** Called with -1 for the previous letter and 1 for the next. */
  onStep: (step: number) => void;
  children: ReactNode;
}

export function LetterPager({ onStep, children }: LetterPagerProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('alphabet.previousLetter')}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={t('alphabet.nextLetter')}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { justifyContent: 'space-between' } });
