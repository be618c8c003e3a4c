import type { Table } from '../frame/records';
import { shifted } from '../itinerary/moving';
import type { Item } from '../itinerary/records';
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

  return Object.values(items).map((item) =>
    // An item with no time has no moment to keep, only its day.
    fate === 'move' || item.timing === 'unknown'
      ? { ...item, ...shifted(item, shift), sortIndex: item.sortIndex + days * DAY, change: null }
      : item,
  );
}
