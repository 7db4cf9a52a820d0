import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SHADOWS, SPACING } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
