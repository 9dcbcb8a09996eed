import { groupByKey } from './collections';

const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders digit sequences by their value, so "301-9" precedes "301-21". */
export function compareNaturally(first, second) {
  return naturalCollator.compare(first, second);
}

/** Returns a key under which texts that differ only in case or surrounding spaces are equal. */
export function getCaselessKey(text) {
  return text.trim().toLowerCase();
}

/** Removes texts that repeat an earlier one, ignoring case. */
export function listUniqueTexts(texts) {
  return [...groupByKey(texts, getCaselessKey).values()].map(([firstText]) => firstText);
}

/** Removes case, whitespace and diacritics. "ł" has no Unicode decomposition. */
function normalizeForSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .replaceAll('ł', 'l');
}

/** Returns `search(query)`, which lists the `items` that have a field containing the query. */
export function createSearch(items, getFields) {
  // Built by the first search, so that a list that is never searched does not pay for it.
  let normalizedTexts = null;
  return (query) => {
    const normalizedQuery = normalizeForSearch(query);
    if (normalizedQuery === '') {
      return items;
    }
    normalizedTexts ??= items.map((item) => normalizeForSearch(getFields(item).join('\0')));
    return items.filter((item, index) => normalizedTexts[index].includes(normalizedQuery));
  };
}

/** Joins the letters and digits of `parts` with hyphens, which every file system accepts. */
export function createFileName(parts, extension) {
  const words = ['watchroom', ...parts].join(' ').match(/[\p{L}\p{N}]+/gu);
  return `${words.join('-')}.${extension}`;
}
