import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING, type StatusColor } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  color: StatusColor;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, color, icon, style }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[`${color}Tint`];
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="700" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.control },
});
