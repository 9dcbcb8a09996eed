import { useFocusEffect } from '@react-navigation/native';
import { create } from 'zustand';

const useRequestCount = create(() => 0);

function requestClearance() {
  useRequestCount.setState((count) => count + 1);
  return () => useRequestCount.setState((count) => count - 1);
}

/** Raises the toast above the calling control while its screen is focused. */
export function useToastClearance() {
  useFocusEffect(requestClearance);
}

export function useIsToastRaised() {
  return useRequestCount() > 0;
}
