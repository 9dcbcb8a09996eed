import { createItem, TODAY } from '../../tests/support/factories';
import { addCalendarDays } from './dates';
import { getCheckStatus, listItemOverviews, sortItemOverviews } from './equipment';

function createItemDueIn(dayOffset) {
  return createItem({
    name: `due ${dayOffset}`,
    lastCheck: addCalendarDays(TODAY, dayOffset - 30),
    checkIntervalDays: 30,
  });
}

test.each([
  [-1, 'overdue'],
  [0, 'dueSoon'],
  [14, 'dueSoon'],
  [15, 'notDue'],
])('a next check %d days from today is %s', (dayOffset, expectedStatus) => {
  expect(getCheckStatus(createItemDueIn(dayOffset), TODAY)).toBe(expectedStatus);
});

test('returns neverChecked for an interval without a last check', () => {
  expect(getCheckStatus(createItem({ checkIntervalDays: 30 }), TODAY)).toBe('neverChecked');
});

test('returns noInterval for a checked item without an interval', () => {
  expect(getCheckStatus(createItem({ lastCheck: '2020-01-01' }), TODAY)).toBe('noInterval');
});

test('sorts by urgency, with the most overdue item first', () => {
  const items = [
    ...[20, 3, -1, -9].map(createItemDueIn),
    createItem({ name: 'new', checkIntervalDays: 7 }),
  ];

  const overviews = sortItemOverviews(listItemOverviews(items, [], TODAY));

  expect(overviews.map(({ name }) => name)).toEqual(['due -9', 'due -1', 'new', 'due 3', 'due 20']);
});
