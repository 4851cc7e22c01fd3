import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightPalette, type Palette } from '../constants/palette';
import { memoizeByObject } from '../utils/memoizeByObject';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that yields the StyleSheet for the current palette, created once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByObject((palette: Palette) => StyleSheet.create(defineStyles(palette)));
  return function useStyles() {
    return getStyles(usePalette());
  };
}
