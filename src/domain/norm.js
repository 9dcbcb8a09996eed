import { isWeekday, listMonthDates } from './dates';
import { listHalfYearMonthKeys } from './halfYears';
import { roundToHundredths, sumDecimals } from './numbers';

export function getDefaultNorm(settings) {
  return { hoursPerWeekday: 8, ...settings.defaultNorm };
}

/** Splits `total` in proportion to `weights`. The last share absorbs the rounding error. */
function splitTotal(total, weights) {
  const weightSum = sumDecimals(weights);
  const shares = weights
    .slice(0, -1)
    .map((weight) => Math.floor((total * weight * 100) / weightSum) / 100);
  return [...shares, roundToHundredths(total - sumDecimals(shares))];
}

/** Returns the norm of a half-year, the terms of its default, and its share for each month. */
export function calculateNorm(settings, halfYearKey) {
  const weekdayCounts = listHalfYearMonthKeys(halfYearKey).map(
    (monthKey) => listMonthDates(monthKey).filter(isWeekday).length,
  );
  const weekdayCount = sumDecimals(weekdayCounts);
  const { hoursPerWeekday } = getDefaultNorm(settings);
  const defaultHours = roundToHundredths(weekdayCount * hoursPerWeekday);
  const overrideHours = settings.normOverrides?.[halfYearKey];
  const hours = overrideHours ?? defaultHours;
  return {
    hours,
    isOverridden: overrideHours !== undefined,
    defaultHours,
    weekdayCount,
    hoursPerWeekday,
    monthlyHours: splitTotal(hours, weekdayCounts),
  };
}

export function setNormOverride(settings, halfYearKey, hours) {
  return { ...settings, normOverrides: { ...settings.normOverrides, [halfYearKey]: hours } };
}

export function removeNormOverride(settings, halfYearKey) {
  const { [halfYearKey]: removedHours, ...normOverrides } = settings.normOverrides;
  return { ...settings, normOverrides };
}
