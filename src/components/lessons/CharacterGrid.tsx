import { FlashList } from '@shopify/flash-list';
import type { CharacterAttributes } from '@tildes/domain/pinyin/character';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { getSyllableColor } from '@/theme/toneColors';
import { useFontScale } from '@/theme/typography';

import { AppText } from '../AppText';
import { DirectionView } from '../DirectionView';
import { Tile } from '../Tile';

/** Fits the longest syllable, zhuàng, at the default font size. */
const MIN_COLUMN_WIDTH = 66;

const CharacterTile = memo(function CharacterTile({
  char,
  pinyin,
}: CharacterAttributes): ReactNode {
  const fontScale = useFontScale();
  return (
    <Tile
      aria-label={`${char} ${pinyin}`}
      onPress={() => router.navigate({ pathname: '/learn/characters/[char]', params: { char } })}
      style={styles.tile}
    >
      <AppText language="zh" variant="result" weight="500" fixedSize={28 * fontScale}>
        {char}
      </AppText>
      <AppText
        language="en"
        variant="label"
        fixedSize={13 * fontScale}
        color={getSyllableColor(pinyin)}
      >
        {pinyin}
      </AppText>
    </Tile>
  );
});

/** Characters that open their details. Chinese runs left to right in every interface language. */
export function CharacterGrid({ characters }: { characters: CharacterAttributes[] }): ReactNode {
  const gridWidth = useWindowDimensions().width - 2 * SPACING.md;
  const columnCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH * useFontScale()));
  return (
    <DirectionView direction="ltr" style={styles.grid}>
      <FlashList
        key={columnCount}
        data={characters}
        numColumns={columnCount}
        keyExtractor={({ char }) => char}
        renderItem={({ item }) => <CharacterTile {...item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
  tile: { margin: SPACING.xs, alignItems: 'center', paddingHorizontal: 0, paddingVertical: 6 },
});
