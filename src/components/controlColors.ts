import type { ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface ControlColors {
  fill?: ColorName;
  border?: ColorName;
  content: ColorName;
}

const CONTROL_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'card', border: 'border', content: 'text' },
  accent: { fill: 'accent', content: 'onPrimary' },
  danger: { fill: 'error', content: 'onPrimary' },
  /** For use on a primary background. */
  inverse: { fill: 'primaryRaised', border: 'primaryBorder', content: 'onPrimary' },
  plain: { content: 'textSecondary' },
} satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

export function useControlColors(variant: ControlVariant): {
  surfaceStyle: ViewStyle;
  contentColor: ColorName;
} {
  const colors = useColors();
  const { fill, border = fill, content }: ControlColors = CONTROL_COLORS[variant];
  const surfaceStyle =
    fill && border
      ? { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: 1 }
      : {};
  return { surfaceStyle, contentColor: content };
}
