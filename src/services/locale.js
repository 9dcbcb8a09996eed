import { getCalendars, Weekday } from 'expo-localization';

/** Returns the device's first day of the week, from 0 for Sunday to 6 for Saturday. */
export function getFirstWeekday() {
  const [{ firstWeekday }] = getCalendars();
  return (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
