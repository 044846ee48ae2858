import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeContext = createContext(lightTheme);

/** Follows the system's colour scheme, for our components, Paper and the status bar. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Draws `children` in the dark theme whatever the system's scheme, for controls over a photo or the camera. */
export function DarkThemeScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
