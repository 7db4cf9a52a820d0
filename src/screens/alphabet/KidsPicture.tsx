import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Illustration } from '@/components/Illustration';
import { Touchable } from '@/components/Touchable';
import { MOTION_DURATION_MS, RADIUS } from '@/theme/tokens';

const MAX_DIAMETER = 290;
const PICTURE_RATIO = 0.72;

interface KidsPictureProps {
  svg: string;
  haloColor: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** A picture as large as its space allows. It bounces when it changes and when it is pressed. */
export function KidsPicture({ svg, haloColor, label, onPress }: KidsPictureProps): ReactNode {
  const [diameter, setDiameter] = useState(0);
  const scale = useSharedValue(1);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const startBounce = useCallback(() => {
    scale.set(
      withSequence(
        withTiming(0.8, { duration: 50 }),
        withSpring(1, { duration: MOTION_DURATION_MS, dampingRatio: 0.45 }),
      ),
    );
  }, [scale]);
  useEffect(startBounce, [startBounce, svg]);

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setDiameter(Math.min(nativeEvent.layout.height, MAX_DIAMETER))}
    >
      <Touchable
        aria-label={label}
        onPressIn={startBounce}
        onPress={onPress}
        style={[styles.halo, { width: diameter, height: diameter, backgroundColor: haloColor }]}
      >
        <Animated.View style={bounceStyle}>
          <Illustration svg={svg} size={diameter * PICTURE_RATIO} />
        </Animated.View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
