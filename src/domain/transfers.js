// `settings.previousShifts` lists `{ shift, endDate }` chronologically: each former own shift and
// the last date on which it applied.
import { addCalendarDays } from './dates';

/** Lists `{ fromShift, toShift, startDate }` chronologically. */
export function listTransfers({ ownShift, previousShifts = [] }) {
  return previousShifts.map(({ shift, endDate }, index) => ({
    fromShift: shift,
    toShift: previousShifts[index + 1]?.shift ?? ownShift,
    startDate: addCalendarDays(endDate, 1),
  }));
}

/** Changes the own shift from `startDate`, which must follow the start of the latest transfer. */
export function addTransfer(settings, { toShift, startDate }) {
  const { ownShift, previousShifts = [] } = settings;
  const previousShift = { shift: ownShift, endDate: addCalendarDays(startDate, -1) };
  return { ...settings, ownShift: toShift, previousShifts: [...previousShifts, previousShift] };
}

export function removeLastTransfer(settings) {
  const { previousShifts } = settings;
  return {
    ...settings,
    ownShift: previousShifts.at(-1).shift,
    previousShifts: previousShifts.slice(0, -1),
  };
}

/** Replaces the latest own shift. Correcting it to the previous shift removes the transfer. */
export function correctOwnShift(settings, ownShift) {
  return settings.previousShifts?.at(-1)?.shift === ownShift
    ? removeLastTransfer(settings)
    : { ...settings, ownShift };
}
