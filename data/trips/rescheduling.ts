import type { Table } from '../frame/records';
import { shifted } from '../itinerary/moving';
import type { Arrangement, Item } from '../itinerary/records';
import { daysBetween } from '../time/day';
import { DAY } from '../time/instant';
import type { TripFields } from './records';

/** Items either keep their day of the trip and their clock time, or keep their very moment. */
export const itemFates = ['move', 'keep'] as const;

export type ItemFate = (typeof itemFates)[number];

export const fateMatters = (before: TripFields, after: TripFields): boolean =>
  before.startDate !== after.startDate || before.timeZone !== after.timeZone;

export const isRescheduled = (before: TripFields, after: TripFields): boolean =>
  fateMatters(before, after) || before.endDate !== after.endDate;

/** Every item as it stands once the trip has changed. None is dropped, wherever it then falls. */
export function rescheduled(
  items: Table<Item>,
  before: TripFields,
  after: TripFields,
  fate: ItemFate,
): Item[] {
  const days = fate === 'move' ? daysBetween(before.startDate, after.startDate) : 0;
  const shift = { days, fromZone: before.timeZone, toZone: after.timeZone };
  if (days === 0 && before.timeZone === after.timeZone) return Object.values(items);

  // An item with no time has no moment to keep, only its day.
  const follow = <A extends Arrangement>(old: A): A =>
    fate === 'move' || old.timing === 'unknown' ? { ...old, ...shifted(old, shift) } : old;

  return Object.values(items).map((item) => ({
    ...follow(item),
    sortIndex: item.sortIndex + days * DAY,
    // Its own news, such as a cancellation, is still to be told.
    change: item.change && { ...item.change, was: follow(item.change.was) },
  }));
}
