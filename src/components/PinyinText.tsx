import { alignPinyin } from '@tildes/domain/pinyin/alignPinyin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { getSyllableColor } from '@/theme/toneColors';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { DirectionView, useIsRtlLayout } from './DirectionView';

interface PinyinTextProps {
  text: string;
  /** Space-separated, one syllable for each Han character of `text`. */
  pinyin: string;
  variant?: TextVariant;
  pinyinVariant?: TextVariant;
  /** `start` follows the layout, and `natural` is always the left. */
  align?: 'natural' | 'start' | 'center';
}

/** Chinese with tone-coloured pinyin under each character. */
export const PinyinText = memo(function PinyinText({
  text,
  pinyin,
  variant = 'result',
  pinyinVariant = 'label',
  align = 'natural',
}: PinyinTextProps): ReactNode {
  const isAtRight = useIsRtlLayout() && align === 'start';
  const lineStyle = [styles.line, align === 'center' && styles.centered, isAtRight && styles.right];

  return (
    <DirectionView direction="ltr" accessible aria-label={text}>
      {alignPinyin(text, pinyin).map((cells, lineIndex) => (
        <View key={lineIndex} style={lineStyle}>
          {cells.map((cell, cellIndex) => (
            <View key={cellIndex} style={styles.cell}>
              <View style={styles.character}>
                <AppText language="zh" variant={variant}>
                  {cell.text}
                </AppText>
                {cell.syllable !== null && (
                  <AppText
                    language="en"
                    variant={pinyinVariant}
                    color={getSyllableColor(cell.syllable)}
                  >
                    {cell.syllable}
                  </AppText>
                )}
              </View>
              {cell.punctuation !== '' && (
                <AppText language="zh" variant={variant}>
                  {cell.punctuation}
                </AppText>
              )}
            </View>
          ))}
        </View>
      ))}
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: SPACING.md,
    columnGap: SPACING.xs,
    rowGap: 6,
  },
  centered: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
  cell: { flexDirection: 'row', maxWidth: '100%' },
  character: { alignItems: 'center', flexShrink: 1 },
});
