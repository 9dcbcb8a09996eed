import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { themes } from './themes';

/** Returns a hook that selects the style sheet which `getStyles(theme)` defines for the theme. */
export function createStylesHook(getStyles) {
  const darkStyles = StyleSheet.create(getStyles(themes.dark));
  const lightStyles = StyleSheet.create(getStyles(themes.light));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
