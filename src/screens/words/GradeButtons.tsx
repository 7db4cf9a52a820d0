import type { Grade } from '@tildes/domain/study/scheduling';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/lessons/DoubleTapGuard';
import { useI18n } from '@/i18n/useI18n';
import { playHaptic } from '@/services/haptics';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

interface GradeButtonsProps {
  isRevealed: boolean;
  /** The hidden side of the card, which a screen reader announces when it is revealed. */
  answer: string;
  /** When each grade brings the word back. */
  captions?: Record<Grade, string>;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({
  isRevealed,
  answer,
  captions,
  onReveal,
  onGrade,
}: GradeButtonsProps): ReactNode {
  const { t } = useI18n();

  function revealAnswer(): void {
    onReveal();
    AccessibilityInfo.announceForAccessibility(answer);
  }

  if (!isRevealed) {
    return (
      <DoubleTapGuard key="reveal">
        <Button
          icon="eye-outline"
          label={t('words.reveal')}
          onPress={revealAnswer}
          style={styles.button}
        />
      </DoubleTapGuard>
    );
  }
  return (
    <DoubleTapGuard key="grades" style={styles.grades}>
      {(['again', 'known'] as const).map((grade) => (
        <Button
          key={grade}
          variant={grade === 'known' ? 'primary' : 'secondary'}
          label={t(`words.${grade}`)}
          caption={captions?.[grade]}
          onPress={() => {
            playHaptic(grade === 'known' ? 'success' : 'impact');
            onGrade(grade);
          }}
          style={[styles.button, layoutStyles.fill]}
        />
      ))}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: 'row', gap: SPACING.sm },
  button: { minHeight: 60 },
});
