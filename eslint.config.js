const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const fs = require('node:fs');
const path = require('node:path');

// Maps each directory in src/ to the other directories in src/ that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  i18n: ['domain'],
  stores: ['domain'],
  services: ['domain'],
  hooks: ['domain', 'stores', 'i18n', 'theme'],
  components: ['domain', 'stores', 'i18n', 'theme', 'hooks'],
  screens: ['domain', 'stores', 'i18n', 'theme', 'hooks', 'components'],
  navigation: ['domain', 'stores', 'i18n', 'theme', 'hooks', 'components', 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
}));

const areaZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [area],
}));

const productionZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './tests', './server', './e2e', './bench'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...areaZones, productionZone] },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['**/*.test.js', 'tests/**', 'bench/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'server/**', 'dev/start.js', '.ci/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
