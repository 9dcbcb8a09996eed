import { createSettings } from '../../tests/support/factories';
import { listDates } from './dates';
import { getHolidayName } from './holidays';

const settings = createSettings({ defaultNorm: { holidayCountry: 'PL' } });

test('returns the 14 Polish holidays of 2025', () => {
  const dates = listDates('2025-01-01', '2025-12-31').filter((date) =>
    getHolidayName(settings, date),
  );

  expect(dates.map((date) => date.slice(5)).join(' ')).toBe(
    '01-01 01-06 04-20 04-21 05-01 05-03 06-08 06-19 08-15 11-01 11-11 12-24 12-25 12-26',
  );
});

test('excludes 24 December before 2025', () => {
  expect(getHolidayName(settings, '2024-12-24')).toBeNull();
});

test('returns null while holidays are disabled', () => {
  expect(getHolidayName(createSettings(), '2025-01-01')).toBeNull();
});
