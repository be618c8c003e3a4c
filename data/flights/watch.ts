import { z } from 'zod';

import { operationIdSchema, recordIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { DAY, HOUR, type Instant, MINUTE } from '../time/instant';
import { startOfDay } from '../time/zoned';
import { findTrip } from '../trips/trip';
import { endOf, hasLanded } from './facts';
import type { Leg } from './records';
import { MAX_LEGS } from './schema';

export const FRESH_ON_OPENING = 10 * MINUTE;
export const FRESH_IN_BACKGROUND = 30 * MINUTE;

const WATCH_BEFORE = 6 * HOUR;
/** How long after it was due a flight that never reports landing is still asked about. */
const WATCH_AFTER = 6 * HOUR;
const LONG_HAUL = 18 * HOUR;

export const refreshCallSchema = z.object({
  tripId: operationIdSchema,
  legIds: z.array(recordIdSchema).max(MAX_LEGS),
});

export type RefreshCall = z.infer<typeof refreshCallSchema>;

/** When the source was last asked, by leg. */
export type CheckTimes = Record<string, Instant>;

/** Changes when an earlier check no longer speaks for the leg: it was added anew, or corrected. */
export const checkName = ({ id, addedAt, number, date, edits, typed }: Leg): string =>
  [id, addedAt, number, date, edits.number?.at, edits.date?.at, typed.origin?.code].join(' ');

type LegWatch = { leg: Leg; from: Instant; until: Instant };

function watchOn(leg: Leg, tripZone: string): LegWatch {
  const [departure, arrival] = [endOf(leg, 'departure'), endOf(leg, 'arrival')];
  if (departure.at === null) {
    const from = startOfDay(leg.date, departure.airport?.zone ?? tripZone);
    return { leg, from, until: (arrival.at ?? from + DAY + LONG_HAUL) + WATCH_AFTER };
  }
  return {
    leg,
    from: Math.min(departure.at, departure.scheduledAt ?? Infinity) - WATCH_BEFORE,
    until: (arrival.at ?? departure.at + LONG_HAUL) + WATCH_AFTER,
  };
}

/** The legs still worth asking about, each with when the background checks on it start. */
export function openWatches(records: TripRecords, now: Instant): LegWatch[] {
  const trip = findTrip(records);
  if (!trip || trip.status === 'archived') return [];
  return Object.values(records.leg)
    .filter((leg) => !hasLanded(leg))
    .map((leg) => watchOn(leg, trip.timeZone))
    .filter(({ until }) => now < until);
}

/** When a trip's flights next need the tick. A leg with no time here counts as never checked. */
export function nextCheckAt(
  records: TripRecords,
  now: Instant,
  checked: CheckTimes = {},
): Instant | null {
  const times = openWatches(records, now).map(({ leg, from }) =>
    Math.max(from, (checked[leg.id] ?? 0) + FRESH_IN_BACKGROUND),
  );
  return times.length === 0 ? null : Math.min(...times);
}
