import { once } from 'es-toolkit';
import { constants } from 'node:os';

import { Problem } from './problem';

type Stop = () => unknown;

const stops: Stop[] = [];
let stopping = Promise.resolve();
let quitting = false;

export function throwIfQuitting(): void {
  if (quitting) throw new Problem('Stopped.');
}

async function stopInReverse(): Promise<void> {
  for (let stop = stops.pop(); stop; stop = stops.pop()) {
    try {
      await stop();
    } catch (error) {
      console.error(error);
    }
  }
}

/** Stops all that was started, the last first. */
export function shutDown(): Promise<void> {
  stopping = stopping.then(stopInReverse);
  return stopping;
}

function quit(exitCode: number, reason?: unknown): void {
  // Stopping makes whatever was under way fail, and only the first reason is worth telling.
  if (quitting) return;
  quitting = true;
  if (reason) console.error(reason instanceof Problem ? reason.message : reason);
  void shutDown().then(() => process.exit(exitCode));
}

export const fail = (reason: unknown): void => quit(1, reason);

const watchForTheEnd = once(() => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => quit(128 + constants.signals[signal], '\nStopping…'));
  }
  process.on('uncaughtException', fail);
});

/** Has `stop` called on `shutDown`, on Ctrl-C and on a crash. */
export function onShutdown(stop: Stop): void {
  watchForTheEnd();
  stops.push(stop);
}

/** Runs a command, stops all that it started, and exits. */
export function runCommand(command: () => Promise<void>): void {
  command().then(() => quit(0), fail);
}

export const untilStopped = (): Promise<never> => new Promise(() => {});
