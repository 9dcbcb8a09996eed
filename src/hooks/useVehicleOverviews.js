import { memoizeOne } from 'memoize-one';

import { listVehicleOverviews } from '../domain/vehicles';
import { useStoreState } from './useStores';
import { useToday } from './useToday';

// The tab bar and the vehicle list share one result.
const getVehicleOverviews = memoizeOne(listVehicleOverviews);

export function useVehicleOverviews() {
  return getVehicleOverviews(useStoreState('vehicles'), useToday());
}
