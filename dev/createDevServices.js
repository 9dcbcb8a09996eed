import { Platform } from 'react-native';

import { createServices } from '../src/services/createServices';
import { createBrowserServices, readPreviewOptions } from './browser/createBrowserServices';
import { createDemoServices } from './createDemoServices';

/** Returns the production services, with stand-ins for the browser and for demo mode. */
export function createDevServices() {
  const isBrowser = Platform.OS === 'web';
  const options = { demo: process.env.EXPO_PUBLIC_DEMO, ...(isBrowser && readPreviewOptions()) };
  return {
    ...createServices(),
    ...(isBrowser && createBrowserServices()),
    ...(options.demo !== undefined && createDemoServices(options)),
  };
}
