import { gregorianEaster } from 'date-easter';

import { addCalendarDays, getYear } from './dates';

const FIRST_CHRISTMAS_EVE_YEAR = 2025;

const holidaysByYear = new Map();

/** Maps the date of each Polish public holiday in `year` to its name. */
function createPolishHolidays(year) {
  const easterDate = gregorianEaster(year).toString();
  return {
    [`${year}-01-01`]: 'newYear',
    [`${year}-01-06`]: 'epiphany',
    [easterDate]: 'easterSunday',
    [addCalendarDays(easterDate, 1)]: 'easterMonday',
    [`${year}-05-01`]: 'labourDay',
    [`${year}-05-03`]: 'constitutionDay',
    [addCalendarDays(easterDate, 49)]: 'pentecost',
    [addCalendarDays(easterDate, 60)]: 'corpusChristi',
    [`${year}-08-15`]: 'assumption',
    [`${year}-11-01`]: 'allSaints',
    [`${year}-11-11`]: 'independenceDay',
    ...(year >= FIRST_CHRISTMAS_EVE_YEAR && { [`${year}-12-24`]: 'christmasEve' }),
    [`${year}-12-25`]: 'christmasDay',
    [`${year}-12-26`]: 'secondChristmasDay',
  };
}

/** Returns the name of the public holiday on `date`, or null. Null while holidays are disabled. */
export function getHolidayName(settings, date) {
  if (settings.defaultNorm?.holidayCountry !== 'PL') {
    return null;
  }
  const year = getYear(date);
  if (!holidaysByYear.has(year)) {
    holidaysByYear.set(year, createPolishHolidays(year));
  }
  return holidaysByYear.get(year)[date] ?? null;
}
