import { createSettings } from '../../tests/support/factories';
import { addTransfer, correctOwnShift, listTransfers } from './transfers';

const settings = addTransfer(createSettings(), { toShift: 'III', startDate: '2025-04-02' });

test('a correction changes the target of the latest transfer', () => {
  expect(listTransfers(correctOwnShift(settings, 'I'))).toEqual([
    { fromShift: 'II', toShift: 'I', startDate: '2025-04-02' },
  ]);
});

test('a correction to the previous shift removes the transfer', () => {
  expect(correctOwnShift(settings, 'II')).toMatchObject({ ownShift: 'II', previousShifts: [] });
});
