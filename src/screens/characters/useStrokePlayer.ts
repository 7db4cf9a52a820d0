import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Stroke } from '@/content/strokes';

const BASE_DURATION_MS = 240;
const DURATION_MS_PER_UNIT = 0.5;
const STROKE_PAUSE_MS = 180;

interface StrokePosition {
  /** The stroke being drawn. It equals the stroke count once the character is complete. */
  strokeIndex: number;
  isPlaying: boolean;
  /** Increases with every move, so that the same stroke can be drawn again. */
  moveCount: number;
}

export interface StrokePlayer extends StrokePosition {
  replayStrokes: () => void;
  showStroke: (strokeIndex: number) => void;
  showNextStroke: () => void;
}

export function getStrokeDuration(stroke: Stroke): number {
  return BASE_DURATION_MS + stroke.medianLength * DURATION_MS_PER_UNIT;
}

/** Writes the character once on mount, unless the system asks for reduced motion. */
export function useStrokePlayer(strokes: Stroke[]): StrokePlayer {
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState<StrokePosition>({
    strokeIndex: isMotionReduced ? strokes.length : 0,
    isPlaying: !isMotionReduced,
    moveCount: 0,
  });
  const { strokeIndex, isPlaying, moveCount } = position;

  useEffect(() => {
    if (!isPlaying || strokeIndex === strokes.length) return;
    const timer = setTimeout(
      () => setPosition({ strokeIndex: strokeIndex + 1, isPlaying, moveCount: moveCount + 1 }),
      getStrokeDuration(strokes[strokeIndex]) + STROKE_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [strokes, strokeIndex, isPlaying, moveCount]);

  function showStroke(index: number): void {
    setPosition({ strokeIndex: index, isPlaying: false, moveCount: moveCount + 1 });
  }

  return {
    ...position,
    showStroke,
    showNextStroke: () => showStroke(strokeIndex + 1 < strokes.length ? strokeIndex + 1 : 0),
    replayStrokes: () => setPosition({ strokeIndex: 0, isPlaying: true, moveCount: moveCount + 1 }),
  };
}
