import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends ListRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADIUS.full,
    backgroundColor: colors.onPrimarySecondary,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.card },
}));
