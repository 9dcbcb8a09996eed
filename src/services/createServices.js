import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';

import { appearance } from './appearance';
import { createChatApi } from './chatApi';
import { createClock } from './clock';
import { datePicker } from './datePicker';
import { files } from './files';
import { getFirstWeekday } from './locale';

/** Returns the implementations of everything that the app uses outside its own process. */
export function createServices({ apiUrl }) {
  return {
    appVersion: Constants.expoConfig.version,
    storage: AsyncStorage,
    clock: createClock(),
    createId: randomUUID,
    getRandom: Math.random,
    getRandomValues,
    firstWeekday: getFirstWeekday(),
    appearance,
    datePicker,
    files,
    chatApi: apiUrl ? createChatApi({ baseURL: apiUrl }) : null,
  };
}
