import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme, type Theme } from './themes';

const LARGE_FONT_SCALE = 1.5;

const ThemeContext = createContext(lightTheme);
const LargeTextContext = createContext(false);

/** Follows the system's colour scheme and text size, for our components, Paper and the status bar. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <LargeTextContext value={fontScale >= LARGE_FONT_SCALE}>
        <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
      </LargeTextContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Whether the system's text size is 150% or more, where content that sits side by side should stack. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}

/** Draws `children` in the dark theme whatever the system's scheme, for controls over a photo or the camera. */
export function DarkThemeScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
