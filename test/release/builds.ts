import { build, transformSync } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { stackFor } from '@/dev/stack/layout';
import { exportApp } from '@/dev/stack/releaseApp';
import { serverBundle } from '@/functions/build';

export const stack = stackFor('test');

export const PRODUCTION_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'made-up-production-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'made-up-travel-company',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:123456789:web:0123456789abcdef',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-north1',
};

/** The code in a folder, and the files that its source maps say it was made from. */
export function readBundle(folder: string) {
  const contentsOf = (extension: string) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith(extension))
      .map((file) => readFileSync(path.join(folder, file), 'utf8'));

  return {
    code: contentsOf('.js').join('\n'),
    sources: contentsOf('.js.map').flatMap((map): string[] => JSON.parse(map).sources),
  };
}

const readPlatformBundle = (outputDirectory: string, platform: string) =>
  readBundle(path.join(outputDirectory, '_expo/static/js', platform));

export async function buildWebBundle(name: string, settings: Record<string, string>) {
  const outputDirectory = stack.file('release', name);
  await exportApp(outputDirectory, settings, ['--platform', 'web', '--source-maps']);
  return readPlatformBundle(outputDirectory, 'web');
}

/** Builds the JavaScript that Hermes compiles, which Expo does not minify. */
export async function buildNativeBundles(settings: Record<string, string>) {
  const outputDirectory = stack.file('release', 'native');
  const platformFlags = ['--platform', 'ios', '--platform', 'android'];
  const outputFlags = ['--no-bytecode', '--no-minify', '--source-maps'];
  // Nearly halves the build time, and outputs the same modules as metro.config.js.
  const env = { ...settings, EXPO_OVERRIDE_METRO_CONFIG: require.resolve('./metro/config') };
  await exportApp(outputDirectory, env, [...platformFlags, ...outputFlags]);

  // Libraries' comments contain example emulator addresses, and Hermes discards comments.
  function readWithoutComments(platform: string) {
    const { code, sources } = readPlatformBundle(outputDirectory, platform);
    return { code: transformSync(code, { minifyWhitespace: true }).code, sources };
  }
  return { ios: readWithoutComments('ios'), android: readWithoutComments('android') };
}

export async function buildServer(name: string, entries: Record<string, string>) {
  const folder = stack.file('release', name);
  await build(serverBundle(entries, folder));
  return readBundle(folder);
}
