import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.personalphrasebook';
const BLUE = '#0B50D0';
const ANDROID_ICON = './assets/icons/android-foreground.png';

const config: ExpoConfig = {
  name: 'Phrasebook',
  slug: 'personal-phrasebook',
  scheme: 'phrasebook',
  version: '1.1.0',
  icon: './assets/icons/app.png',
  primaryColor: BLUE,
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: ANDROID_ICON,
      monochromeImage: ANDROID_ICON,
      backgroundColor: BLUE,
    },
    // Nothing else protects the phrases when a phone is lost.
    allowBackup: true,
    // Expo's template and libraries ask for these. The app needs none.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { typedRoutes: true },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    // Without async routes, a screen that was never visited still opens offline.
    [
      'expo-router',
      { root: './src/routes', asyncRoutes: false, sitemap: false },
    ],
    // Declaring the interface languages lets phones offer a per-app language.
    [
      'expo-localization',
      {
        supportedLocales: [
          'en',
          'zh-Hans',
          'hi',
          'es',
          'ar',
          'fr',
          'bn',
          'pt',
          'ru',
          'id',
        ],
      },
    ],
    './plugins/withDebugInternet.ts',
    './plugins/withLightAndroidTheme.ts',
  ],
};

export default config;
