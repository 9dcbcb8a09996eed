import { useServices } from './useServices';
import { useStoreState } from './useStores';

/** Returns `createLog(fields)`, which completes a new vehicle log record, dated today by default. */
export function useCreateLog() {
  const { clock, createId } = useServices();
  const { displayName } = useStoreState('settings');
  return (fields) => ({
    id: createId(),
    date: clock.getToday(),
    resolved: false,
    author: displayName,
    createdAt: clock.getTimestamp(),
    ...fields,
  });
}
