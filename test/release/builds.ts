import { build } from 'esbuild';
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

/** Gives a reader of each platform's bundle. They stay JavaScript, so that they can be searched. */
export async function buildApp(name: string, settings: Record<string, string>, platform = 'all') {
  const folder = stack.file('release', name);
  await exportApp(folder, settings, ['--platform', platform, '--no-bytecode', '--source-maps']);
  return (each: string) => readBundle(path.join(folder, '_expo/static/js', each));
}

export async function buildServer(name: string, entries: Record<string, string>) {
  const folder = stack.file('release', name);
  await build(serverBundle(entries, folder));
  return readBundle(folder);
}
