import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clock } from '@/data/time/instant';

export type SharedClock = {
  now: Clock;
  /** How far it is ahead of the real time, in milliseconds. */
  lead: () => number;
  setLead: (lead: number) => void;
};

/** The lead is kept in a file, since every function worker is a process of its own. */
export function sharedClock(file: string): SharedClock {
  const lead = (): number => (existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0);

  return {
    lead,
    now: () => Date.now() + lead(),
    setLead: (next) => {
      mkdirSync(path.dirname(file), { recursive: true });
      // Swapped in whole, so that no reader meets an empty file.
      writeFileSync(`${file}.next`, String(next));
      renameSync(`${file}.next`, file);
    },
  };
}
