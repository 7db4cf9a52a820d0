import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { PhotoMode } from '@/api/translationApi';
import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const FRAME_CORNERS =
  'M10 28v-9a9 9 0 0 1 9-9h9M192 10h9a9 9 0 0 1 9 9v9M210 132v9a9 9 0 0 1-9 9h-9M28 150h-9a9 9 0 0 1-9-9v-9';

/** The lines that stand for the text of each kind of document. */
const DOCUMENT_PATHS: Record<PhotoMode, { heading: string; body: string }> = {
  general: { heading: 'M92 52h76M92 70h50', body: 'M46 98h128M46 114h92' },
  lab: {
    heading: 'M78 39h64',
    body: [58, 74, 90, 106, 122].map((y) => `M43 ${y}h48m16 0h14m16 0h40`).join(''),
  },
  bill: {
    heading: 'M78 39h64M43 121h26m72 0h36',
    body: [58, 73, 88, 103].map((y) => `M43 ${y}h62m48 0h24`).join(''),
  },
};

/** A drawing of a well-framed photo of the selected kind. */
export function FramingGuide({ mode, height }: { mode: PhotoMode; height: number }): ReactNode {
  const colors = useColors();
  const { heading, body } = DOCUMENT_PATHS[mode];
  return (
    <View aria-hidden style={{ backgroundColor: colors.accentTint, borderRadius: RADIUS.tile }}>
      <Svg width="100%" height={height} viewBox="0 0 220 160">
        <Rect x={26} y={22} width={168} height={116} rx={7} fill={colors.card} />
        <G fill="none" strokeLinecap="round">
          <Path d={FRAME_CORNERS} stroke={colors.accent} strokeWidth={3} />
          <Path d={heading} stroke={colors.onPrimarySecondary} strokeWidth={8} />
          <Path d={body} stroke={colors.track} strokeWidth={6} />
          {mode === 'general' && (
            <Path d="M60 49v24M48 61h24" stroke={colors.accent} strokeWidth={9} />
          )}
          {mode === 'lab' && <Path d="M107 74h14" stroke={colors.error} strokeWidth={6} />}
          {mode === 'bill' && (
            <Circle
              cx={122}
              cy={108}
              r={16}
              stroke={colors.error}
              strokeWidth={2.5}
              opacity={0.5}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}
