import { build, type BuildOptions, context } from 'esbuild';
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import { serverBundle } from '@/functions/build';

import { fromRoot } from '../process/root';
import { onShutdown } from '../process/shutdown';
import { LOOPBACK, type Stack } from './layout';
import { clockFile, MAIL_FROM, REGION, SIGN_IN_SECRET, smtpUrl } from './settings';

const dotenv = (settings: Record<string, string>): string =>
  Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');

const getBuildOptions = (stack: Stack, entry: string): BuildOptions => ({
  ...serverBundle(
    {
      index: entry,
      push: fromRoot('dev/stand-ins/push.ts'),
      advice: fromRoot('dev/stand-ins/advice.ts'),
      flights: fromRoot('dev/stand-ins/flights.ts'),
    },
    stack.file('functions/lib'),
  ),
  // The Firebase CLI overrides this variable in .env.local, which would bypass dev/firestore-proxy.
  banner: {
    js: `'use strict'; process.env.FIRESTORE_EMULATOR_HOST = '${LOOPBACK}:${stack.ports.firestore}';`,
  },
});

/** Bundles again on each edit. The emulator notices, and loads the new code. */
export async function watchFunctions(stack: Stack, entry: string): Promise<void> {
  const bundler = await context(getBuildOptions(stack, entry));
  onShutdown(() => void bundler.dispose());
  await bundler.watch();
}

/** Bundles the functions, and tells whether their code has changed. */
export async function bundleFunctions(stack: Stack, entry: string): Promise<boolean> {
  const readBundle = (): Promise<string> =>
    readFile(stack.file('functions/lib/index.js'), 'utf8').catch(() => '');

  const before = await readBundle();
  await build(getBuildOptions(stack, entry));
  return before !== (await readBundle());
}

/** Lays out a functions folder as a deployment has it, with this stack's settings. */
export async function packageFunctions(stack: Stack, entry: string): Promise<void> {
  await bundleFunctions(stack, entry);
  await copyFile(fromRoot('functions/package.json'), stack.file('functions/package.json'));
  await writeFile(
    stack.file('functions/.env.local'),
    dotenv({
      FUNCTIONS_LOCATION: REGION,
      MAIL_FROM,
      APP_URL: stack.url('app'),
      MAIL_MODULE: '',
      PUSH_MODULE: stack.file('functions/lib/push.js'),
      ADVICE_MODULE: stack.file('functions/lib/advice.js'),
      FLIGHTS_MODULE: stack.file('functions/lib/flights.js'),
      DESK_URL: stack.url('desk'),
      DESK_CLOCK_FILE: clockFile(stack),
    }),
  );
  await writeFile(
    stack.file('functions/.secret.local'),
    dotenv({ SMTP_URL: smtpUrl(stack), SIGN_IN_SECRET }),
  );
}
