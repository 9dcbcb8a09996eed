// These directories do not import React Native, so their tests need no platform preset.
const DOMAIN_DIRECTORIES = '<rootDir>/src/(domain|stores|i18n)/';
const CONTRACT_DIRECTORY = '<rootDir>/tests/contract/';

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  'memoize-one',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/(src|tests|dev)/**/*.test.js'],
    testPathIgnorePatterns: [DOMAIN_DIRECTORIES, CONTRACT_DIRECTORY],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    { displayName: 'domain', testMatch: [`${DOMAIN_DIRECTORIES}**/*.test.js`] },
    { displayName: 'contract', testMatch: [`${CONTRACT_DIRECTORY}*.test.js`] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
