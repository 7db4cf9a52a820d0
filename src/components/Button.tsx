import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useControlColors, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  /** The label's language, if it is not the interface's. */
  language?: Language;
  /** A smaller second line. */
  caption?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: ControlVariant;
  /** A compact button is a chip: flat, lower and in a lighter weight. */
  isCompact?: boolean;
}

export function Button({
  label,
  language,
  caption,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { surfaceStyle, contentColor } = useControlColors(variant);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      isRaised={!isCompact && variant !== 'plain'}
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <View style={styles.labels}>
        <AppText
          variant={isCompact ? 'label' : 'button'}
          language={language}
          color={contentColor}
          align="center"
        >
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="caption"
            color={variant === 'primary' ? 'onPrimarySecondary' : 'textSecondary'}
            align="center"
          >
            {caption}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  labels: { flexShrink: 1 },
});
