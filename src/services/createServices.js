import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { appearance } from './appearance';
import { createClock } from './clock';
import { datePicker } from './datePicker';
import { files } from './files';
import { getFirstWeekday } from './locale';

/** Returns the implementations of everything that the app uses outside its own process. */
export function createServices() {
  return {
    appVersion: Constants.expoConfig.version,
    storage: AsyncStorage,
    clock: createClock(),
    createId: randomUUID,
    firstWeekday: getFirstWeekday(),
    appearance,
    datePicker,
    files,
  };
}
