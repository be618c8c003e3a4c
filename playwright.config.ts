import { defineConfig } from '@playwright/test';

import { MINUTE } from './data/time/instant';
import { stackFor } from './dev/stack/layout';
import { launchOptions, PHONE } from './test/e2e/support/browser';

/** A step can include a function's cold start, while `npm test` runs another check. */
const STEP_TIMEOUT_MS = MINUTE;

const stack = stackFor('test');

export default defineConfig({
  outputDir: stack.file('journeys'),
  reporter: 'list',
  // The default on two cores is one worker, which leaves them idle while a step waits.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 5 * MINUTE,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    ...PHONE,
    baseURL: stack.url('app'),
    // A page is too short-lived for V8's optimizing compilers to repay their CPU time.
    launchOptions: launchOptions(['--js-flags=--no-maglev --no-turbofan']),
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
  projects: [
    // Without a GPU, the sheets' animations take a quarter of the browser's CPU time.
    { name: 'e2e', testDir: 'test/e2e', use: { reducedMotion: 'reduce' } },
    { name: 'light', testDir: 'test/screens', use: { colorScheme: 'light', deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'test/screens', use: { colorScheme: 'dark', deviceScaleFactor: 2 } },
  ],
});
