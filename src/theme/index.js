import {StyleSheet} from 'react-native';

import {useIsDarkTheme} from './ThemeProvider';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

export * from './tokens';
export * from './ThemeProvider';

export function useColors() {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the styles of `buildStyles(colors)` for the system's theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
