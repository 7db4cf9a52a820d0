import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type StatusColor } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusViewProps {
  icon?: IconName;
  title: string;
  /** Says what to do next. */
  hint?: string;
  color?: StatusColor;
  /** Controls that offer the next step. */
  children?: ReactNode;
}

/** An empty, error or finished state, centred in the space that it is given. */
export function StatusView({
  icon,
  title,
  hint,
  color = 'accent',
  children,
}: StatusViewProps): ReactNode {
  const backgroundColor = useColors()[`${color}Tint`];
  return (
    <View style={styles.container}>
      {icon && (
        <View style={[styles.iconWell, { backgroundColor }]}>
          <Icon name={icon} size={40} color={color} />
        </View>
      )}
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  iconWell: { padding: 22, borderRadius: RADIUS.card },
});
