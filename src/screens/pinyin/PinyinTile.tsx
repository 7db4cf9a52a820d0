import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Tile } from '@/components/Tile';
import type { TouchableProps } from '@/components/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING, type ColorName } from '@/theme/tokens';

interface PinyinTileProps extends TouchableProps {
  text: string;
  isSelected: boolean;
  color?: ColorName;
}

/** One choice of a grid: pinyin, with the children under it. */
export function PinyinTile({
  text,
  isSelected,
  color,
  style,
  children,
  ...props
}: PinyinTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Tile
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      isSelected={isSelected}
      {...props}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <AppText language="en" variant="heading" fixedSize={22} color={color}>
        {text}
      </AppText>
      {children}
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.sm },
  selected: { backgroundColor: colors.accentTint },
}));
