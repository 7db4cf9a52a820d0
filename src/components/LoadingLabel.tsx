import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Row } from './Row';

interface LoadingLabelProps {
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function LoadingLabel({
  label,
  color = 'textSecondary',
  style,
}: LoadingLabelProps): ReactNode {
  const colors = useColors();
  return (
    <Row aria-live="polite" style={style}>
      <ActivityIndicator aria-hidden color={colors[color]} />
      <AppText variant="label" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}
