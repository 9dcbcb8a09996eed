import { setBackgroundColorAsync } from 'expo-system-ui';
import { TextInput } from 'react-native';

import { browserDatePicker } from './datePicker';
import { browserFiles } from './files';

const browserAppearance = {
  setThemeName(themeName) {
    document.documentElement.style.colorScheme = themeName === 'system' ? 'light dark' : themeName;
  },
  setBackgroundColor: setBackgroundColorAsync,
};

export function readPreviewOptions() {
  return Object.fromEntries(new URLSearchParams(window.location.search));
}

/** Returns stand-ins for the services that a browser lacks. */
export function createBrowserServices() {
  // Inputs in a sheet call this function, which react-native-web has only under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // On a device a multiline input grows with its text, and an input has no focus outline.
  document.styleSheets[0].insertRule('textarea { field-sizing: content; outline: none; }');
  return { appearance: browserAppearance, datePicker: browserDatePicker, files: browserFiles };
}
