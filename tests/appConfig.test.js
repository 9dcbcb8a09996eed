import { execFileSync } from 'node:child_process';

/** Returns the native project files after every config plugin has been applied. */
function resolveNativeConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, args))._internal.modResults;
}

const { android, ios } = resolveNativeConfig();
const { manifest } = android.manifest;

test('Android requests only INTERNET', () => {
  const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  expect(permissions.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
});

test('Android cloud backup is disabled', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares no usage description', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
