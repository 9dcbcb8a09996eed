import * as fc from 'fast-check';

import {
  assertProperty,
  entriesArbitrary,
  settingsArbitrary,
} from '../../tests/support/arbitraries';
import { createEntry, createSettings, TODAY } from '../../tests/support/factories';
import { listDates } from './dates';
import { calculateHoursSummary, splitSurplus } from './hours';
import { sumDecimals } from './numbers';

const OWN_SHIFT_DATE = '2025-03-04';
const OTHER_SHIFT_DATE = '2025-03-05';
const ROTATION_HOURS = 60 * 24;

function calculateSummary(entries, settings, halfYearKey = '2025-H1') {
  return calculateHoursSummary({
    settings: createSettings(settings),
    entries: entries.map(createEntry),
    halfYearKey,
    today: TODAY,
  });
}

describe('worked hours', () => {
  test('counts 24 hours for each own-shift day', () => {
    expect(calculateSummary([])).toMatchObject({
      shiftCount: 60,
      shiftHours: 1440,
      workedHours: 1440,
    });
  });

  test.each([
    ['duty24', OWN_SHIFT_DATE, 0],
    ['duty24', OTHER_SHIFT_DATE, 24],
    ['dayOff', OWN_SHIFT_DATE, -24],
    ['dayOff', OTHER_SHIFT_DATE, 0],
    ['sickLeave', OWN_SHIFT_DATE, -24],
    ['leave', OTHER_SHIFT_DATE, 0],
    ['dayDuty', OWN_SHIFT_DATE, 8],
    ['dayDuty', OTHER_SHIFT_DATE, 8],
  ])('%s on %s changes workedHours by %d', (type, date, expectedDifference) => {
    expect(calculateSummary([{ type, date }]).workedHours).toBe(
      ROTATION_HOURS + expectedDifference,
    );
  });

  test.each(['training', 'drill', 'trip', 'other'])('excludes the hours of %s', (type) => {
    expect(calculateSummary([{ type, hours: 6 }]).workedHours).toBe(ROTATION_HOURS);
  });

  test('moves an own-shift day on leave from shiftHours to leaveHours', () => {
    const summary = calculateSummary([{ type: 'leave', date: OWN_SHIFT_DATE }]);

    expect(summary).toMatchObject({ shiftHours: 1416, leaveHours: 24, workedHours: 1440 });
  });

  test('counts overtime on a leave day', () => {
    const summary = calculateSummary([{ type: 'leave' }, { type: 'overtime', hours: 3 }]);

    expect(summary.workedHours).toBe(ROTATION_HOURS + 3);
  });

  test('counts sick days separately from sick shifts', () => {
    const summary = calculateSummary([
      { type: 'sickLeave', date: OWN_SHIFT_DATE },
      { type: 'sickLeave', date: OTHER_SHIFT_DATE },
    ]);

    expect(summary).toMatchObject({ sickLeaveDayCount: 2, sickShiftCount: 1 });
  });

  test('includes only entries within the half-year', () => {
    const dates = ['2024-12-31', '2025-01-01', '2025-06-30', '2025-07-01'];

    expect(calculateSummary(dates.map((date) => ({ date, hours: 1 }))).overtimeHours).toBe(2);
  });

  test('includes today and excludes tomorrow in workedHoursToDate', () => {
    const summary = calculateSummary([
      { date: TODAY, hours: 1 },
      { date: '2025-03-14', hours: 5 },
    ]);

    expect(summary.workedHoursToDate).toBe(24 * 24 + 1);
  });
});

describe('norm', () => {
  test('defaults to 8 hours for each weekday', () => {
    expect(calculateSummary([])).toMatchObject({ normHours: 1032, balanceHours: 408 });
  });

  test('uses an override of 0', () => {
    expect(calculateSummary([], { normOverrides: { '2025-H1': 0 } }).normHours).toBe(0);
  });

  test('ignores the override of another half-year', () => {
    expect(calculateSummary([], { normOverrides: { '2025-H2': 900 } }).normHours).toBe(1032);
  });
});

describe('transfer from II to III on 2 April 2025', () => {
  const settings = { ownShift: 'III', previousShifts: [{ shift: 'II', endDate: '2025-04-01' }] };

  test('counts 30 shifts before it and 30 after it', () => {
    const { lines, shiftCount } = calculateSummary([], settings);

    expect(lines.duty24.filter(({ date }) => date < '2025-04-02')).toHaveLength(30);
    expect(lines.duty24[30].date).toBe('2025-04-04');
    expect(shiftCount).toBe(60);
  });

  test('leaves 2024 unchanged', () => {
    expect(calculateSummary([], settings, '2024-H2')).toEqual(calculateSummary([], {}, '2024-H2'));
  });
});

describe('norm deductions', () => {
  const holidaySettings = { defaultNorm: { holidayCountry: 'PL' } };
  const sickSettings = { defaultNorm: { deductsSickShifts: true } };
  const createSickLeave = (startDate, endDate) =>
    listDates(startDate, endDate).map((date) => ({ type: 'sickLeave', date }));

  test.each([
    ['2025-H1', 992],
    ['2026-H2', 1032],
  ])('holidays give %s a norm of %d', (halfYearKey, expectedHours) => {
    expect(calculateSummary([], holidaySettings, halfYearKey).normHours).toBe(expectedHours);
  });

  test('deducts each holiday from its own month', () => {
    const { months } = calculateSummary([], holidaySettings);

    expect(months.map(({ normHours }) => normHours)).toEqual([168, 160, 168, 168, 168, 160]);
  });

  test('deducts 24 hours only for sick days on the own shift', () => {
    const summary = calculateSummary(createSickLeave('2025-03-03', '2025-03-05'), sickSettings);

    expect(summary).toMatchObject({ normHours: 1008, workedHours: 1416 });
  });

  test('does not lower the norm below 0', () => {
    expect(
      calculateSummary(createSickLeave('2025-01-01', '2025-06-30'), sickSettings).normHours,
    ).toBe(0);
  });

  test('spreads a deduction that exceeds its month over the other months', () => {
    const { months } = calculateSummary(createSickLeave('2025-03-01', '2025-03-31'), sickSettings);

    expect(months[2].normHours).toBe(0);
    expect(sumDecimals(months.map(({ normHours }) => normHours))).toBe(1032 - 11 * 24);
  });

  test('deducts nothing from an override', () => {
    const settings = { ...sickSettings, normOverrides: { '2025-H1': 1000 } };

    expect(calculateSummary([{ type: 'sickLeave' }], settings).normHours).toBe(1000);
  });
});

describe('properties', () => {
  test('the worked hours of the months sum to those of the half-year', () => {
    assertProperty(
      fc.property(entriesArbitrary, settingsArbitrary, (entries, settings) => {
        const { months, workedHours } = calculateSummary(entries, settings);

        expect(sumDecimals(months.map((month) => month.workedHours))).toBe(workedHours);
      }),
    );
  });

  test('the norms of the months sum to any override', () => {
    assertProperty(
      fc.property(fc.nat(200_000), (hundredths) => {
        const hours = hundredths / 100;
        const { months } = calculateSummary([], { normOverrides: { '2025-H1': hours } });

        expect(sumDecimals(months.map((month) => month.normHours))).toBe(hours);
      }),
    );
  });

  test('no number in the summary has more than two decimals', () => {
    assertProperty(
      fc.property(entriesArbitrary, settingsArbitrary, (entries, settings) => {
        expect(JSON.stringify(calculateSummary(entries, settings))).not.toMatch(/\.\d{3}/);
      }),
    );
  });
});

test('splits a surplus of 66 hours into 2 shifts and 18 hours', () => {
  expect(splitSurplus(66)).toEqual({ shiftCount: 2, remainingHours: 18 });
});
