import { delay, noop, sortBy } from 'es-toolkit';

import { byTablesRead } from '@/data/frame/byTablesRead';
import { type Reminder, remindersFor } from '@/data/itinerary/reminders';
import { type Instant, SECOND } from '@/data/time/instant';
import { findTrip } from '@/data/trips/trip';

import type { AppState, Phone } from './store';
import { selectMuted } from './sync/followMuted';
import { selectRecords } from './tripView';
import { until } from './until';

/** iOS keeps only 64. The rest are set as these pass, whenever the app is opened. */
export const MOST_REMINDERS = 60;

const getCachedReminders = byTablesRead(remindersFor);

function comingReminders(state: AppState, now: Instant): Reminder[] {
  if (selectMuted(state)?.includes('reminders')) return [];
  const all = Object.entries(state.trips).flatMap(([tripId, { access }]) => {
    const records = selectRecords(state, tripId);
    const trip = records && findTrip(records);
    return trip && trip.status !== 'archived'
      ? getCachedReminders(records, access.keys, tripId)
      : [];
  });
  return sortBy(
    all.filter(({ at }) => at > now),
    ['at'],
  ).slice(0, MOST_REMINDERS);
}

/** Keeps the phone's own reminders true to the itineraries that it holds. */
export async function keepReminders(
  { store, setReminders, now }: Phone,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    await delay(SECOND, { signal }).catch(noop);
    if (signal.aborted) return;
    const last = store.getState();
    await setReminders(comingReminders(last, now())).catch(noop);
    // A nudge also follows the app's return to the front, perhaps with permission newly given.
    await until(
      store,
      ({ trips, outbox, sync }) =>
        trips !== last.trips || outbox !== last.outbox || sync.nudges !== last.sync.nudges,
      { signal },
    );
  }
}
