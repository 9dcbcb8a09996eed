import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCalendarDate, parseCalendarDate } from '../domain/dates';
import { MAX_DATE, MIN_DATE } from '../domain/schemas';

const hasOwnDialog = Platform.OS === 'android';

function NativeDatePicker({ value, firstWeekday, onChange, onDismiss }) {
  const theme = useTheme();

  // On Android a new callback identity reopens the dialog and discards its current selection.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (event, instant) => callbacksRef.current.onChange(getCalendarDate(instant)),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss?.(), []);

  return (
    <DateTimePicker
      mode="date"
      display={hasOwnDialog ? 'default' : 'inline'}
      value={parseCalendarDate(value)}
      minimumDate={parseCalendarDate(MIN_DATE)}
      maximumDate={parseCalendarDate(MAX_DATE)}
      firstDayOfWeek={firstWeekday}
      themeVariant={theme.dark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

/**
 * `Picker` takes and reports calendar dates. With `hasOwnDialog` it opens a system dialog on mount
 * and calls `onChange` once; otherwise it is an inline view that reports every selection.
 */
export const datePicker = { hasOwnDialog, Picker: NativeDatePicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
