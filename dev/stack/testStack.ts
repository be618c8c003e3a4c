import { SHIPPED_ENTRY } from '@/functions/build';

import { deskClient } from '../desk/client';
import { startDesk } from '../desk/server';
import { requireChromium } from '../process/prerequisites';
import { shutDown } from '../process/shutdown';
import { type EmulatorOptions, reloadFunctions, startEmulators } from './emulators';
import type { Stack } from './layout';
import { requireFreePorts } from './listen';
import { buildWebApp, serveWebApp } from './releaseApp';

/** Without `web`, the app is not built: rules and functions tests have no use for it. */
type Needs = { web: boolean };

/** Waits for every step even if one fails, so that none is still starting during the shutdown. */
async function together(...steps: unknown[]): Promise<void> {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** Runs `work` against the shipped functions and a release web build, with no data at first. */
export async function withStack<Result>(
  stack: Stack,
  { web, ...emulatorOptions }: Needs & Partial<EmulatorOptions>,
  work: () => Promise<Result>,
): Promise<Result> {
  if (web) requireChromium();
  await requireFreePorts(stack);
  try {
    await together(
      startDesk(stack),
      startEmulators(stack, { functionsEntry: SHIPPED_ENTRY, ...emulatorOptions }),
      serveWebApp(stack),
      web && buildWebApp(stack),
    );
    return await work();
  } finally {
    await shutDown();
  }
}

async function isKeptUp(stack: Stack): Promise<boolean> {
  const status = await deskClient(stack.url('desk'))
    .status()
    .catch(() => undefined);
  // Neither another checkout's stack nor that of `npm start` is there for these tests.
  return status?.folder === stack.file() && !status.clockMoves;
}

/** As `withStack`, but takes the stack of `npm run stack` if it is up, and refreshes its code. */
export async function withAnyStack(
  stack: Stack,
  needs: Needs & { rebuild?: boolean },
  work: () => Promise<void>,
): Promise<void> {
  if (!(await isKeptUp(stack))) return withStack(stack, needs, work);

  const { web, rebuild = true } = needs;
  console.error(`Using the stack that is up at ${stack.url('app')}.`);
  if (web) requireChromium();
  if (rebuild) await together(reloadFunctions(stack, SHIPPED_ENTRY), web && buildWebApp(stack));
  return work();
}
