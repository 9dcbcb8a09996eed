const UUID_LENGTH = 36;

/** Gives each record a stable id as long as a UUID, so that stored sizes are realistic. */
export function assignIds(prefix, records) {
  return records.map((record, index) => ({
    id: `${prefix}-${String(index).padStart(UUID_LENGTH - prefix.length - 1, '0')}`,
    ...record,
  }));
}

export function generateRecords(length, createRecord) {
  return Array.from({ length }, (_, index) => createRecord(index));
}

/** Returns the element at `index`, wrapping around at the end of `items`. */
export function getCyclicItem(items, index) {
  return items[index % items.length];
}
