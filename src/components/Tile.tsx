import type { ReactNode } from 'react';

import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  isSelected?: boolean;
}

/** A small pressable card, for grids. */
export function Tile({ isSelected, style, ...touchableProps }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      isRaised
      {...touchableProps}
      style={[styles.tile, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // A shadow thickens the border without moving the content.
  selected: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
}));
