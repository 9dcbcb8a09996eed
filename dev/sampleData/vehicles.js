import { addCalendarDays, addCalendarMonths } from '../../src/domain/dates';
import { assignIds, generateRecords, getCyclicItem } from './records';

const GENERATED_VEHICLE_COUNT = 30;
const LOGS_PER_YEAR = 300;
const INSPECTION_TITLES = ['Roadworthiness test', 'Service', 'Pump test'];

const SAMPLE_VEHICLES = [
  {
    callSign: '301-21',
    type: 'Rescue pumper',
    plate: 'KR 4F215',
    year: 2019,
    seats: 6,
    icon: 'pumper',
  },
  {
    callSign: '301-51',
    type: 'Aerial ladder 30 m',
    plate: 'KR 7L902',
    year: 2016,
    seats: 3,
    icon: 'ladder',
  },
  {
    callSign: '301-25',
    type: 'Water tanker',
    plate: 'KR 2T448',
    year: 2021,
    seats: 3,
    icon: 'tanker',
    notes: 'Fill from the yard hydrant only.',
  },
  { callSign: '301-90', type: 'Command car', plate: 'KR 9C107', year: 2022, seats: 5, icon: 'car' },
].map((vehicle) => ({ notes: '', ...vehicle }));

function createLog(vehicle, date, fields) {
  return {
    vehicleId: vehicle.id,
    date,
    text: '',
    resolved: false,
    author: 'Kowalski',
    createdAt: `${date}T07:00:00.000Z`,
    ...fields,
  };
}

function createPass(vehicle, date, { monthCount, ...fields }) {
  const nextDueOn = monthCount ? addCalendarMonths(date, monthCount) : null;
  return createLog(vehicle, date, { kind: 'inspection', result: 'passed', nextDueOn, ...fields });
}

export function createSampleFleet(today) {
  const getDate = (dayOffset) => addCalendarDays(today, dayOffset);
  const vehicles = assignIds('vehicle', SAMPLE_VEHICLES);
  const [pumper, ladder, tanker, car] = vehicles;
  const logs = [
    createLog(pumper, getDate(-2), {
      kind: 'fault',
      text: 'Pump loses pressure',
      isOutOfService: true,
      odometerKm: 48210,
    }),
    createLog(pumper, getDate(-9), {
      kind: 'addedEquipment',
      text: 'Thermal camera',
      compartment: 'Crew cab',
    }),
    createLog(pumper, getDate(-24), {
      kind: 'fault',
      text: 'Left beacon out',
      author: 'Zielińska',
      resolved: true,
      resolvedOn: getDate(-23),
      resolutionNote: 'Replaced the LED module.',
    }),
    createPass(pumper, getDate(-37), {
      title: 'Roadworthiness test',
      monthCount: 12,
      odometerKm: 47655,
      text: 'Front brake pads at 40%.',
    }),
    createLog(ladder, getDate(-5), {
      kind: 'fault',
      text: 'Basket intercom crackles',
      author: 'Nowak',
    }),
    createPass(ladder, getDate(-356), {
      title: 'Roadworthiness test',
      monthCount: 12,
      odometerKm: 21480,
    }),
    createPass(ladder, getDate(-60), { title: 'Service', monthCount: 6, odometerKm: 23915 }),
    createPass(tanker, getDate(-1), { title: 'Handover check', odometerKm: 15320 }),
    createPass(tanker, getDate(-80), { title: 'Pump test', monthCount: 12 }),
    createLog(car, getDate(-3), {
      kind: 'inspection',
      title: 'Handover check',
      result: 'failed',
      text: 'Spare tyre is flat',
    }),
  ];
  return { vehicles, logs: assignIds('log', logs) };
}

export function generateFleet(today, yearCount) {
  const vehicles = assignIds(
    'vehicle',
    generateRecords(GENERATED_VEHICLE_COUNT, (index) => ({
      ...getCyclicItem(SAMPLE_VEHICLES, index),
      callSign: `301-${index + 1}`,
      plate: `KR ${10_000 + index * 137}`,
    })),
  );
  const logs = generateRecords(yearCount * LOGS_PER_YEAR, (index) => {
    const vehicle = getCyclicItem(vehicles, index);
    const date = addCalendarDays(today, -Math.floor((index * 365) / LOGS_PER_YEAR));
    const odometerKm = 100_000 - index * 25;
    if (index % 7 > 1) {
      return createPass(vehicle, date, {
        title: getCyclicItem(INSPECTION_TITLES, index % 7),
        monthCount: 12,
        odometerKm,
      });
    }
    const resolution = index > 15 && { resolved: true, resolvedOn: addCalendarDays(date, 2) };
    return createLog(vehicle, date, {
      kind: 'fault',
      text: `Locker ${(index % 6) + 1} shutter sticks`,
      odometerKm,
      ...resolution,
    });
  });
  return { vehicles, logs: assignIds('log', logs) };
}
