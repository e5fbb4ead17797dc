import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import darkPalette from './dark';
import lightPalette from './light';
import { fonts, radius, sizes, spacing, typography } from './metrics';

const createTheme = ({ isDark, colors, tones }) => ({
  isDark,
  colors: {
    ...colors,
    success: tones.success.text,
    warning: tones.warning.text,
    error: tones.error.text,
    info: tones.info.text,
  },
  tones,
  shadow: { boxShadow: `0 2px 10px ${colors.shadow}` },
  fonts,
  radius,
  sizes,
  spacing,
  typography,
});

export const lightTheme = createTheme(lightPalette);
export const darkTheme = createTheme(darkPalette);

const ThemeContext = createContext(lightTheme);

/** Follows the phone's light or dark setting, with one subscription for the whole app. */
export const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>;
};

export const useTheme = () => useContext(ThemeContext);

const styleCacheByTheme = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

/** Returns `createStyles(theme)`, computed once per theme and shared by every component instance. */
export const useStyles = (createStyles) => {
  const theme = useTheme();
  const styleCache = styleCacheByTheme.get(theme);
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(theme));
  }
  return styleCache.get(createStyles);
};
