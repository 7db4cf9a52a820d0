import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Stroke } from '@/content/strokes';
import { useColors } from '@/theme/useColors';

const VIEW_BOX = '-64 -64 1152 1152';
const GUIDE_PATH = 'M512 -64V1088M-64 512H1088M-64 -64L1088 1088M1088 -64L-64 1088';

/** Stroke data has its y axis pointing up. */
const STROKE_TRANSFORM = 'translate(0, 900) scale(1, -1)';

interface StrokeCanvasProps {
  strokes: Stroke[];
  /** The first strokes are drawn in ink and the rest faintly. */
  writtenCount: number;
  size: number;
  hasGuides?: boolean;
  /** Drawn on top, in the coordinates of the stroke data. */
  children: ReactNode;
}

export function StrokeCanvas({
  strokes,
  writtenCount,
  size,
  hasGuides = false,
  children,
}: StrokeCanvasProps): ReactNode {
  const colors = useColors();
  const outlines = strokes.map((stroke, index) => <Path key={index} d={stroke.outlinePath} />);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {hasGuides && (
        <Path d={GUIDE_PATH} stroke={colors.border} strokeWidth={6} strokeDasharray="22 18" />
      )}
      <G transform={STROKE_TRANSFORM}>
        <G fill={colors.track}>{outlines.slice(writtenCount)}</G>
        <G fill={colors.text}>{outlines.slice(0, writtenCount)}</G>
        {children}
      </G>
    </Svg>
  );
}
