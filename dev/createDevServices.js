import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createClock } from '../src/services/clock';
import { createServices } from '../src/services/createServices';
import { createBrowserServices, readPreviewOptions } from './browser/createBrowserServices';
import { createDemoServices } from './createDemoServices';

const isBrowser = Platform.OS === 'web';

/** The chat server runs on the host that serves the bundle, which a phone on the LAN can reach. */
function getDevApiUrl() {
  const { hostname } = isBrowser
    ? window.location
    : new URL(`http://${Constants.expoConfig.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8787}`;
}

/** Returns a running clock that starts at 09:00 local time on `date`. */
function createClockAt(date) {
  const offsetMs = new Date(`${date}T09:00`) - Date.now();
  return createClock(() => new Date(Date.now() + offsetMs));
}

/** Returns the production services, with stand-ins for the browser and for demo mode. */
export function createDevServices() {
  const options = {
    demo: process.env.EXPO_PUBLIC_DEMO,
    api: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
    ...(isBrowser && readPreviewOptions()),
  };
  const clock = options.today ? createClockAt(options.today) : createClock();
  return {
    ...createServices({ apiUrl: options.api }),
    clock,
    ...(isBrowser && createBrowserServices()),
    ...(options.demo !== undefined && createDemoServices(clock, options)),
  };
}
