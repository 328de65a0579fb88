import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => useContext(PaletteContext);

/** Builds a style sheet for each theme once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles(): Styles {
    return sheets[usePalette().scheme];
  };
}
