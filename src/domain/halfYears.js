// A half-year key is "2025-H1" (January to June) or "2025-H2" (July to December).
import { getYear, listMonthDates, listMonthKeys } from './dates';

export const HALF_YEAR_KEY_PATTERN = /^\d{4}-H[12]$/;

export function getHalfYearKey(date) {
  const year = getYear(date);
  return date < `${year}-07-01` ? `${year}-H1` : `${year}-H2`;
}

/** Returns "H1" or "H2". */
export function getHalfName(halfYearKey) {
  return halfYearKey.slice(5);
}

export function listHalfYearMonthKeys(halfYearKey) {
  const monthKeys = listMonthKeys(getYear(halfYearKey));
  return getHalfName(halfYearKey) === 'H1' ? monthKeys.slice(0, 6) : monthKeys.slice(6);
}

export function getHalfYearEnd(halfYearKey) {
  return listMonthDates(listHalfYearMonthKeys(halfYearKey).at(-1)).at(-1);
}

/** Lists the half-year keys of `firstYear` through `lastYear`. */
export function listHalfYearKeys(firstYear, lastYear) {
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return years.flatMap((year) => [`${year}-H1`, `${year}-H2`]);
}
