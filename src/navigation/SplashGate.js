import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../hooks/useStores';
import { fontAssets } from '../theme/fonts';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and every store have loaded or failed to load. */
export function SplashGate({ children }) {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoadingStores = useStore(stores.loadStatus, (statuses) =>
    Object.values(statuses).includes('loading'),
  );
  const isReady = !isLoadingStores && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    stores.load();
  }, [stores]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}
