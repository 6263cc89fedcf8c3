import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
