import { getCalendarDate } from '../domain/dates';

export function createClock(getNow = () => new Date()) {
  return {
    getNow,
    getToday: () => getCalendarDate(getNow()),
    getTimestamp: () => getNow().toISOString(),
  };
}
