import type { Language } from '@tildes/domain/languages';
import type { TextStyle } from 'react-native';

import { useSettings, type Settings } from '@/storage/settings';

import type { FontFamily } from './fonts';

export type FontWeight = '400' | '500' | '700' | '800';

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

const TEXT_VARIANTS = {
  display: { fontSize: 46, lineHeight: 58, weight: '700' },
  resultLarge: { fontSize: 32, lineHeight: 42, weight: '700' },
  pageTitle: { fontSize: 28, lineHeight: 34, weight: '800' },
  result: { fontSize: 26, lineHeight: 34, weight: '700' },
  heading: { fontSize: 21, lineHeight: 28, weight: '700' },
  cardTitle: { fontSize: 18, lineHeight: 24, weight: '800' },
  bodyLarge: { fontSize: 18, lineHeight: 26, weight: '400' },
  body: { fontSize: 15, lineHeight: 22, weight: '400' },
  label: { fontSize: 15, lineHeight: 20, weight: '500' },
  button: { fontSize: 15, lineHeight: 20, weight: '700' },
  caption: { fontSize: 13, lineHeight: 18, weight: '400' },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const FONT_SCALES: Record<Settings['fontSize'], number> = { S: 0.9, M: 1, L: 1.12, XL: 1.25 };
const ARABIC_SIZE_RATIO = 1.15;
const ARABIC_LINE_HEIGHT_RATIO = 1.7;

/** Caps the system's text size, which multiplies the app's own font size setting. */
export const MAX_SYSTEM_FONT_SCALE = 1.3;

const INTER_FAMILIES: Record<FontWeight, FontFamily> = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

const ARABIC_FAMILIES: Record<Settings['arabicFont'], { regular: FontFamily; bold: FontFamily }> = {
  naskh: { regular: 'NotoNaskhArabic_400Regular', bold: 'NotoNaskhArabic_700Bold' },
  sans: { regular: 'NotoSansArabic_400Regular', bold: 'NotoSansArabic_700Bold' },
};

export interface TypographyOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  /** A font size that ignores the font size setting, for glyphs in boxes of a fixed size. */
  fixedSize?: number;
}

export function useFontScale(): number {
  return useSettings((settings) => FONT_SCALES[settings.fontSize]);
}

export function useTypography(language: Language, options: TypographyOptions): TextStyle {
  const fontScale = useFontScale();
  const arabicFamilies = useSettings((settings) => ARABIC_FAMILIES[settings.arabicFont]);

  const metrics: TextMetrics = TEXT_VARIANTS[options.variant ?? 'body'];
  const weight = options.weight ?? metrics.weight;
  const fontSize = options.fixedSize ?? metrics.fontSize * fontScale;
  const lineHeight = Math.round((fontSize * metrics.lineHeight) / metrics.fontSize);

  if (language === 'kk-Arab') {
    return {
      fontFamily: Number(weight) >= 700 ? arabicFamilies.bold : arabicFamilies.regular,
      fontSize: fontSize * ARABIC_SIZE_RATIO,
      lineHeight: Math.round(fontSize * ARABIC_SIZE_RATIO * ARABIC_LINE_HEIGHT_RATIO),
      writingDirection: 'rtl',
    };
  }
  const font = language === 'zh' ? { fontWeight: weight } : { fontFamily: INTER_FAMILIES[weight] };
  return { ...font, fontSize, lineHeight, writingDirection: 'ltr' };
}
