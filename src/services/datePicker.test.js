import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { themes } from '../theme/themes';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function createPicker(onChange = jest.fn()) {
  return (
    <PaperProvider theme={themes.dark}>
      <datePicker.Picker value="2025-03-01" onChange={onChange} />
    </PaperProvider>
  );
}

function getNativeProps() {
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

test('has its own dialog on Android only', () => {
  expect(datePicker.hasOwnDialog).toBe(Platform.OS === 'android');
});

test('passes local midnight of the value to the native picker', () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2025, 2, 1));
});

test("passes the app's theme to the native picker", () => {
  render(createPicker());

  expect(getNativeProps().themeVariant).toBe('dark');
});

test('reports the selection as a local calendar date', () => {
  const onChange = jest.fn();
  render(createPicker(onChange));

  getNativeProps().onValueChange({}, new Date(2025, 2, 30, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2025-03-30');
});

test('keeps the identity of the native callback across renders', () => {
  render(createPicker());
  const { onValueChange } = getNativeProps();

  screen.rerender(createPicker());

  expect(getNativeProps().onValueChange).toBe(onValueChange);
});
