import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import type { Palette } from './colours';
import { usePalette } from './usePalette';

/** Makes a hook that gives these styles, built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const stylesFor = memoize((palette: Palette): T => StyleSheet.create(describe(palette)));
  return function useStyles(): T {
    return stylesFor(usePalette());
  };
}
