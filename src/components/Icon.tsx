import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useIsRtlLayout } from './DirectionView';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICON = /back|forward|undo|redo|send/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. One that points along the reading direction is mirrored right to left. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const isMirrored = useIsRtlLayout() && DIRECTIONAL_ICON.test(name);
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
