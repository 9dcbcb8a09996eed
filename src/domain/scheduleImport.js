import { mergeRecords } from './collections';
import { isExclusiveType } from './entryTypes';
import { skipRow } from './importFile';
import { getOwnShift, isSameRotation } from './rotation';
import { longTextSchema } from './schemas';

/** Returns the rows whose exclusive entry falls on the date of an exclusive entry that remains. */
function findConflictingRows(entries, entryRows) {
  const importedIds = new Set(entryRows.map(({ record }) => record.id));
  const exclusiveEntries = entries.filter(({ type }) => isExclusiveType(type));
  const datesById = new Map(exclusiveEntries.map(({ id, date }) => [id, date]));
  const exclusiveRowsByDate = new Map(
    entryRows
      .filter(({ record }) => isExclusiveType(record.type))
      .map((row) => [row.record.date, row]),
  );
  const uncheckedDates = exclusiveEntries
    .filter(({ id }) => !importedIds.has(id))
    .map(({ date }) => date);

  const conflictingRows = new Set();
  while (uncheckedDates.length > 0) {
    const row = exclusiveRowsByDate.get(uncheckedDates.pop());
    if (row && !conflictingRows.has(row)) {
      conflictingRows.add(row);
      // The entry that the skipped row would have replaced remains, and can cause another conflict.
      if (datesById.has(row.record.id)) {
        uncheckedDates.push(datesById.get(row.record.id));
      }
    }
  }
  return conflictingRows;
}

function mergeNoteTexts(currentText, importedText) {
  if (currentText.includes(importedText)) {
    return currentText;
  }
  return importedText.includes(currentText) ? importedText : `${currentText}\n${importedText}`;
}

function mergeNotes(notes, noteRows) {
  const textsByDate = new Map(notes.map(({ date, text }) => [date, text]));
  const changedDates = new Set();
  const skippedRows = [];
  for (const row of noteRows) {
    const { date, text } = row.record;
    const currentText = textsByDate.get(date) ?? '';
    const mergedText = mergeNoteTexts(currentText, text);
    if (!longTextSchema.safeParse(mergedText).success) {
      skippedRows.push(skipRow(row, 'noteTooLong'));
    } else if (mergedText !== currentText) {
      textsByDate.set(date, mergedText);
      changedDates.add(date);
    }
  }
  return {
    records: [...textsByDate].map(([date, text]) => ({ date, text })),
    changedCount: changedDates.size,
    skippedRows,
  };
}

/** Merges a parsed `file` into `schedule`. Returns the new schedule, counts and all skipped rows. */
export function mergeSchedule(schedule, file) {
  const conflictingRows = findConflictingRows(schedule.entries, file.entryRows);
  const acceptedEntries = file.entryRows
    .filter((row) => !conflictingRows.has(row))
    .map(({ record }) => record);
  const entries = mergeRecords(schedule.entries, acceptedEntries);
  const notes = mergeNotes(schedule.notes, file.noteRows);
  return {
    schedule: { entries: entries.records, notes: notes.records },
    addedCount: entries.addedCount,
    updatedCount: entries.updatedCount,
    changedNoteCount: notes.changedCount,
    skippedRows: [
      ...file.skippedRows,
      ...[...conflictingRows].map((row) => skipRow(row, 'dateConflict')),
      ...notes.skippedRows,
    ],
  };
}

export function replaceSchedule(file) {
  return mergeSchedule({ entries: [], notes: [] }, file);
}

function hasSameOwnShifts(firstSettings, secondSettings) {
  const endDates = [firstSettings, secondSettings].flatMap(({ previousShifts = [] }) =>
    previousShifts.map(({ endDate }) => endDate),
  );
  return (
    firstSettings.ownShift === secondSettings.ownShift &&
    endDates.every((date) => getOwnShift(firstSettings, date) === getOwnShift(secondSettings, date))
  );
}

/** Returns the settings of `file` that differ in effect from `settings` and may be adopted. */
export function getAdoptableSettings(settings, file) {
  if (file.settings === null) {
    return {};
  }
  const { rotationRefDate, rotationRefShift, ownShift, previousShifts = [] } = file.settings;
  const offersOwnShift = file.scope === 'all' && !hasSameOwnShifts(settings, file.settings);
  return {
    ...(!isSameRotation(settings, file.settings) && { rotationRefDate, rotationRefShift }),
    ...(offersOwnShift && { ownShift, previousShifts }),
  };
}
