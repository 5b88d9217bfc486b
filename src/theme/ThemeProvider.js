import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

/** Nest one to keep a part of a screen, such as the camera, dark in both themes. */
export function ThemeProvider({ isDark, children }) {
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

/** @returns {{ isDark: boolean, colors: object }} */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)`, built once for each theme. */
export function createStyles(buildStyles) {
  const getStyles = memoize((colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
