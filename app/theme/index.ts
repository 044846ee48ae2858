export { createStylesHook } from './createStylesHook';
export { metrics, typography } from './metrics';
export {
  DarkThemeScope,
  ThemeProvider,
  useIsLargeText,
  useTheme,
} from './ThemeProvider';
