import type { Language } from '@tildes/domain/languages';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { MAX_SYSTEM_FONT_SCALE, useTypography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const ARABIC_LETTER = /[\u0621-\u06D5]/;

export interface AppTextInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** People type in any script, so the font and direction follow the text and not the picker. */
function getTypedLanguage(text: string, placeholderLanguage: Language): Language {
  if (text === '') return placeholderLanguage;
  return ARABIC_LETTER.test(text) ? 'kk-Arab' : 'en';
}

/** A text input without a frame, in the app's typography. */
export function AppTextInput({ label, variant, style, ...props }: AppTextInputProps): ReactNode {
  const colors = useColors();
  const language = getTypedLanguage(props.value, useI18n().language);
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
