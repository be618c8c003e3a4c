import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.awayside.app';
/** Increment for each upload: both app stores reject a duplicate build number. */
const BUILD_NUMBER = 1;
const NAVY = '#1F3D63';

const appUrl = process.env.EXPO_PUBLIC_APP_URL;

/** The hosts of Universal Links (iOS) and App Links (Android). */
const appLinkHosts = appUrl ? [new URL(appUrl).hostname] : undefined;

const sentryOptions = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
const sentryPlugins: ExpoConfig['plugins'] = sentryOptions.project
  ? [['@sentry/react-native/expo', sentryOptions]]
  : [];

const config: ExpoConfig = {
  name: 'Awayside',
  slug: 'awayside',
  scheme: 'awayside',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: appLinkHosts?.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Required to obtain an FCM token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would restore the auth token, personal data and a stale outbox on another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Without it, Android may hold a reminder back until after the meeting time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and modules declare these permissions, which the app never uses.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHosts?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/join/', '/trips/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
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
        // Never shown, but the App Store refuses the module's code without it.
        motionUsagePermission: 'Awayside does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAP_KEY }],
    ...sentryPlugins,
  ],
};

export default config;
