import { useSyncExternalStore } from 'react';

import { type Instant, MINUTE, SECOND } from '@/data/time/instant';

const thisMinute = (): Instant => Math.floor(Date.now() / MINUTE) * MINUTE;

// Looking each second also catches a phone that has just woken, or had its clock changed.
function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

/** The time, to the minute. */
export const useNow = (): Instant => useSyncExternalStore(watchClock, thisMinute);
