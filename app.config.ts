import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.awayside.app';
const NAVY = '#1F3D63';

const config: ExpoConfig = {
  name: 'Awayside',
  slug: 'awayside',
  scheme: 'awayside',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Without it, Android may hold a reminder back until after the meeting time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    [
      'expo-contacts',
      {
        contactsPermission:
          'Awayside lists your contacts so that you can add people to a trip. Only those you choose leave this phone.',
      },
    ],
    'expo-font',
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Awayside shows your group where you are, on trips where you choose to share it, and only when you open the Map or answer a headcount.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAP_KEY }],
  ],
};

export default config;
