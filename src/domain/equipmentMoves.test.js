import { createFleet, createItem, createLog, createVehicle } from '../../tests/support/factories';
import { deleteItem, deleteVehicle, putItemOnVehicle, saveItem } from './equipmentMoves';

const item = createItem({ vehicleId: 'pumper', location: 'Locker 2' });
const states = {
  equipment: [item],
  vehicles: createFleet([], [createVehicle(), createVehicle({ id: 'tanker' })]),
};
const removalLog = {
  kind: 'removedEquipment',
  vehicleId: 'pumper',
  text: 'Chainsaw',
  compartment: 'Locker 2',
};

test('logs the removal when an item is taken off its vehicle', () => {
  const { vehicles } = saveItem(states, { ...item, vehicleId: null }, createLog);

  expect(vehicles.logs).toMatchObject([removalLog]);
});

test('logs the removal when an item on a vehicle is deleted', () => {
  expect(deleteItem(states, item.id, createLog).vehicles.logs).toMatchObject([removalLog]);
});

test('logs nothing when only the compartment changes', () => {
  expect(saveItem(states, { ...item, location: 'Roof' }, createLog)).not.toHaveProperty('vehicles');
});

test('logs no removal from a vehicle that no longer exists', () => {
  const statesWithoutVehicles = { ...states, vehicles: createFleet([], []) };

  expect(deleteItem(statesWithoutVehicles, item.id, createLog)).not.toHaveProperty('vehicles');
});

test('logs the odometer reading of a move only on the receiving vehicle', () => {
  const move = {
    itemId: item.id,
    vehicleId: 'tanker',
    compartment: '',
    date: '2025-03-10',
    odometerKm: 500,
  };

  expect(putItemOnVehicle(states, move, createLog).vehicles.logs).toMatchObject([
    { vehicleId: 'pumper', odometerKm: null },
    { vehicleId: 'tanker', odometerKm: 500 },
  ]);
});

test('orders the equipment write before the deletion of the vehicle', () => {
  expect(Object.keys(deleteVehicle(states, createVehicle()))).toEqual(['equipment', 'vehicles']);
});
