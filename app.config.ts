import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.munafuda.notebook';
const PRIMARY_GREEN = '#2F7559';

// A debug build needs INTERNET to reach Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';

/** Declared by the Expo template or by library manifests, and unused. Haptics use VIBRATE. */
const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Munafuda',
  slug: 'munafuda',
  scheme: 'munafuda',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_GREEN,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_GREEN,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#F8F9FB',
        dark: { backgroundColor: '#0F0F0F' },
      },
    ],
  ],
};

export default config;
