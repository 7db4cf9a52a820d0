import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTypedLanguage } from '@/i18n/getTypedLanguage';
import { useI18n } from '@/i18n/useI18n';
import { MAX_SYSTEM_FONT_SCALE, useTypography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export interface AppTextInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input without a frame, in the app's typography. */
export function AppTextInput({ label, variant, style, ...props }: AppTextInputProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useI18n().language;
  const language = props.value === '' ? interfaceLanguage : getTypedLanguage(props.value);
  const { lineHeight, ...font } = useTypography(language, { variant });
  const textAlign = language === 'kk-Arab' ? 'right' : 'left';

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        styles.input,
        { ...font, textAlign, color: colors.text },
        // iOS shifts a single line off centre when it has a line height.
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
