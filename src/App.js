import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ChoiceDialogProvider } from './components/overlay/ChoiceDialogProvider';
import { OverlayBackground } from './components/overlay/Overlay';
import { ToastHost } from './components/overlay/ToastHost';
import { ThemeProvider } from './components/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { TodayProvider } from './hooks/useToday';
import { RootSwitch } from './navigation/RootSwitch';
import { SplashGate } from './navigation/SplashGate';
import { createStores } from './stores/createStores';

function DataProviders({ services, children }) {
  const [stores] = useState(() => createStores(services.storage));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <TodayProvider>{children}</TodayProvider>
      </StoresContext>
    </ServicesContext>
  );
}

function InterfaceProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DoubleTapGuard>
            <ThemeProvider>{children}</ThemeProvider>
          </DoubleTapGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Stacks, from bottom to top: `children`, sheets, the toast and the choice dialog. */
function OverlayHosts({ children }) {
  return (
    <ChoiceDialogProvider>
      <Portal.Host>
        <OverlayBackground>{children}</OverlayBackground>
      </Portal.Host>
      <ToastHost />
    </ChoiceDialogProvider>
  );
}

/** `services` has the shape that `createServices` returns. */
export function App({ services }) {
  return (
    <DataProviders services={services}>
      <InterfaceProviders>
        <SplashGate>
          <ErrorBoundary>
            <OverlayHosts>
              <RootSwitch />
            </OverlayHosts>
          </ErrorBoundary>
        </SplashGate>
      </InterfaceProviders>
    </DataProviders>
  );
}
