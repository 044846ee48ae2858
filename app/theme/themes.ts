import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, getTint, lightPalette, type Palette } from './palette';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Returns the glyph colour for a collection colour name. */
  getTint: (name: string) => string;
  paperTheme: MD3Theme;
  navigationTheme: NavigationTheme;
}

function createPaperTheme(colors: Palette, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightPalette : darkPalette;
  return {
    ...baseTheme,
    roundness: 2,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentFill,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.fill,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.strongFill,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.separator,
      outlineVariant: colors.separator,
      error: colors.destructive,
      onError: colors.onAccent,
      inverseSurface: inverseColors.raisedSurface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.raisedSurface,
        level4: colors.raisedSurface,
        level5: colors.raisedSurface,
      },
    },
  };
}

function createTheme(colors: Palette, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    getTint: name => getTint(name, isDark),
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.destructive,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, false);
export const darkTheme = createTheme(darkPalette, true);
