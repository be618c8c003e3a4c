import { Mutex } from 'es-toolkit';

/** Runs work one piece at a time, in the order given. */
export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

export function createQueue(): Queue {
  const mutex = new Mutex();
  return async (work) => {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
