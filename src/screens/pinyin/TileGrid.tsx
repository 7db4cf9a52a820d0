import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/DirectionView';
import { SPACING } from '@/theme/tokens';

/** Equal columns that run left to right, as pinyin does in every interface language. */
export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactNode {
  return (
    <DirectionView direction="ltr" style={styles.grid}>
      {Children.map(children, (child) => (
        // The width is rounded down, or floating-point error could wrap the last column.
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
