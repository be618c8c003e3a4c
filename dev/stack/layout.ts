import { mapValues } from 'es-toolkit';

import { Problem } from '../process/problem';
import { fromRoot } from '../process/root';

export const LOOPBACK = '127.0.0.1';
export const EVERY_ADDRESS = '0.0.0.0';

const DEFAULT_BASES = { start: 4700, test: 4720, screens: 4740, bench: 4760 };

const PORT_OFFSETS = {
  app: 0,
  desk: 1,
  auth: 2,
  firestore: 3,
  functions: 4,
  smtp: 5,
  metro: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
  firestoreSocket: 11,
  /** The emulator itself, when dev/firestore-proxy is listening on the `firestore` port. */
  firestoreUpstream: 12,
};

export type Purpose = keyof typeof DEFAULT_BASES;
type Part = keyof typeof PORT_OFFSETS;

/** Where one stack listens and keeps its files. Any process can work it out from the base port. */
export type Stack = {
  ports: Record<Part, number>;
  url: (part: Part, host?: string) => string;
  file: (...parts: string[]) => string;
};

export function stackFor(purpose: Purpose): Stack {
  const base = Number(process.env.AWAYSIDE_PORT || DEFAULT_BASES[purpose]);
  if (!Number.isInteger(base) || base < 1024 || base > 65500) {
    throw new Problem('AWAYSIDE_PORT must be a number from 1024 to 65500.');
  }

  const ports = mapValues(PORT_OFFSETS, (offset) => base + offset);
  return {
    ports,
    url: (part, host = LOOPBACK) => `http://${host}:${ports[part]}`,
    file: (...parts) => fromRoot('out', String(base), ...parts),
  };
}
