import { useStore } from 'zustand';

import { useStores, useStoreState } from '../hooks/useStores';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { AppNavigator } from './AppNavigator';

function findFailedStoreName(statuses) {
  return Object.keys(statuses).find((name) => statuses[name] !== 'loaded');
}

/** Selects between data recovery, the first run and the main navigation. */
export function RootSwitch() {
  const failedStoreName = useStore(useStores().loadStatus, findFailedStoreName);
  const hasSettings = useStoreState('settings', (settings) => settings !== null);
  if (failedStoreName) {
    return <RecoveryScreen storeName={failedStoreName} />;
  }
  return hasSettings ? <AppNavigator /> : <OnboardingScreen />;
}
