import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getMsUntilMidnight } from '../domain/dates';
import { useServices } from './useServices';

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const { clock } = useServices();
  const [today, setToday] = useState(clock.getToday);

  useEffect(() => {
    let timeoutId;
    function refreshToday() {
      clearTimeout(timeoutId);
      setToday(clock.getToday());
      timeoutId = setTimeout(refreshToday, getMsUntilMidnight(clock.getNow()));
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local calendar date. Updates at midnight and on return to the foreground. */
export function useToday() {
  return useContext(TodayContext);
}
