import { copyFile, readFile, writeFile } from 'node:fs/promises';

import { bundleForServer } from '@/functions/build';

import { fromRoot } from '../process/root';
import type { Stack } from './layout';
import { clockFile, MAIL_FROM, REGION, SIGN_IN_SECRET, smtpUrl } from './settings';

const dotenv = (settings: Record<string, string>): string =>
  Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');

/** Bundles the functions and the stand-ins, and tells whether the functions' code has changed. */
export async function bundleFunctions(stack: Stack, entry: string): Promise<boolean> {
  const readBundle = (): Promise<string> =>
    readFile(stack.file('functions/lib/index.js'), 'utf8').catch(() => '');

  const before = await readBundle();
  const entries = { index: entry, push: fromRoot('dev/stand-ins/push.ts') };
  await bundleForServer(entries, stack.file('functions/lib'));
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
      MAIL_MODULE: '',
      PUSH_MODULE: stack.file('functions/lib/push.js'),
      DESK_URL: stack.url('desk'),
      DESK_CLOCK_FILE: clockFile(stack),
    }),
  );
  await writeFile(
    stack.file('functions/.secret.local'),
    dotenv({ SMTP_URL: smtpUrl(stack), SIGN_IN_SECRET }),
  );
}
