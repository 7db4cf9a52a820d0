import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, max, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
