import { useMemo } from 'react';

import { listItemOverviews } from '../domain/equipment';
import { useStoreState } from './useStores';
import { useToday } from './useToday';

export function useItemOverviews() {
  const items = useStoreState('equipment');
  const vehicles = useStoreState('vehicles', (fleet) => fleet.vehicles);
  const today = useToday();
  return useMemo(() => listItemOverviews(items, vehicles, today), [items, vehicles, today]);
}
