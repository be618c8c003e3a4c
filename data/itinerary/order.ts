import { sortBy } from 'es-toolkit';

import type { Table } from '../frame/records';
import { addDays, type Day } from '../time/day';
import { MINUTE } from '../time/instant';
import { startOfDay } from '../time/zoned';
import type { Item } from './records';

export const inOrder = (items: Item[]): Item[] => sortBy(items, ['sortIndex', 'id']);

export function itemsStartingOn(day: Day, items: Table<Item>, zone: string): Item[] {
  const [from, until] = [startOfDay(day, zone), startOfDay(addDays(day, 1), zone)];
  return inOrder(Object.values(items).filter(({ startAt }) => startAt >= from && startAt < until));
}

/** Where something at this time goes in a day: after the last thing that starts no later. */
export const placeByTime = (day: { startAt: number }[], startAt: number): number =>
  day.findLastIndex((other) => other.startAt <= startAt) + 1;

/** Gives a day's items rising numbers, with room between them. */
export function numbered<I extends Item>(items: I[]): I[] {
  let last = -Infinity;
  return items.map((item) => {
    last = Math.max(item.startAt, last + MINUTE);
    return { ...item, sortIndex: last };
  });
}

/** Puts an item at a place among the rest of its day. They change only if there is no room. */
export function placeAt(
  place: number,
  item: Item,
  others: Item[],
): { sortIndex: number; displaced: Item[] } {
  const above = others[place - 1]?.sortIndex ?? -Infinity;
  const below = others[place]?.sortIndex ?? Infinity;
  const sortIndex = [
    item.startAt,
    Math.floor((above + below) / 2),
    above + MINUTE,
    below - MINUTE,
  ].find((candidate) => above < candidate && candidate < below);
  if (sortIndex !== undefined) return { sortIndex, displaced: [] };

  const displaced = numbered(others);
  return { sortIndex: placeAt(place, item, displaced).sortIndex, displaced };
}

const hasTime = ({ timing }: Item): boolean => timing !== 'unknown';

/** An item with no time yet stays where it was put, as a lunch to be confirmed does before dinner. */
export function inTimeOrder(items: Item[]): Item[] {
  const timed = sortBy(items.filter(hasTime), ['startAt']);
  return items.map((item) => (hasTime(item) && timed.shift()) || item);
}

export const isInTimeOrder = (items: Item[]): boolean =>
  inTimeOrder(items).every((item, index) => item === items[index]);
