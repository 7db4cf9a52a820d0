import type { Language } from '@tildes/domain/languages';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLearnIllustration, type LearnIllustrationName } from '@/content/learnIllustrations';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING, type ColorName } from '@/theme/tokens';
import { MAX_SYSTEM_FONT_SCALE, useFontScale } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Tile } from '../Tile';

const WELL_SIZE = 42;
/** Fits the longest word of a title at the default font size. Larger text gets one column. */
const MIN_TITLE_WIDTH = { cyrillic: 112, other: 86 };
const PADDING = 10;

interface LessonTileProps {
  href: Href;
  title: string;
  caption: string;
  tint: ColorName;
  symbol: LearnIllustrationName | { text: string; language: Language };
  /** A wide tile stands alone. The others belong in a wrapping row. */
  isWide?: boolean;
}

export function LessonTile({
  href,
  title,
  caption,
  tint,
  symbol,
  isWide = false,
}: LessonTileProps): ReactNode {
  const { language } = useI18n();
  const backgroundColor = useColors()[tint];
  const systemScale = Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_FONT_SCALE);
  const titleWidth =
    MIN_TITLE_WIDTH[language === 'kk-Cyrl' ? 'cyrillic' : 'other'] * useFontScale() * systemScale;
  const gridStyle = { flexGrow: 1, flexBasis: WELL_SIZE + 3 * PADDING + titleWidth };

  return (
    <Tile
      aria-label={title}
      accessibilityHint={caption}
      onPress={() => router.navigate(href)}
      style={[styles.tile, !isWide && gridStyle]}
    >
      <View style={[styles.well, { backgroundColor }]}>
        {typeof symbol === 'string' ? (
          <Illustration svg={getLearnIllustration(symbol)} size={28} />
        ) : (
          <AppText language={symbol.language} variant="heading" fixedSize={19}>
            {symbol.text}
          </AppText>
        )}
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textHint">
          {caption}
        </AppText>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: PADDING,
  },
  well: {
    width: WELL_SIZE,
    height: WELL_SIZE,
    borderRadius: RADIUS.iconWell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
