import { keyBy } from 'es-toolkit';

import type { Key } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { type Entry, plannedDays } from '../itinerary/days';
import { findNextItem, ownItems } from '../itinerary/schedule';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';
import type { Trip } from '../trips/records';
import type { Venue } from './place';

/** A row of someone's itinerary that happens somewhere. */
export type Visit = { entry: Entry; venue: Venue };

export type DayOfVisits = { day: Day; visits: Visit[] };

/** A person's own venues, on the days that have any. */
export function ownVisits(records: TripRecords, keys: Key[], trip: Trip): DayOfVisits[] {
  const own = ownItems(records, keys).filter(
    ({ state, venueName, place }) => state !== 'cancelled' && (venueName !== '' || place !== null),
  );
  return plannedDays(
    keyBy(own, ({ id }) => id),
    trip,
  )
    .filter(({ entries }) => entries.length > 0)
    .map(({ day, entries }) => ({
      day,
      visits: entries.map((entry) => ({
        entry,
        venue: { name: entry.item.venueName, place: entry.item.place },
      })),
    }));
}

export function nextVisit(days: DayOfVisits[], now: Instant): Visit | undefined {
  const visits = days.flatMap((day) => day.visits);
  const items = visits.map(({ entry }) => entry.item);
  const next = findNextItem(items, now);
  return visits.find(({ entry }) => entry.item === next);
}
