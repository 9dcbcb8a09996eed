import { useMemo } from 'react';

import { needsRenewal } from '../domain/qualifications';
import { useItemOverviews } from '../hooks/useItemOverviews';
import { useStoreState } from '../hooks/useStores';
import { useToday } from '../hooks/useToday';
import { useVehicleOverviews } from '../hooks/useVehicleOverviews';

/** Returns the number of records that need attention, by tab name. */
export function useTabBadgeCounts() {
  const today = useToday();
  const isCommander = useStoreState('settings').role === 'commander';
  const qualifications = useStoreState('qualifications');
  const vehicles = useVehicleOverviews();
  const items = useItemOverviews();
  return useMemo(
    () => ({
      profile: qualifications.filter((qualification) => needsRenewal(qualification, today)).length,
      ...(isCommander && {
        vehicles: vehicles.filter(({ status }) => status.needsAttention).length,
        // An item with a short interval is due soon even on the day of its check.
        equipment: items.filter(
          ({ needsCheck, lastCheck, isFaulty }) => isFaulty || (needsCheck && lastCheck !== today),
        ).length,
      }),
    }),
    [today, isCommander, qualifications, vehicles, items],
  );
}
