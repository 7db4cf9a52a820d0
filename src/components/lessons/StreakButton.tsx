import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getLearnIllustration } from '@/content/learnIllustrations';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Touchable } from '../Touchable';

export function StreakButton({ streak }: { streak: number }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const label = t('learn.dayCount', { count: streak });
  return (
    <Touchable
      aria-label={`${t('learn.streak')}: ${label}`}
      onPress={() => router.navigate('/learn/calendar')}
      style={styles.button}
    >
      <Illustration svg={getLearnIllustration('fire')} size={20} />
      <AppText variant="button" color="warning">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.warningTint,
  },
}));
