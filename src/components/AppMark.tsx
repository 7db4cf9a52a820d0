import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { APP_MARK } from '@/theme/appMarkShapes';
import { useColors } from '@/theme/useColors';

export function AppMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={APP_MARK.cornerRadius} fill={colors.primary} />
      <Path d={APP_MARK.bubblePath} fill={colors.onPrimary} />
      <Path
        d={APP_MARK.ornamentPath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={APP_MARK.ornamentWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
