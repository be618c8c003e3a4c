import { weakMapMemoize } from '@reduxjs/toolkit';

import { admit } from '@/data/frame/admit';
import type { Operation } from '@/data/frame/protocol';
import { applyChanges, type TripRecords } from '@/data/frame/records';
import { isRefusal, type Refusal, refuse } from '@/data/frame/refusal';
import { isAdmin } from '@/data/people/members';

import type { HeldTrip, OutboxEntry } from './state';
import type { AppState } from './store';

/** Remembered by its arguments, so a long outbox is replayed only when the records under it change. */
export const decideOnPhone = weakMapMemoize(
  (records: TripRecords, operation: Operation, uid: string | undefined): TripRecords | Refusal => {
    try {
      const admitted = admit(records, operation, { uid, isServer: false });
      if (isRefusal(admitted)) return admitted;
      const isPartial = !admitted.actor || !isAdmin(admitted.actor.role);
      const decision = admitted.decide({ now: operation.madeAt, seq: 0, isPartial });
      return isRefusal(decision) ? decision : applyChanges(records, decision);
    } catch (error) {
      // The outbox is replayed at each launch, so a throw here would stop the app for good.
      console.error(`Operation ${operation.id} crashed`, error);
      return refuse('Something went wrong with this change');
    }
  },
);

export const isOnItsWay = ({ status }: OutboxEntry): boolean =>
  status === 'waiting' || status === 'accepted';

/** Returns the confirmed records with the pending operations applied. Memoized, as every row's selector calls it. */
export const applyOutbox = weakMapMemoize(
  (tripId: string, trip: HeldTrip, outbox: OutboxEntry[], uid: string | undefined): TripRecords => {
    let { records } = trip.copy;
    for (const entry of outbox) {
      if (entry.tripId !== tripId || !isOnItsWay(entry) || entry.hasLanded) continue;
      const next = decideOnPhone(records, entry.operation, uid);
      if (!isRefusal(next)) records = next;
    }
    return records;
  },
);

export function selectRecords(
  { trips, outbox, session }: AppState,
  tripId: string,
): TripRecords | undefined {
  const held = Object.hasOwn(trips, tripId) ? trips[tripId] : undefined;
  return held && applyOutbox(tripId, held, outbox, session.account?.uid);
}
