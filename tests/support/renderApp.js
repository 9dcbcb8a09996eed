import { render, screen } from '@testing-library/react-native';
import { getRandomValues, randomUUID } from 'node:crypto';
import { BackHandler, TextInput } from 'react-native';

import { createMemoryStorage, serializeStates } from '../../dev/memoryStorage';
import { App } from '../../src/App';
import { createClock } from '../../src/services/clock';
import { getStorageKey } from '../../src/stores/persistence';
import { createSettings, TODAY } from './factories';
import { addBackListener, waitForIdle } from './interactions';

function TextDatePicker({ value, onChange }) {
  return <TextInput aria-label="Selected date" value={value} onChangeText={onChange} />;
}

function createTestServices(states) {
  return {
    appVersion: '1.2.3',
    storage: createMemoryStorage(serializeStates(states)),
    clock: createClock(),
    createId: randomUUID,
    getRandom: () => 0,
    getRandomValues,
    chatApi: null,
    firstWeekday: 1,
    appearance: { setThemeName: jest.fn(), setBackgroundColor: jest.fn() },
    datePicker: { hasOwnDialog: false, Picker: TextDatePicker },
    files: {
      shareJson: jest.fn(),
      sharePdf: jest.fn(),
      shareText: jest.fn(),
      pickFile: jest.fn(async () => null),
      clearCache: jest.fn(),
    },
  };
}

/**
 * Starts the whole app at the local time `now` and resolves to its services. The remaining options
 * are the stored states by store name. `services` overrides individual services.
 */
export async function renderApp({ now = `${TODAY}T09:00`, services: overrides, ...states } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  BackHandler.addEventListener = addBackListener;
  const services = {
    ...createTestServices({ settings: createSettings(), ...states }),
    ...overrides,
  };
  render(<App services={services} />);
  await waitForIdle();
  return services;
}

export function renderNewInstall() {
  return renderApp({ services: { storage: createMemoryStorage() } });
}

/** Unmounts the app and starts it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  render(<App services={services} />);
  await waitForIdle();
}

export function readStoredState({ storage }, storeName) {
  const value = storage.getValues()[getStorageKey(storeName)];
  return value && JSON.parse(value).state;
}
