import type { Tone } from '@tildes/domain/pinyin/tones';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TONE_COLORS } from '@/theme/toneColors';
import { useColors } from '@/theme/useColors';

/** The five pitch levels, from 5 at the top to 1 at the bottom. */
const STAFF_PATH = 'M0 4H60M0 12H60M0 20H60M0 28H60M0 36H60';

/** The contours 55, 35, 214 and 51, and a dot for the neutral tone. */
const CONTOUR_PATHS: Record<Tone, string> = {
  1: 'M8 4H52',
  2: 'M8 20Q32 19 52 4',
  3: 'M8 28Q28 49 52 12',
  4: 'M8 4Q30 10 52 36',
  5: 'M28 24H32',
};

export function PitchContour({ tone, width }: { tone: Tone; width: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={(width * 2) / 3} viewBox="0 0 60 40">
      <Path d={STAFF_PATH} stroke={colors.onPrimarySecondary} strokeWidth={0.5} />
      <Path
        d={CONTOUR_PATHS[tone]}
        fill="none"
        stroke={colors[TONE_COLORS[tone]]}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
