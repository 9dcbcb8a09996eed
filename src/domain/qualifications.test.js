import { createQualification, TODAY } from '../../tests/support/factories';
import { addCalendarDays } from './dates';
import { getQualificationStatus, groupQualifications, proposeExpiry } from './qualifications';

test.each([
  [-1, 'expired'],
  [0, 'expiring'],
  [60, 'expiring'],
  [61, 'valid'],
])('an expiry %d days from today is %s', (dayOffset, expectedStatus) => {
  const qualification = createQualification({ expiresOn: addCalendarDays(TODAY, dayOffset) });

  expect(getQualificationStatus(qualification, TODAY)).toBe(expectedStatus);
});

test.each([
  ['no completion', {}, 'planned'],
  ['a completion', { completedOn: '2024-01-01' }, 'valid'],
  ['a past expiry', { expiresOn: '2025-01-01' }, 'expired'],
])('derives the status of a planned date with %s', (description, overrides, expectedStatus) => {
  const qualification = createQualification({ plannedOn: '2025-05-05', ...overrides });

  expect(getQualificationStatus(qualification, TODAY)).toBe(expectedStatus);
});

test('sorts each group by distance from today, with no expiry last', () => {
  const qualifications = [null, '2027-01-01', '2026-01-01', '2020-01-01', '2025-01-01'].map(
    (expiresOn) => createQualification({ completedOn: '2019-01-01', expiresOn }),
  );

  const items = groupQualifications(qualifications, TODAY).flatMap((group) => group.items);

  expect(items.map(({ expiresOn }) => expiresOn)).toEqual([
    '2025-01-01',
    '2020-01-01',
    '2026-01-01',
    '2027-01-01',
    null,
  ]);
});

test('proposes no expiry when the previous validity is unknown', () => {
  expect(proposeExpiry(createQualification({ expiresOn: '2025-04-01' }), TODAY)).toBeNull();
});

test('keeps the expiry that was entered for a planned qualification', () => {
  expect(
    proposeExpiry(createQualification({ plannedOn: TODAY, expiresOn: '2028-03-01' }), TODAY),
  ).toBe('2028-03-01');
});
