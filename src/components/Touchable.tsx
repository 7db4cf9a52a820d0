import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SHADOWS } from '@/theme/tokens';

/** A control stays down this long after release, so that a quick tap is visible. */
const RELEASE_DELAY_MS = 140;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** A raised control casts a shadow that tightens when pressed. A flat one dims. */
  isRaised?: boolean;
  children?: ReactNode;
}

/** The press behaviour of every control. */
export function Touchable({
  style,
  isRaised = false,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(releaseTimer.current), []);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        clearTimeout(releaseTimer.current);
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        releaseTimer.current = setTimeout(() => setIsPressed(false), RELEASE_DELAY_MS);
        onPressOut?.(event);
      }}
      style={[
        isRaised && styles.raised,
        style,
        isPressed && (isRaised ? styles.raisedPressed : styles.flatPressed),
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  raised: { boxShadow: SHADOWS.control },
  raisedPressed: { boxShadow: SHADOWS.pressed, transform: [{ translateY: 1.5 }] },
  flatPressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
