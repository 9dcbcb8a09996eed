import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  /** Sets the colour scheme of native UI such as pickers and the keyboard. */
  setThemeName(themeName) {
    Appearance.setColorScheme(themeName === 'system' ? 'unspecified' : themeName);
  },
  /** Sets the colour of the native root view, which is visible during transitions. */
  setBackgroundColor: setBackgroundColorAsync,
};
