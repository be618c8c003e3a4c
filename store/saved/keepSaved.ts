import { delay } from 'es-toolkit';

import type { AppState, AppStore } from '../store';
import { tasks, taskTried } from '../sync/syncSlice';
import { until } from '../until';
import type { Shelf } from './shelf';

/** Lets a change be painted first, and a burst of changes be saved as one. */
const PAUSE_MS = 50;

export async function keepSaved(store: AppStore, shelf: Shelf, signal: AbortSignal): Promise<void> {
  let saved = store.getState();
  const hasChanged = ({ session, trips, outbox }: AppState): boolean =>
    session !== saved.session || trips !== saved.trips || outbox !== saved.outbox;

  for (;;) {
    await until(store, hasChanged, { signal });
    await delay(PAUSE_MS);
    saved = store.getState();
    const { session, trips, outbox } = saved;
    if (signal.aborted || !session.account) return;

    const fitted = await shelf.save({ account: session.account, trips, outbox }).catch(() => false);
    store.dispatch(taskTried({ task: tasks.saving, failed: !fitted }));
  }
}
