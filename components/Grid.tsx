import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE } from '../constants/tokens';
import { useFontScale } from './useFontScale';

const MIN_CELL_WIDTH = 135;
const COLUMN_COUNTS = [4, 2];

/** Equal cells in two columns: four on a wide screen, one under large text. */
export function Grid({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const contentWidth = Math.min(width, SIZE.column) - 2 * SPACE.gutter;
  const columnCount = COLUMN_COUNTS.find((count) => contentWidth / count >= MIN_CELL_WIDTH * fontScale) ?? 1;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
});
