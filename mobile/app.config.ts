import type { ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';
import { version } from './package.json';

const APP_IDENTIFIER = 'app.mafhoom.translator';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// Release builds on both platforms refuse plain HTTP, so such a build could never translate.
const proxyUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !proxyUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release, but is "${proxyUrl}"`);
}

const config: ExpoConfig = {
  name: 'Mafhoom',
  slug: 'mafhoom',
  scheme: 'mafhoom',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishLocale.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    // A backup would upload the history.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Its RTL options are omitted: they would overwrite the user's direction at each launch.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-image-picker',
    'expo-speech-recognition',
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F9FAFB',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111827' },
      },
    ],
    './plugins/withAndroidFontScaleChanges',
    './plugins/withAndroidStorageLimit',
    './plugins/withoutAndroidMetricsUpload',
  ],
};

export default config;
