import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useSettings } from '@/storage/settings';
import { BUBBLE_COLORS, RADIUS, SPACING } from '@/theme/tokens';

export function ResultBubble({ style, ...viewProps }: ViewProps): ReactNode {
  const backgroundColor = useSettings((settings) => BUBBLE_COLORS[settings.bubbleColor]);
  return <View {...viewProps} style={[styles.bubble, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  bubble: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomStartRadius: RADIUS.bubbleTail,
  },
});
