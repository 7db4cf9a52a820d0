import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: number;
}

/** A horizontal stack whose children are centred vertically. */
export function Row({ gap = SPACING.sm, style, ...viewProps }: RowProps): ReactNode {
  return <View {...viewProps} style={[styles.row, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
