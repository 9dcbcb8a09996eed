import { useMemo } from 'react';

import { calculateHoursSummary } from '../domain/hours';
import { useStoreState } from './useStores';
import { useToday } from './useToday';

export function useHoursSummary(halfYearKey) {
  const settings = useStoreState('settings');
  const { entries } = useStoreState('schedule');
  const today = useToday();
  return useMemo(
    () => calculateHoursSummary({ settings, entries, halfYearKey, today }),
    [settings, entries, halfYearKey, today],
  );
}
