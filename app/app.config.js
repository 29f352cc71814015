const { version } = require('./package.json');

const APP_IDENTIFIER = 'com.showlane.app';
const CHARCOAL = '#1A1A1A';
const ORANGE = '#FF6B35';
// Android's date and time dialogs put white text on this colour, and default to teal.
const PICKER_ACCENT = { light: '#C2410C' };

module.exports = {
  name: 'Showlane',
  slug: 'showlane',
  scheme: 'showlane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: CHARCOAL,
  primaryColor: ORANGE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ORANGE,
    },
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: PICKER_ACCENT },
          timePicker: { headerBackground: PICKER_ACCENT, numbersSelectorColor: PICKER_ACCENT },
        },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Showlane puts your appointments in your calendar, and keeps them up to date when you move them.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Showlane uses the picture that you choose as your brand’s logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: CHARCOAL },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    developmentApiPort: process.env.DEVELOPMENT_API_PORT ?? '3000',
    sentryDsn: process.env.SENTRY_DSN,
  },
};
