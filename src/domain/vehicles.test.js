import {
  createFault,
  createFleet,
  createInspection,
  createVehicle,
  TODAY,
} from '../../tests/support/factories';
import { addCalendarDays } from './dates';
import { getVehicleStatus, listVehicleOverviews } from './vehicles';

function listDueDates(logs) {
  return getVehicleStatus(logs, TODAY).inspectionDeadlines.map(({ dueOn }) => dueOn);
}

describe('faults', () => {
  test('counts only unresolved faults', () => {
    expect(
      getVehicleStatus([createFault(), createFault({ resolved: true })], TODAY).openFaultCount,
    ).toBe(1);
  });

  test('is in service with an open fault that is not out-of-service', () => {
    expect(getVehicleStatus([createFault()], TODAY).isOutOfService).toBe(false);
  });

  test('is in service after its only out-of-service fault is resolved', () => {
    expect(
      getVehicleStatus([createFault({ isOutOfService: true, resolved: true })], TODAY)
        .isOutOfService,
    ).toBe(false);
  });

  test('stays out of service when one of two out-of-service faults is resolved', () => {
    const logs = [true, false].map((resolved) => createFault({ isOutOfService: true, resolved }));

    expect(getVehicleStatus(logs, TODAY).isOutOfService).toBe(true);
  });
});

describe('deadlines', () => {
  const pass = createInspection({ date: '2025-02-01', nextDueOn: '2025-08-01' });

  test.each([
    [-1, 'overdue'],
    [0, 'dueSoon'],
    [30, 'dueSoon'],
    [31, 'notDue'],
  ])('a deadline %d days from today is %s', (dayOffset, expectedStatus) => {
    const dueOn = addCalendarDays(TODAY, dayOffset);

    const { inspectionDeadlines } = getVehicleStatus(
      [createInspection({ nextDueOn: dueOn })],
      TODAY,
    );

    expect(inspectionDeadlines).toEqual([{ title: 'Service', dueOn, dueStatus: expectedStatus }]);
  });

  test('lists one deadline per title, soonest first', () => {
    const pumpTest = createInspection({ title: 'Pump test', nextDueOn: '2025-04-01' });

    expect(listDueDates([pass, pumpTest])).toEqual(['2025-04-01', '2025-08-01']);
  });

  test('treats titles that differ in case as one', () => {
    expect(
      listDueDates([createInspection({ title: 'SERVICE', nextDueOn: '2025-09-11' }), pass]),
    ).toEqual(['2025-09-11']);
  });

  test('ignores the nextDueOn of a failed record', () => {
    expect(
      listDueDates([pass, createInspection({ result: 'failed', nextDueOn: '2026-01-01' })]),
    ).toEqual(['2025-08-01']);
  });

  test('ignores a pass that is created later but dated earlier', () => {
    const backdatedPass = createInspection({
      date: '2025-01-10',
      nextDueOn: '2026-01-10',
      createdAt: '2025-03-13T08:00:00.000Z',
    });

    expect(listDueDates([pass, backdatedPass])).toEqual(['2025-08-01']);
  });

  test('orders passes of the same date by createdAt', () => {
    const laterPass = { ...pass, nextDueOn: '2025-05-01', createdAt: '2025-03-13T08:00:00.000Z' };

    expect(listDueDates([laterPass, pass])).toEqual(['2025-05-01']);
  });

  test('has no deadline after a later pass without nextDueOn', () => {
    expect(listDueDates([pass, createInspection()])).toEqual([]);
  });
});

describe('failed inspections', () => {
  const failure = createInspection({ date: '2025-03-05', result: 'failed' });

  test.each([
    ['an earlier pass', { date: '2025-03-04' }, true],
    ['a later pass of another title', { title: 'Pump test' }, true],
    ['a later pass', {}, false],
  ])(
    'derives hasFailedInspection from a failure and %s',
    (description, overrides, expectedValue) => {
      expect(
        getVehicleStatus([createInspection(overrides), failure], TODAY).hasFailedInspection,
      ).toBe(expectedValue);
    },
  );

  test('counts a title that is both overdue and failed once', () => {
    const expiredPass = createInspection({ date: '2024-03-01', nextDueOn: '2025-03-01' });

    expect(getVehicleStatus([expiredPass, failure], TODAY).dueInspectionCount).toBe(1);
  });
});

test('lists vehicles that need attention first, then in natural call sign order', () => {
  const vehicles = ['301-21', '301-51', '301-9'].map((callSign) =>
    createVehicle({ id: callSign, callSign }),
  );

  const overviews = listVehicleOverviews(
    createFleet([createFault({ vehicleId: '301-51' })], vehicles),
    TODAY,
  );

  expect(overviews.map(({ vehicle }) => vehicle.callSign)).toEqual(['301-51', '301-9', '301-21']);
});
