import { hasMoreToCome } from '@/data/itinerary/schedule';

import type { HeldTrip } from '../state';
import type { Phone } from '../store';
import { followSeen } from './followSeen';
import { fetchCover, followTrip } from './followTrip';

/** Keeps one listener on each trip that needs it, and starts again when the user's keys change. */
export function followTrips(phone: Phone, uid: string, sessionSignal: AbortSignal): void {
  const { store, now } = phone;
  const running = new Map<string, { plan: string; controller: AbortController }>();

  function needsListener(tripId: string, { copy }: HeldTrip): boolean {
    const { sync, outbox } = store.getState();
    if (sync.openedTrips[tripId] || outbox.some((entry) => entry.tripId === tripId)) return true;
    return hasMoreToCome(copy.records, now());
  }

  function stop(tripId: string): void {
    running.get(tripId)?.controller.abort();
    running.delete(tripId);
  }

  function reconcile(): void {
    const trips = sessionSignal.aborted ? {} : store.getState().trips;
    for (const tripId of running.keys()) if (!trips[tripId]) stop(tripId);

    for (const [tripId, held] of Object.entries(trips)) {
      const { keys, tripEnd } = held.access;
      const listens = needsListener(tripId, held);
      const plan = JSON.stringify(listens ? { keys } : { keys, tripEnd });
      if (running.get(tripId)?.plan === plan) continue;

      stop(tripId);
      const controller = new AbortController();
      running.set(tripId, { plan, controller });
      const following = { tripId, uid, keys, signal: controller.signal };
      for (const start of listens ? [followTrip, followSeen] : [fetchCover])
        start(phone, following);
    }
  }

  const unsubscribe = store.subscribe(reconcile);
  sessionSignal.addEventListener('abort', () => {
    unsubscribe();
    reconcile();
  });
  reconcile();
}
