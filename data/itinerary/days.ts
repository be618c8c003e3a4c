import { groupBy, sortBy } from 'es-toolkit';

import { memoizeByIdentity } from '../frame/memoizeByIdentity';
import type { Table } from '../frame/records';
import { addDays, type Day, daysBetween, eachDay } from '../time/day';
import type { Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import type { TripFields } from '../trips/records';
import { inOrder, placeByTime } from './order';
import type { Item } from './records';

/** A row of the itinerary. A hotel has one for each day of the stay, and any other item just one. */
export type Entry = {
  item: Item;
  day: Day;
  part: 'start' | 'night' | 'checkOut';
  /** When this row happens. A night has no time, and comes last. */
  startAt: Instant;
  /** Which of the item's nights follows this day, and how many midnights it passes. */
  night: number;
  nights: number;
};

export type PlannedDay = { day: Day; entries: Entry[] };

export function entriesOf(item: Item, zone: string): Entry[] {
  const { startAt, endAt } = item;
  const day = dayAt(startAt, zone);
  // To end at midnight is not to run past it, though a check-out then is on the new day.
  const lastMoment = endAt === null ? startAt : endAt - (item.type === 'hotel' ? 0 : 1);
  const nights = daysBetween(day, dayAt(lastMoment, zone));
  const entries: Entry[] = [{ item, day, part: 'start', startAt, night: 1, nights }];
  if (item.type !== 'hotel' || endAt === null) return entries;

  for (let night = 2; night <= nights; night++) {
    entries.push({
      item,
      day: addDays(day, night - 1),
      part: 'night',
      startAt: Infinity,
      night,
      nights,
    });
  }
  entries.push({
    item,
    day: addDays(day, nights),
    part: 'checkOut',
    startAt: endAt,
    night: nights + 1,
    nights,
  });
  return entries;
}

// Each item costs two `Intl` conversions, which are slow on phones.
const getCachedEntries = memoizeByIdentity(entriesOf);

/** Items stand in the admins' order, and the rest of a stay fits in among them by its time. */
function arrange(entries: Entry[]): Entry[] {
  const arranged = entries.filter(({ part }) => part === 'start');
  for (const entry of sortBy(
    entries.filter(({ part }) => part !== 'start'),
    ['startAt'],
  )) {
    // People check out before the coach that leaves in the same minute.
    arranged.splice(placeByTime(arranged, entry.startAt - 1), 0, entry);
  }
  return arranged;
}

/** Every day of the trip, and any other day on which an item falls, so that none is hidden. */
export function plannedDays(items: Table<Item>, trip: TripFields): PlannedDay[] {
  const entries = inOrder(Object.values(items)).flatMap((item) =>
    getCachedEntries(item, trip.timeZone),
  );
  const byDay = groupBy(entries, ({ day }) => day);
  const days = new Set([
    ...eachDay(trip.startDate, trip.endDate),
    ...entries.map(({ day }) => day),
  ]);
  return [...days].sort().map((day) => ({ day, entries: arrange(byDay[day] ?? []) }));
}

export const startingItems = (entries: Entry[]): Item[] =>
  entries.filter(({ part }) => part === 'start').map(({ item }) => item);
