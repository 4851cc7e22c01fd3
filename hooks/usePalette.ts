import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightPalette, type Palette } from '../constants/palette';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that yields the StyleSheet for the current palette, created once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(defineStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
