import { useMemo, useState } from 'react';

import { createSearch } from '../domain/text';

/** Filters `items` by a search query. `getFields` must have a stable identity. */
export function useSearch(items, getFields) {
  const [query, setQuery] = useState('');
  const searchItems = useMemo(() => createSearch(items, getFields), [items, getFields]);
  const matches = useMemo(() => searchItems(query), [searchItems, query]);
  return { query, setQuery, matches };
}
