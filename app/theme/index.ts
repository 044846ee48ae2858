export { createStylesHook } from './createStylesHook';
export { metrics, typography } from './metrics';
export type { Palette } from './palette';
export {
  DarkThemeScope,
  ThemeProvider,
  useIsLargeText,
  useTheme,
} from './ThemeProvider';
export type { Theme } from './themes';
