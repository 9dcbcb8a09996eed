import { getCalendars } from 'expo-localization';

import { getFirstWeekday } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the device firstWeekday %s to index %d', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(getFirstWeekday()).toBe(expectedIndex);
});
