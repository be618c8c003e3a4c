import { isEqual, uniq } from 'es-toolkit';

import { catchUp, type Copy, emptyCopy, type RecordDocument } from '@/data/frame/copy';
import type { Key } from '@/data/frame/keys';

import { copyChanged } from '../state';
import type { Phone } from '../store';
import { keepTrying, listenUntil } from './keepTrying';

type Following = { tripId: string; keys: Key[]; signal: AbortSignal };

/** Loads a trip whole if these keys have not loaded it before, then listens from its cursor. */
export function followTrip({ store, backend }: Phone, { tripId, keys, signal }: Following): void {
  const heldCopy = (): Copy => store.getState().trips[tripId]?.copy ?? emptyCopy;

  function take(onTopOf: Copy, documents: RecordDocument[]): void {
    if (signal.aborted || documents.length === 0) return;
    const operationIds = uniq(documents.map(({ operationId }) => operationId));
    const copy = catchUp(onTopOf, documents);
    store.dispatch(copyChanged({ tripId, copy, copyKeys: keys, operationIds }));
  }

  // A refused listener erases nothing: it may only mean that new keys are on their way.
  void keepTrying(store, { signal, task: tripId }, async (markWorking) => {
    if (!isEqual(store.getState().trips[tripId]?.copyKeys, keys)) {
      take(emptyCopy, await backend.fetchRecords(tripId, keys));
    }
    await listenUntil<RecordDocument[]>(
      signal,
      (listener) => backend.watchRecords(tripId, keys, heldCopy().cursor, listener),
      {
        onValue(documents) {
          take(heldCopy(), documents);
          markWorking();
        },
      },
    );
  });
}

/** Reads just the trip's own record, which fills its card and tells whether it is over. */
export function fetchCover({ store, backend }: Phone, { tripId, keys, signal }: Following): void {
  void keepTrying(store, { signal, task: tripId }, async (markWorking) => {
    const cover = await backend.fetchCover(tripId);
    const held = store.getState().trips[tripId];
    if (signal.aborted || !held) return;

    // What other keys loaded may no longer be the user's to see.
    const copyKeys = isEqual(held.copyKeys, keys) ? keys : null;
    const kept = copyKeys ? held.copy : emptyCopy;
    const copy = { ...catchUp(kept, [cover]), cursor: kept.cursor };
    store.dispatch(copyChanged({ tripId, copy, copyKeys, operationIds: [] }));
    markWorking();
  });
}
