import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@/data/time/instant';

import { Problem } from './problem';
import { fromRoot } from './root';
import { fail, onShutdown, throwIfQuitting } from './shutdown';

export type Command = [program: string, ...args: string[]];

type Options = {
  env?: Record<string, string>;
  cwd?: string;
  /** A file to take the output, which otherwise goes to the terminal. */
  log?: string;
};

/** Keeps the tools from calling their makers, or looking for a cloud around them. */
export const STAY_LOCAL = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export function problemInLog(message: string, log: string): Problem {
  const lastLines = readFileSync(log, 'utf8').trimEnd().split('\n').slice(-40);
  return new Problem([`${message} The end of ${log}:`, ...lastLines].join('\n  '));
}

async function exitCodeOf(
  [program, ...args]: Command,
  { env, cwd = fromRoot(), log, detached }: Options & { detached?: boolean },
): Promise<number | null> {
  throwIfQuitting();

  if (log) mkdirSync(path.dirname(log), { recursive: true });
  const output = log ? openSync(log, 'w') : 'inherit';
  const PATH = [fromRoot('node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(program, args, {
    cwd,
    detached,
    env: { ...process.env, ...STAY_LOCAL, PATH, ...env },
    stdio: ['ignore', output, output],
  });
  if (output !== 'inherit') closeSync(output);

  const exited = once(child, 'exit');
  onShutdown(async () => {
    if (!child.pid || child.exitCode !== null || child.signalCode) return;
    process.kill(detached ? -child.pid : child.pid, 'SIGINT');
    await exited;
  });
  await exited;
  return child.exitCode;
}

/** Runs a program to its end, and throws if it fails. */
export async function run(command: Command, options: Options = {}): Promise<void> {
  if ((await exitCodeOf(command, options)) === 0) return;
  const message = `${command.join(' ')} failed.`;
  throw options.log ? problemInLog(message, options.log) : new Problem(message);
}

/** Waits for `text` to appear in a log after its first `skip` characters, and gives that part. */
export async function waitForLog(log: string, text: RegExp, skip = 0): Promise<string> {
  const deadline = Date.now() + 10 * MINUTE;
  while (Date.now() < deadline) {
    const written = readFileSync(log, 'utf8').slice(skip);
    if (text.test(written)) return written;
    await sleep(200);
    throwIfQuitting();
  }
  throw problemInLog(`Gave up waiting for "${text.source}".`, log);
}

/** Starts a program that runs until shutdown. Should it end sooner, everything stops. */
export function keepRunning(command: Command, options: Options & { log: string }): void {
  let expected = false;
  // Detached, it misses the terminal's Ctrl-C. A second one would stop the emulators from saving.
  exitCodeOf(command, { ...options, detached: true }).then(() => {
    if (!expected) fail(problemInLog(`${command[0]} stopped.`, options.log));
  }, fail);
  onShutdown(() => (expected = true));
}
