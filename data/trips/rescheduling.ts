import { compact, uniq } from 'es-toolkit';

import type { Table } from '../frame/records';
import { type ItemFate, movedAlong, type PlanMove } from '../itinerary/planMoves';
import type { Item } from '../itinerary/records';
import { daysBetween } from '../time/day';
import { formatDay } from '../time/words';
import type { TripFields } from './records';
import { zoneName } from './zones';

export const fateMatters = (before: TripFields, after: TripFields): boolean =>
  before.startDate !== after.startDate || before.timeZone !== after.timeZone;

export const isRescheduled = (before: TripFields, after: TripFields): boolean =>
  fateMatters(before, after) || before.endDate !== after.endDate;

export const moveBetween = (before: TripFields, after: TripFields, fate: ItemFate): PlanMove => ({
  days: fate === 'move' ? daysBetween(before.startDate, after.startDate) : 0,
  fromZone: before.timeZone,
  toZone: after.timeZone,
  fate,
});

/** Every item as it stands once the trip has changed. None is dropped, wherever it then falls. */
export function rescheduled(
  items: Table<Item>,
  before: TripFields,
  after: TripFields,
  fate: ItemFate,
): Item[] {
  const move = moveBetween(before, after, fate);
  return Object.values(items).map((item) => movedAlong(item, move));
}

/** The announcement of new dates or a new zone, with old and new written out. */
export function rescheduleMessage(
  before: TripFields,
  after: TripFields,
  haveItemsMoved: boolean,
): string {
  const line = (label: string, describe: (trip: TripFields) => string): string | false =>
    describe(before) !== describe(after) &&
    `${label}: now ${describe(after)}, was ${describe(before)}.`;
  const isSameYear = before.startDate.slice(0, 4) === after.startDate.slice(0, 4);
  const dates = ({ startDate, endDate }: TripFields): string =>
    uniq([startDate, endDate])
      .map((day) => formatDay(day, isSameYear ? 'weekday' : 'weekdayAndYear'))
      .join(' to ');

  return compact([
    `${after.name} has changed.`,
    line('Dates', dates),
    line('Time zone', ({ timeZone }) => zoneName(timeZone)),
    haveItemsMoved && 'The itinerary has moved with it.',
  ]).join('\n');
}
