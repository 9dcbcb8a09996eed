import { addCalendarDays } from '../../src/domain/dates';
import { DEFAULT_ITEM_FIELDS } from '../../src/domain/equipment';
import { assignIds, generateRecords, getCyclicItem } from './records';

const ITEMS_PER_YEAR = 200;
const GENERATED_NAMES = [
  'Hose 52 mm',
  'Air cylinder',
  'Hand lamp',
  'Radio',
  'Rope',
  'Nozzle',
  'Helmet',
];

export function createSampleEquipment({ vehicles: [pumper, ladder, tanker] }, today) {
  const createCheck = (daysAgo, checkIntervalDays) => ({
    lastCheck: addCalendarDays(today, -daysAgo),
    checkIntervalDays,
  });
  const items = [
    {
      name: 'Breathing apparatus 4',
      serial: 'BA-20417',
      vehicleId: pumper.id,
      location: 'Crew cab',
      ...createCheck(33, 30),
    },
    {
      name: 'Hydraulic cutter',
      vehicleId: pumper.id,
      location: 'Locker 2',
      condition: 'worn',
      ...createCheck(20, 30),
    },
    { name: 'Thermal camera', vehicleId: pumper.id, location: 'Crew cab', ...createCheck(7, 90) },
    {
      name: 'Chainsaw',
      serial: 'CS-5531',
      location: 'Workshop',
      condition: 'faulty',
      note: 'Chain brake does not engage.',
    },
    { name: 'Gas detector', vehicleId: ladder.id, ...createCheck(130, 180) },
    { name: 'Rescue harness', vehicleId: ladder.id, location: 'Basket', checkIntervalDays: 365 },
    { name: 'Floating pump', vehicleId: tanker.id, location: 'Locker 1', ...createCheck(12, 180) },
    { name: 'Smoke ejector', location: 'Store room', condition: 'outOfService' },
  ];
  return assignIds(
    'item',
    items.map((item) => ({ ...DEFAULT_ITEM_FIELDS, ...item })),
  );
}

export function generateEquipment({ vehicles }, today, yearCount) {
  const items = generateRecords(yearCount * ITEMS_PER_YEAR, (index) => ({
    ...DEFAULT_ITEM_FIELDS,
    name: `${getCyclicItem(GENERATED_NAMES, index)} no. ${index + 1}`,
    serial: `SN-${100_000 + index * 37}`,
    vehicleId: getCyclicItem(vehicles, index).id,
    location: `Locker ${(index % 4) + 1}`,
    condition: index % 23 === 0 ? 'worn' : 'ok',
    lastCheck: addCalendarDays(today, -(index % 97)),
    checkIntervalDays: getCyclicItem([90, 180, 365, null], index),
  }));
  return assignIds('item', items);
}
