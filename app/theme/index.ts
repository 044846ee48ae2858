export { createStylesHook } from './createStylesHook';
export { metrics, typography } from './metrics';
export type { Palette } from './palette';
export { DarkThemeScope, ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
