// Expo writes these in at build time, and only where each is spelled out in full.

export const firebaseOptions = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export const functionsRegion = process.env.EXPO_PUBLIC_FUNCTIONS_REGION;

/** Addresses that take the place of Google's. A release sets none. */
export const emulatorUrls = {
  auth: process.env.EXPO_PUBLIC_AUTH_EMULATOR,
  firestore: process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR,
  functions: process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR,
};

export const mapSettings = {
  hasAndroidKey: Boolean(process.env.EXPO_PUBLIC_ANDROID_MAP_KEY),
  tilesUrl: process.env.EXPO_PUBLIC_MAP_TILES,
  tilesCredit: process.env.EXPO_PUBLIC_MAP_TILES_CREDIT,
};

export const appUrl = process.env.EXPO_PUBLIC_APP_URL;

export const crashReportAddress = process.env.EXPO_PUBLIC_SENTRY_DSN;
