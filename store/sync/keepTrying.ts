import type { Listener, Stop } from '@/api/backend';

import type { AppStore } from '../store';
import { backOff } from './backOff';
import { taskTried } from './syncSlice';

/** Runs the work until it ends without failing. Screens can ask how a named task is doing. */
export async function keepTrying(
  store: AppStore,
  { signal, task }: { signal: AbortSignal; task?: string },
  work: (markWorking: () => void) => Promise<void>,
): Promise<void> {
  let failures = 0;
  const report = (failed: boolean): void => {
    if (!failed) failures = 0;
    if (task && !signal.aborted) store.dispatch(taskTried({ task, failed }));
  };
  while (!signal.aborted) {
    const wait = backOff(store, signal);
    try {
      return await work(() => report(false));
    } catch {
      report(true);
      await wait(failures++);
    }
  }
}

/** Listens until the signal aborts, and rejects if the listener fails. */
export const listenUntil = <T>(
  signal: AbortSignal,
  watch: (listener: Listener<T>) => Stop,
  handlers: Omit<Listener<T>, 'onError'>,
): Promise<void> =>
  new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    const end = (): void => resolve(stop());
    const stop = watch({
      ...handlers,
      onError(error) {
        signal.removeEventListener('abort', end);
        reject(error);
      },
    });
    signal.addEventListener('abort', end);
  });
