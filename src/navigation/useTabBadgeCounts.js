import { useMemo } from 'react';

import { needsRenewal } from '../domain/qualifications';
import { listVehicleOverviews } from '../domain/vehicles';
import { useItemOverviews } from '../hooks/useItemOverviews';
import { useStoreState } from '../hooks/useStores';
import { useToday } from '../hooks/useToday';

/** Returns the number of records that need attention, by tab name. */
export function useTabBadgeCounts() {
  const today = useToday();
  const isCommander = useStoreState('settings').role === 'commander';
  const qualifications = useStoreState('qualifications');
  const fleet = useStoreState('vehicles');
  const items = useItemOverviews();
  return useMemo(
    () => ({
      profile: qualifications.filter((qualification) => needsRenewal(qualification, today)).length,
      ...(isCommander && {
        vehicles: listVehicleOverviews(fleet, today).filter(({ status }) => status.needsAttention)
          .length,
        // An item with a short interval is due soon even on the day of its check.
        equipment: items.filter(
          ({ needsCheck, lastCheck, isFaulty }) => isFaulty || (needsCheck && lastCheck !== today),
        ).length,
      }),
    }),
    [today, isCommander, qualifications, fleet, items],
  );
}
