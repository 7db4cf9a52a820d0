import { useEffect, useId, type ReactNode } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';

import type { Stroke } from '@/content/strokes';
import { useColors } from '@/theme/useColors';

import { getStrokeDuration } from './useStrokePlayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wide enough to cover any outline from its median. */
const BRUSH_WIDTH = 200;

/** Draws `stroke` once: a wide dash grows along the median, clipped by the outline. */
export function AnimatedStroke({ stroke }: { stroke: Stroke }): ReactNode {
  const colors = useColors();
  const clipId = useId();
  const hiddenLength = useSharedValue(stroke.medianLength);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));

  useEffect(() => {
    hiddenLength.set(withTiming(0, { duration: getStrokeDuration(stroke) }));
  }, [hiddenLength, stroke]);

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outlinePath} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        d={stroke.medianPath}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={BRUSH_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[stroke.medianLength, 2 * stroke.medianLength]}
        animatedProps={animatedProps}
      />
    </>
  );
}
