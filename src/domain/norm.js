import { isWeekday } from './dates';
import { roundToHundredths, splitTotal, sumDecimals } from './numbers';
import { SHIFT_HOURS } from './rotation';

export function getDefaultNorm(settings) {
  return {
    hoursPerWeekday: 8,
    holidayCountry: null,
    deductsSickShifts: false,
    ...settings.defaultNorm,
  };
}

/** Lists the enabled rules. Each adds `hoursPerDay` for every day that it `appliesTo`. */
function listNormRules({ hoursPerWeekday, holidayCountry, deductsSickShifts }) {
  return [
    { name: 'weekdays', hoursPerDay: hoursPerWeekday, appliesTo: ({ date }) => isWeekday(date) },
    holidayCountry && {
      name: 'holidays',
      hoursPerDay: -hoursPerWeekday,
      appliesTo: ({ date, holidayName }) => holidayName !== null && isWeekday(date),
    },
    deductsSickShifts && {
      name: 'sickShifts',
      hoursPerDay: -SHIFT_HOURS,
      appliesTo: ({ isOwnShift, exclusiveEntry }) =>
        isOwnShift && exclusiveEntry?.type === 'sickLeave',
    },
  ].filter(Boolean);
}

/** Applies `rules` to `days` and returns the `terms` and their sum, which is never below 0. */
function applyNormRules(rules, days) {
  const terms = rules.map(({ name, hoursPerDay, appliesTo }) => {
    const count = days.filter(appliesTo).length;
    return { name, count, hours: roundToHundredths(count * hoursPerDay) };
  });
  return { terms, hours: Math.max(0, sumDecimals(terms.map(({ hours }) => hours))) };
}

function countWorkingDays(days) {
  return days.filter(({ date, holidayName }) => holidayName === null && isWeekday(date)).length;
}

/** Returns the norm of a half-year, the terms of its default, and its share for each month. */
export function calculateNorm({ settings, halfYearKey, daysByMonth }) {
  const defaultNorm = getDefaultNorm(settings);
  const rules = listNormRules(defaultNorm);
  const { terms, hours: defaultHours } = applyNormRules(rules, daysByMonth.flat());
  const overrideHours = settings.normOverrides?.[halfYearKey];
  const isOverridden = overrideHours !== undefined;
  const hours = overrideHours ?? defaultHours;
  const monthWeights = daysByMonth.map((days) =>
    isOverridden ? countWorkingDays(days) : applyNormRules(rules, days).hours,
  );
  return {
    hours,
    isOverridden,
    defaultHours,
    terms,
    hoursPerWeekday: defaultNorm.hoursPerWeekday,
    monthlyHours: splitTotal(hours, monthWeights),
  };
}

export function setNormOverride(settings, halfYearKey, hours) {
  return { ...settings, normOverrides: { ...settings.normOverrides, [halfYearKey]: hours } };
}

export function removeNormOverride(settings, halfYearKey) {
  const { [halfYearKey]: removedHours, ...normOverrides } = settings.normOverrides;
  return { ...settings, normOverrides };
}
