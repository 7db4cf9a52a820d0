import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LARGE_BUTTON_SIZE = 64;

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ControlVariant;
  iconColor?: ColorName;
  /** The round main action of a screen. */
  isLarge?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  iconColor,
  isLarge = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { surfaceStyle, contentColor } = useControlColors(variant);
  return (
    <Touchable
      aria-label={label}
      isRaised={variant !== 'plain'}
      {...touchableProps}
      style={[styles.button, isLarge && styles.large, surfaceStyle, style]}
    >
      <Icon name={icon} size={isLarge ? 28 : 21} color={iconColor ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: LARGE_BUTTON_SIZE, height: LARGE_BUTTON_SIZE, borderRadius: RADIUS.full },
});
