import { addCalendarDays, addCalendarMonths } from '../../src/domain/dates';
import { assignIds } from './records';

export function createSampleQualifications(today) {
  function createValidity(daysLeft, monthCount) {
    const expiresOn = addCalendarDays(today, daysLeft);
    return { completedOn: addCalendarMonths(expiresOn, -monthCount), expiresOn };
  }

  const qualifications = [
    { name: 'Rope rescue, level 1', category: 'height', ...createValidity(-21, 24) },
    {
      name: 'Qualified first aid',
      category: 'firstAid',
      ...createValidity(30, 36),
      plannedOn: addCalendarDays(today, 20),
    },
    { name: 'Chemical rescue course', category: 'course', plannedOn: addCalendarDays(today, 53) },
    { name: 'Incident command', category: 'command', completedOn: addCalendarDays(today, -900) },
    { name: 'Vehicle extrication', category: 'technical', ...createValidity(940, 60) },
  ];
  const emptyFields = { completedOn: null, expiresOn: null, plannedOn: null, note: '' };
  return assignIds(
    'qualification',
    qualifications.map((fields) => ({ ...emptyFields, ...fields })),
  );
}
