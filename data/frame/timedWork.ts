import { unreadToNote } from '../desk/unread';
import { surprisesToReveal } from '../experiences/commands';
import { getPurgeOrders } from '../itinerary/purge';
import type { Instant } from '../time/instant';
import { nextStatusChange } from '../trips/status';
import { announcementsToRelease } from '../updates/announcementCommands';
import { resultsToStore } from '../updates/resultCommand';
import type { Order } from './commands';
import type { TripRecords } from './records';

export type TimedOrder = Order & { dueAt: Instant };

const statusChanges = (records: TripRecords): TimedOrder[] =>
  Object.values(records.trip).flatMap((trip) => {
    const dueAt = nextStatusChange(trip);
    return dueAt === undefined ? [] : [{ name: 'trip.advance', input: {}, dueAt }];
  });

const erasures = (records: TripRecords): TimedOrder[] =>
  Object.values(records.trip).flatMap(({ deletedAt }) =>
    deletedAt ? [{ name: 'trip.erase', input: {}, dueAt: deletedAt }] : [],
  );

/** The commands that the server owes a trip. Each goes from the list once it has run. */
export const timedWork = (records: TripRecords): TimedOrder[] =>
  [
    statusChanges,
    resultsToStore,
    announcementsToRelease,
    surprisesToReveal,
    unreadToNote,
    getPurgeOrders,
    erasures,
  ].flatMap((job) => job(records));

export function nextDueAt(records: TripRecords): Instant | null {
  const times = timedWork(records).map(({ dueAt }) => dueAt);
  return times.length === 0 ? null : Math.min(...times);
}
