import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCalendarDate, parseCalendarDate } from '../domain/dates';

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
      firstDayOfWeek={firstWeekday}
      themeVariant={theme.dark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/**
 * `Picker` takes and reports calendar dates. With `hasOwnDialog` it opens a system dialog on mount
 * and calls `onChange` once; otherwise it is an inline view that reports every selection.
 */
export const datePicker = { hasOwnDialog, Picker: NativeDatePicker };
