const { version } = require('./package.json');

const APPLICATION_ID = 'app.watchroom.mobile';
const BACKGROUND_COLOR = '#121315';
const ICON_BACKGROUND_COLOR = '#1E2023';

module.exports = {
  name: 'Watchroom',
  slug: 'watchroom',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: ['android.permission.INTERNET'],
    // Expo's template and expo-file-system declare these permissions unless they are blocked.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-status-bar',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
