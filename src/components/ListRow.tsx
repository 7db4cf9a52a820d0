import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING, type ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  label: string;
  labelLanguage?: Language;
  description?: string;
  icon?: IconName;
  /** Colours the icon and the label, as for a destructive action. */
  color?: ColorName;
  value?: string;
  valueLanguage?: Language;
  /** Replaces the chevron that a pressable row ends in. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  labelLanguage,
  description,
  icon,
  color,
  value,
  valueLanguage,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container {...touchableProps} style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <View style={layoutStyles.fill}>
        <AppText variant="label" language={labelLanguage} color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textHint">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText language={valueLanguage} color="textSecondary" align="end" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ??
        (touchableProps.onPress && <Icon name="chevron-forward" size={18} color="textHint" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '45%' },
});
