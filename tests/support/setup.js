import { format } from 'node:util';

import { i18n } from '../../src/i18n';

const ReactNative = require('react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which React Navigation selects a deprecated API.
ReactNative.Platform.constants.reactNativeVersion = ReactNative.ReactNativeVersion;
// The test renderer has no native views, and the bottom sheet requires a view tag.
jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);

// A console warning or a missing catalogue key fails the test that caused it.
const warnings = [];
const recordWarning = (...args) => warnings.push(format(...args));
console.warn = recordWarning;
console.error = recordWarning;
i18n.options.saveMissing = true;
i18n.on('missingKey', (languages, namespace, key) => recordWarning(`Missing catalogue key ${key}`));

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
