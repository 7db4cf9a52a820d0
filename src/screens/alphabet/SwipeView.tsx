import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsRtlLayout } from '@/components/DirectionView';
import { layoutStyles } from '@/theme/layoutStyles';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 56;
const TILT_DEGREES_PER_POINT = 0.04;

interface SwipeViewProps {
  /** Called with 1 after a swipe toward the leading edge, and with -1 after the opposite. */
  onStep: (step: number) => void;
  children: ReactNode;
}

export function SwipeView({ onStep, children }: SwipeViewProps): ReactNode {
  const isRtl = useIsRtlLayout();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${offset.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));

  const pan = Gesture.Pan()
    .withTestId('card-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      // The system cancels the gesture when it takes the touch, as Android's back gesture does.
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) return;
      onStep(translationX > 0 === isRtl ? 1 : -1);
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[layoutStyles.fill, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
