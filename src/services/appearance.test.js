import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the theme "%s" sets the native colour scheme "%s"', (themeName, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setThemeName(themeName);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
