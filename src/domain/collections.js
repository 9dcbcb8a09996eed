import { dequal } from 'dequal';

/** Returns a Map from each key to its items, in input order. Hermes has no `Map.groupBy`. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function mapValues(object, transformValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transformValue(value, key)]),
  );
}

/** Compares by code unit, which sorts ISO dates and UTC timestamps chronologically. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Replaces the element of `records` that has `record.id`, or appends `record`. */
export function upsertRecord(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

/** Replaces the records whose id is in `importedRecords`, appends the others, and counts both. */
export function mergeRecords(records, importedRecords) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const addedCount = importedRecords.filter(({ id }) => !recordsById.has(id)).length;
  const changedRecords = importedRecords.filter(
    (record) => !dequal(record, recordsById.get(record.id)),
  );
  changedRecords.forEach((record) => recordsById.set(record.id, record));
  return {
    records: [...recordsById.values()],
    addedCount,
    updatedCount: changedRecords.length - addedCount,
  };
}
