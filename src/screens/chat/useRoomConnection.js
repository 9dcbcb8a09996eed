import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { createOutbox } from '../../stores/chat/createOutbox';
import { createPoller } from '../../stores/chat/createPoller';

/** Polls while the screen is focused and the app is in the foreground. `roomCode` must not change. */
export function useRoomConnection(roomCode) {
  const stores = useStores();
  const services = useServices();
  const [poller] = useState(() => createPoller({ stores, services, roomCode }));
  const [outbox] = useState(() =>
    createOutbox({ stores, services, roomCode, onSent: poller.pollNow }),
  );

  useFocusEffect(
    useCallback(() => {
      const handleAppState = (state) => (state === 'background' ? poller.stop() : poller.start());
      handleAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', handleAppState);
      return () => {
        subscription.remove();
        poller.stop();
      };
    }, [poller]),
  );

  return { outbox, status: useStore(poller.statusStore) };
}
