import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { isolateLeftToRight } from '@/i18n/isolateLeftToRight';
import { useI18n } from '@/i18n/useI18n';
import type { ColorName } from '@/theme/tokens';
import { MAX_SYSTEM_FONT_SCALE, useTypography, type TypographyOptions } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { useIsRtlLayout } from './DirectionView';

/** `start` and `end` follow the layout. `natural` follows the text's language, for paragraphs. */
type TextAlignment = 'start' | 'end' | 'center' | 'natural';

export interface AppTextProps extends TextProps, TypographyOptions {
  /** Defaults to the interface language. Use `en` for pinyin and bare numbers. */
  language?: Language;
  color?: ColorName;
  align?: TextAlignment;
}

function resolveAlignment(
  align: TextAlignment,
  language: Language,
  isRtlLayout: boolean,
): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  if (align === 'natural') return language === 'kk-Arab' ? 'right' : 'left';
  return (align === 'start') === isRtlLayout ? 'right' : 'left';
}

/** The app's only text component. It derives font, size and direction from the language. */
export function AppText({
  language,
  variant,
  weight,
  fixedSize,
  color = 'text',
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const interfaceLanguage = useI18n().language;
  const textLanguage = language ?? interfaceLanguage;
  const textStyle: TextStyle = {
    // In a right-to-left node React Native swaps `left` and `right`. This keeps them physical.
    direction: 'ltr',
    textAlign: resolveAlignment(align, textLanguage, useIsRtlLayout()),
    color: useColors()[color],
    ...useTypography(textLanguage, { variant, weight, fixedSize }),
  };
  const needsIsolation = textLanguage === 'kk-Arab' && typeof children === 'string';

  return (
    <Text
      allowFontScaling={fixedSize === undefined}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...textProps}
      style={[textStyle, style]}
    >
      {needsIsolation ? isolateLeftToRight(children) : children}
    </Text>
  );
}
