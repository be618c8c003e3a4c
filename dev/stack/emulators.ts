import { once } from 'node:events';
import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

import { createFirestoreProxy } from '../firestore-proxy';
import { requireJava } from '../process/prerequisites';
import { keepRunning, problemInLog, waitForLog } from '../process/programs';
import { fromRoot } from '../process/root';
import { onShutdown } from '../process/shutdown';
import { bundleFunctions, packageFunctions } from './functions';
import { LOOPBACK, type Stack } from './layout';
import { PROJECT_ID } from './settings';

export type EmulatorOptions = {
  functionsEntry: string;
  host?: string;
  /** A folder to load the data from, and to save it to on stopping. */
  savedIn?: string;
  /** `false` connects clients directly to the Firestore emulator, for timing. */
  hasFirestoreProxy?: boolean;
  /** Flags for the Firestore emulator's JVM. */
  javaOptions?: string;
};

const logOf = (stack: Stack): string => stack.file('emulators.log');

const createFirebaseConfig = ({ ports }: Stack, host: string, firestorePort: number): object => ({
  firestore: { rules: fromRoot('firestore.rules') },
  functions: { source: 'functions' },
  emulators: {
    auth: { host, port: ports.auth },
    firestore: { host, port: firestorePort, websocketPort: ports.firestoreSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK, port: ports.hub },
    logging: { host: LOOPBACK, port: ports.logging },
    eventarc: { host: LOOPBACK, port: ports.eventarc },
    tasks: { host: LOOPBACK, port: ports.tasks },
    ui: { enabled: false },
    // Tests keep apart from each other, and from the triggers, by using projects of their own.
    singleProjectMode: false,
  },
});

/** Function workers put sockets here, and a socket's path can be only about 100 characters. */
async function shortPathToTemp(stack: Stack): Promise<string> {
  const link = path.join(tmpdir(), `awayside-${stack.ports.app}`);
  await rm(stack.file('tmp'), { recursive: true, force: true });
  await mkdir(stack.file('tmp'));
  await rm(link, { force: true });
  await symlink(stack.file('tmp'), link);
  onShutdown(() => rm(link));
  return link;
}

/** The emulators carry on without functions that fail to load, which would only confuse. */
async function waitUntilLoaded(stack: Stack, success: string, skip = 0): Promise<void> {
  const failure = 'Failed to load function definition';
  const written = await waitForLog(logOf(stack), new RegExp(`${success}|${failure}`), skip);
  if (written.includes(failure)) throw problemInLog('The functions did not load.', logOf(stack));
}

async function startFirestoreProxy(stack: Stack, host: string): Promise<void> {
  const proxy = createFirestoreProxy(stack.url('firestoreUpstream'));
  await once(proxy.listen(stack.ports.firestore, host), 'listening');
  onShutdown(() => proxy.close());
}

export async function startEmulators(
  stack: Stack,
  {
    functionsEntry,
    host = LOOPBACK,
    savedIn,
    hasFirestoreProxy = true,
    javaOptions,
  }: EmulatorOptions,
): Promise<void> {
  requireJava();
  console.error('Starting the emulators…');
  await packageFunctions(stack, functionsEntry);

  if (hasFirestoreProxy) await startFirestoreProxy(stack, host);
  const firestorePort = hasFirestoreProxy ? stack.ports.firestoreUpstream : stack.ports.firestore;
  const config = createFirebaseConfig(stack, host, firestorePort);
  await writeFile(stack.file('firebase.json'), JSON.stringify(config));

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (savedIn) args.push('--import', savedIn, '--export-on-exit');
  const installed = which.sync('firebase', { nothrow: true });

  keepRunning(installed ? ['firebase', ...args] : ['npx', '--yes', 'firebase-tools@14', ...args], {
    cwd: stack.file(),
    log: logOf(stack),
    env: {
      TMPDIR: await shortPathToTemp(stack),
      // Lists the functions through a file, not on a random port, and allows for a busy machine.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      ...(javaOptions && { JAVA_TOOL_OPTIONS: javaOptions }),
    },
  });
  await waitUntilLoaded(stack, 'All emulators ready');
}

/** Gives emulators that are already running the present code. */
export async function reloadFunctions(stack: Stack, entry: string): Promise<void> {
  const { length } = await readFile(logOf(stack), 'utf8');
  const changed = await bundleFunctions(stack, entry);
  if (changed) await waitUntilLoaded(stack, 'Loaded functions definitions', length);
}
