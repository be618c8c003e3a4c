const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { escapeRegExp } = require('es-toolkit');
const path = require('node:path');

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
};

const missing = Object.keys(REQUIRED_SETTINGS).filter((name) => !REQUIRED_SETTINGS[name]);
if (missing.length > 0) {
  throw new Error(`Awayside cannot be built without ${missing.join(', ')}. See .env.example.`);
}

const holdsSettings = ({ output }) =>
  output.some(({ data }) => Object.values(REQUIRED_SETTINGS).some((it) => data.code.includes(it)));

// A release build writes the settings into api/settings.ts, but Metro's cache key leaves them out.
// Were that module cached, a build for production could get the settings of the last test build.
const withoutSettings = (store) => ({
  get: (key) => store.get(key),
  set: async (key, module) => (holdsSettings(module) ? undefined : store.set(key, module)),
  clear: () => store.clear(),
});

// Expo's default config, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.cacheStores = config.cacheStores.map(withoutSettings);
config.resolver.blockList.push(
  new RegExp(`^${escapeRegExp(path.join(__dirname, 'out'))}($|[\\\\/])`),
);

// Terser and Metro's own renaming pass, which esbuild makes redundant, took half of a web build.
config.transformer.minifierPath = require.resolve('./metro.minifier');
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
