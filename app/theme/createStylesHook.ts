import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightPalette));
  const darkStyles = StyleSheet.create(createStyles(darkPalette));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
