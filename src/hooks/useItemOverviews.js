import { memoizeOne } from 'memoize-one';

import { listItemOverviews } from '../domain/equipment';
import { useStoreState } from './useStores';
import { useToday } from './useToday';

// The tab bar and several screens share one result.
const getItemOverviews = memoizeOne(listItemOverviews);

export function useItemOverviews() {
  const items = useStoreState('equipment');
  const vehicles = useStoreState('vehicles', (fleet) => fleet.vehicles);
  return getItemOverviews(items, vehicles, useToday());
}
