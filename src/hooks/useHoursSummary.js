import { memoizeOne } from 'memoize-one';

import { calculateHoursSummary } from '../domain/hours';
import { useStoreState } from './useStores';
import { useToday } from './useToday';

// The calendar and the summary screen share one result.
const getHoursSummary = memoizeOne((settings, entries, halfYearKey, today) =>
  calculateHoursSummary({ settings, entries, halfYearKey, today }),
);

export function useHoursSummary(halfYearKey) {
  const settings = useStoreState('settings');
  const { entries } = useStoreState('schedule');
  return getHoursSummary(settings, entries, halfYearKey, useToday());
}
