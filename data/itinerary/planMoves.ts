import { z } from 'zod';

import type { Edit } from '../frame/edit';
import { addDays, type Day } from '../time/day';
import { DAY } from '../time/instant';
import { isTimeZone } from '../time/zoned';
import type { Trip } from '../trips/records';
import { type Shift, shifted, type Timed } from './moving';
import { type Item, type ItemFields, timeNames } from './records';

/** Items either keep their day of the trip and their clock time, or keep their very moment. */
export const itemFates = ['move', 'keep'] as const;

export type ItemFate = (typeof itemFates)[number];

/** What new dates or a new zone do to the whole plan. `fate` is what the zone does to it. */
export type PlanMove = Shift & { fate: ItemFate };

/** Where the plan stood on the sender's phone, which may not have heard that it has moved. */
export const planSeenSchema = z
  .object({ daysMoved: z.int().min(-40_000).max(40_000), timeZone: z.string().refine(isTimeZone) })
  .optional();

type PlanSeen = z.infer<typeof planSeenSchema>;

export const planSeenIn = ({ daysMoved, timeZone }: Trip): PlanSeen => ({ daysMoved, timeZone });

export const moveSince = (trip: Trip, seen: PlanSeen = trip): PlanMove => ({
  days: trip.daysMoved - seen.daysMoved,
  fromZone: seen.timeZone,
  toZone: trip.timeZone,
  fate: trip.zoneFate,
});

export const dayMovedAlong = (day: Day, trip: Trip, seen: PlanSeen): Day =>
  addDays(day, moveSince(trip, seen).days);

export function timesMovedAlong<Old extends Timed>(old: Old, move: PlanMove): Old {
  // An item with no time has no moment to keep, only its day.
  const toZone = move.fate === 'move' || old.timing === 'unknown' ? move.toZone : move.fromZone;
  if (move.days === 0 && toZone === move.fromZone) return old;
  return { ...old, ...shifted(old, { ...move, toZone }) };
}

export const movedAlong = <Old extends Item>(item: Old, move: PlanMove): Old => ({
  ...timesMovedAlong(item, move),
  sortIndex: item.sortIndex + move.days * DAY,
  // Its own news, such as a cancellation, is still to be told.
  change: item.change && { ...item.change, was: timesMovedAlong(item.change.was, move) },
});

export function editMovedAlong(
  { from, to }: Edit<ItemFields>,
  item: Item,
  move: PlanMove,
): Edit<ItemFields> {
  function follow(side: Partial<ItemFields>): Partial<ItemFields> {
    const alone = { endAt: null, meetAt: null, timing: side.timing ?? item.timing };
    const moved = { ...side };
    for (const name of timeNames) {
      const startAt = side[name];
      if (startAt) moved[name] = timesMovedAlong({ ...alone, startAt }, move).startAt;
    }
    return moved;
  }
  return { from: follow(from), to: follow(to) };
}
