import { createInspection, TODAY } from '../../tests/support/factories';
import { findClearedDueDate, proposeNextDueOn } from './inspections';

describe('proposeNextDueOn', () => {
  test.each([
    ['one year across a leap day', '2024-02-04', '2025-02-04', '2026-03-13'],
    ['one month from the end of January', '2025-01-31', '2025-02-28', '2025-04-13'],
    ['14 days', '2025-02-01', '2025-02-15', '2025-03-27'],
  ])('repeats an interval of %s', (description, date, nextDueOn, expectedDate) => {
    const logs = [createInspection({ date, nextDueOn })];

    expect(proposeNextDueOn(logs, { title: 'service', date: TODAY })).toBe(expectedDate);
  });

  test('returns null for a new title', () => {
    const logs = [createInspection({ nextDueOn: '2025-09-11' })];

    expect(proposeNextDueOn(logs, { title: 'Pump test', date: TODAY })).toBeNull();
  });
});

describe('findClearedDueDate', () => {
  const logs = [createInspection({ date: '2025-02-01', nextDueOn: '2025-08-01' })];

  test('returns the deadline for a later pass without nextDueOn', () => {
    expect(findClearedDueDate(logs, createInspection())).toBe('2025-08-01');
  });

  test.each([
    ['a pass with nextDueOn', { nextDueOn: '2025-09-11' }],
    ['an earlier pass', { date: '2025-01-01' }],
    ['a failure', { result: 'failed' }],
  ])('returns null for %s', (description, overrides) => {
    expect(findClearedDueDate(logs, createInspection(overrides))).toBeNull();
  });
});
