import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import { MINUTE } from '@/data/time/instant';
import { tick } from '@/functions/src/tick';

import { startDesk } from '../desk/server';
import type { DeskContents } from '../desk/types';
import { fromRoot } from '../process/root';
import { onShutdown } from '../process/shutdown';
import { sampleLogins, seedSamples } from '../samples';
import { deskClient } from '.';
import { startEmulators } from './emulators';
import { watchFunctions } from './functions';
import { keepSignedIn } from './keepSignedIn';
import { EVERY_ADDRESS, LOOPBACK, type Stack } from './layout';
import { requireFreePorts } from './listen';
import { serveLiveApp, startMetro } from './liveApp';
import { stackServices } from './services';

type DevOptions = {
  /** Throws the saved data away. */
  fresh?: boolean;
  /** This computer's address on the local network, to let a phone in. */
  lanHost?: string;
};

/** The stack for people: live code, sample trips, a clock that moves and data that is kept. */
export async function startDevStack(stack: Stack, { fresh, lanHost }: DevOptions): Promise<void> {
  await requireFreePorts(stack);

  const savedDesk = stack.file('saved/desk.json');
  const savedEmulators = stack.file('saved/emulators');
  const isNew = fresh || !existsSync(savedDesk) || !existsSync(savedEmulators);
  if (isNew) await rm(stack.file('saved'), { recursive: true, force: true });
  await mkdir(stack.file('saved'), { recursive: true });

  const services = stackServices(stack);
  const runTick = (): Promise<void> => tick(services);
  const saved = isNew ? undefined : (JSON.parse(await readFile(savedDesk, 'utf8')) as DeskContents);
  const desk = await startDesk(stack, { saved, sampleLogins, runTick });

  const functionsEntry = fromRoot('dev/clock/functionsEntry.ts');
  await Promise.all([
    startEmulators(stack, {
      functionsEntry,
      host: lanHost ? EVERY_ADDRESS : LOOPBACK,
      savedIn: savedEmulators,
    }),
    startMetro(stack, lanHost),
  ]);
  await keepSignedIn(stack, services.auth);
  await watchFunctions(stack, functionsEntry);

  if (isNew) {
    console.error('Making the sample trips…');
    await seedSamples(services, deskClient(stack.url('desk')));
  }
  // Not before now, so that a start which was cut short among the samples begins again.
  onShutdown(() => writeFile(savedDesk, JSON.stringify(desk.contents())));

  await serveLiveApp(stack);

  // The emulator runs no schedules.
  const ticking = setInterval(() => runTick().catch(console.error), MINUTE);
  onShutdown(() => clearInterval(ticking));
}
