import { randomUUID } from 'node:crypto';

import { createSchedule, createSettings } from '../../tests/support/factories';
import { saveEntryDraft } from './entryPlan';

const SAVE_TIMESTAMP = '2025-03-13T08:00:00.000Z';

function saveDraft(draft, schedule = createSchedule(), editedEntry = undefined) {
  return saveEntryDraft(schedule, {
    settings: createSettings(),
    draft: { endDate: null, hours: 0, label: null, ...draft },
    editedEntry,
    createId: randomUUID,
    timestamp: SAVE_TIMESTAMP,
  }).entries;
}

function listDatesOfType(entries, type) {
  return entries.filter((entry) => entry.type === type).map(({ date }) => date);
}

test('gives the entries of a range one seriesId', () => {
  const [first, second] = saveDraft({
    type: 'leave',
    startDate: '2025-03-24',
    endDate: '2025-03-25',
  });

  expect(first.seriesId).toEqual(expect.any(String));
  expect(second.seriesId).toBe(first.seriesId);
});

test('gives a single entry no seriesId', () => {
  const [entry] = saveDraft({ type: 'leave', startDate: '2025-03-24' });

  expect(entry.seriesId).toBeUndefined();
});

test('adds a range of day duty on weekdays only', () => {
  const entries = saveDraft({ type: 'dayDuty', startDate: '2025-03-14', endDate: '2025-03-17' });

  expect(listDatesOfType(entries, 'dayDuty')).toEqual(['2025-03-14', '2025-03-17']);
});

test('adds a single day duty on a Saturday', () => {
  expect(saveDraft({ type: 'dayDuty', startDate: '2025-03-15' })).toHaveLength(1);
});

test('adds every 3rd shift from 3 January to 30 June 2025 as 20 entries ending on 23 June', () => {
  const entries = saveDraft({
    type: 'dayOff',
    startDate: '2025-01-03',
    endDate: '2025-06-30',
    shiftInterval: 3,
  });

  expect(entries).toHaveLength(20);
  expect(entries.at(-1).date).toBe('2025-06-23');
});

test('starts a repetition at the first own shift in the range', () => {
  const entries = saveDraft({
    type: 'dayOff',
    startDate: '2025-03-02',
    endDate: '2025-03-10',
    shiftInterval: 2,
  });

  expect(listDatesOfType(entries, 'dayOff')).toEqual(['2025-03-04', '2025-03-10']);
});

test('skips the conflicting dates of a range', () => {
  const schedule = createSchedule([{ type: 'duty24', date: '2025-03-24' }]);

  const entries = saveDraft(
    { type: 'leave', startDate: '2025-03-24', endDate: '2025-03-25' },
    schedule,
  );

  expect(entries).toMatchObject([schedule.entries[0], { type: 'leave', date: '2025-03-25' }]);
});

test('keeps overtime on a date whose conflict is replaced', () => {
  const schedule = createSchedule([{ type: 'leave' }, { type: 'overtime' }]);
  const draft = {
    type: 'sickLeave',
    startDate: '2025-03-13',
    endDate: '2025-03-14',
    replacesConflicts: true,
  };

  expect(saveDraft(draft, schedule).map(({ type }) => type)).toEqual([
    'overtime',
    'sickLeave',
    'sickLeave',
  ]);
});

test('marks only the shifts that receive a day duty as days off', () => {
  const draft = {
    type: 'dayDuty',
    startDate: '2025-03-13',
    endDate: '2025-03-19',
    marksShiftsOff: true,
  };

  expect(listDatesOfType(saveDraft(draft), 'dayOff')).toEqual(['2025-03-13', '2025-03-19']);
});

describe('editing', () => {
  const schedule = createSchedule([{ type: 'leave', seriesId: 'series' }]);
  const [entry] = schedule.entries;

  test('changes only the edited fields and updatedAt', () => {
    const entries = saveDraft(
      { type: 'leave', startDate: entry.date, label: 'Wedding' },
      schedule,
      entry,
    );

    expect(entries).toEqual([{ ...entry, label: 'Wedding', updatedAt: SAVE_TIMESTAMP }]);
  });

  test('removes the entry from its series when its type changes', () => {
    const entries = saveDraft({ type: 'sickLeave', startDate: entry.date }, schedule, entry);

    expect(entries[0].seriesId).toBeUndefined();
  });
});
