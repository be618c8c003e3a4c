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
  const report = (failed: boolean): void => {
    if (task && !signal.aborted) store.dispatch(taskTried({ task, failed }));
  };
  for (let failures = 0; !signal.aborted; failures++) {
    try {
      return await work(() => report(false));
    } catch {
      report(true);
      await backOff(store, failures, signal);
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
    const stop = watch({ ...handlers, onError: reject });
    signal.addEventListener('abort', () => resolve(stop()));
  });
