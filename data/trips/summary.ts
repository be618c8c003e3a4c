import { groupBy, sortBy } from 'es-toolkit';

import { organisationOf } from '../clients/booking';
import { needsYou } from '../desk/needsYou';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { findNextItem, ownItems } from '../itinerary/schedule';
import type { Access } from '../people/access';
import { isAdmin, roleNames } from '../people/members';
import type { Instant } from '../time/instant';
import { formatDayRange } from '../time/words';
import { dayAt } from '../time/zoned';
import type { Seen } from '../updates/records';
import { isUnread } from '../updates/seen';
import { timelineOf } from '../updates/timeline';
import type { Trip, TripStatus } from './records';
import { describeProgress, statusAt } from './status';
import { tripOf } from './trip';

/** What a trip's card says. */
export type TripSummary = {
  tripId: string;
  trip: Trip;
  organisation: string;
  status: TripStatus;
  progress: string;
  dates: string;
  role: string;
  unread: number;
  /** The rows of an admin's "Needs you". */
  concerns: number;
  next: Item | undefined;
};

type Holding = { tripId: string; records: TripRecords; access: Access; seen: Seen };

export function summarizeTrip(
  { tripId, records, access, seen }: Holding,
  now: Instant,
): TripSummary {
  const trip = tripOf(records);
  return {
    tripId,
    trip,
    organisation: organisationOf(records),
    status: statusAt(trip, now),
    progress: describeProgress(trip, now),
    dates: formatDayRange(trip.startDate, trip.endDate, dayAt(now, trip.timeZone)),
    role: roleNames[access.role],
    unread: timelineOf(records).filter((update) => isUnread(update, access.memberId, seen)).length,
    concerns: isAdmin(access.role) ? needsYou(records, access.memberId, now).awake.length : 0,
    next: findNextItem(ownItems(records, access.keys), now),
  };
}

const periods = { active: 'now', planning: 'coming', completed: 'past', archived: 'past' } as const;

export type TripsByPeriod = Record<(typeof periods)[TripStatus], TripSummary[]>;

/** Each period has the trip nearest to today first. */
export function byPeriod(summaries: TripSummary[]): TripsByPeriod {
  const inOrder = sortBy(summaries, [({ trip }) => trip.startDate, 'tripId']);
  const { now = [], coming = [], past = [] } = groupBy(inOrder, ({ status }) => periods[status]);
  return { now, coming, past: past.reverse() };
}
