import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.barwright';

// The template and the libraries ask for these by default. Barwright needs none of them.
const UNWANTED_PERMISSIONS = [
  'INTERNET',
  'VIBRATE',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

// A debug build fetches its JavaScript from Metro.
const needsMetro = process.env.BARWRIGHT_DEBUG_BUILD === '1';

const config: ExpoConfig = {
  name: 'Barwright',
  slug: 'barwright',
  scheme: 'barwright',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', supportsTablet: true },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNWANTED_PERMISSIONS.filter(
      (name) => !(needsMetro && name === 'INTERNET'),
    ).map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0066D6',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The screens are in English, and the Map's time runs left to right.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
