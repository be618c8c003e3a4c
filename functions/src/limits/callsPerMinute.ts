import { inRange } from 'es-toolkit';

import { MINUTE } from '@/data/time/instant';

/** Ten a second. The quickest real use, ticking people off at a door, is about three. */
export const CALLS_PER_MINUTE = 600;

/**
 * Says whether a user may make another call. It counts in the instance's memory, since a stored
 * counter would add a round trip to every command.
 */
export function callCounter(): (uid: string) => boolean {
  const calls = new Map<string, number>();
  let startedAt = 0;
  return (uid) => {
    if (!inRange(Date.now() - startedAt, MINUTE)) {
      calls.clear();
      startedAt = Date.now();
    }
    const made = (calls.get(uid) ?? 0) + 1;
    calls.set(uid, made);
    return made <= CALLS_PER_MINUTE;
  };
}
