import type { Grade } from '@tildes/domain/study/scheduling';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useI18n } from '@/i18n/useI18n';
import { playHaptic } from '@/services/haptics';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

interface GradeButtonsProps {
  isRevealed: boolean;
  /** When each grade brings the word back. */
  captions?: Record<Grade, string>;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({
  isRevealed,
  captions,
  onReveal,
  onGrade,
}: GradeButtonsProps): ReactNode {
  const { t } = useI18n();
  if (!isRevealed)
    return (
      <Button
        icon="eye-outline"
        label={t('words.reveal')}
        onPress={onReveal}
        style={styles.button}
      />
    );
  return (
    <View style={styles.grades}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: 'row', gap: SPACING.sm },
  button: { minHeight: 60 },
});
