import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import type { Palette } from './colors';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once per palette and returns the hook that selects the current one. */
export function createStylesHook<Styles>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles(): Styles {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
