import type { Profile } from '@/data/account/profile';
import type { Access } from '@/data/people/access';
import { findTrip } from '@/data/trips/trip';

import { accountLearned } from '../sessionSlice';
import { tripsListed } from '../state';
import type { Phone } from '../store';
import { keepTrying, listenUntil } from './keepTrying';
import { reachChanged, tasks } from './syncSlice';

/** Keeps the user's address, profile and list of trips up to date. */
export function followAccount({ store, backend }: Phone, uid: string, signal: AbortSignal): void {
  void keepTrying(store, { signal }, async () => {
    const email = await backend.verifiedEmail();
    if (!signal.aborted) store.dispatch(accountLearned({ email }));
  });

  void keepTrying(store, { signal, task: tasks.profile }, (markWorking) =>
    listenUntil<Profile | null>(signal, (listener) => backend.watchProfile(uid, listener), {
      onValue(profile) {
        store.dispatch(accountLearned({ profile }));
        markWorking();
      },
    }),
  );

  void keepTrying(store, { signal, task: tasks.tripList }, (markWorking) =>
    listenUntil<Record<string, Access>>(signal, (listener) => backend.watchAccess(uid, listener), {
      onOffline: () => store.dispatch(reachChanged(false)),
      onValue(access) {
        const lost = Object.entries(store.getState().trips)
          .filter(([tripId]) => !access[tripId])
          .map(([tripId, { copy }]) => ({
            tripId,
            name: findTrip(copy.records)?.name ?? 'a trip',
          }));
        store.dispatch(tripsListed({ access, lost }));
        store.dispatch(reachChanged(true));
        markWorking();
      },
    }),
  );
}
