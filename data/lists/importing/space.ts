import type { TripRecords } from '../../frame/records';
import { groupListOf } from '../../groups/groups';
import type { Group } from '../../groups/records';
import { packageLists } from '../../packages/packages';
import type { Package } from '../../packages/records';
import { sleepersIn } from '../../rooms/beds';
import type { Room, RoomType } from '../../rooms/records';
import { MAX_BEDS } from '../../rooms/schema';
import { roomName } from '../../rooms/words';
import { typeThatSleeps } from './making';

/** Something that takes only so many people. */
export type Berth = Room | Group | Package;

export type Mover = { joins: Berth[]; leaves: Berth[] };

export const sizeOf = (berth: Berth): number =>
  berth.kind === 'package' ? berth.bought : (berth.capacity ?? Infinity);

export const largestSizeOf = ({ kind }: Berth): number => (kind === 'room' ? MAX_BEDS : Infinity);

export const berthName = (berth: Berth): string =>
  berth.kind === 'room' ? roomName(berth) : berth.name;

/** A single that takes a second bed is a twin, but a double with a cot is still a double. */
export const typeOnGrowing = ({ type, capacity }: Room, size: number): RoomType =>
  type === typeThatSleeps(capacity) ? typeThatSleeps(size) : type;

function peopleNowIn(records: TripRecords, { kind, id }: Berth): number {
  if (kind === 'room') return sleepersIn(records, id).length;
  const list =
    kind === 'group'
      ? groupListOf(records, id)
      : packageLists(records).find((each) => each.id === id);
  return list?.people.length ?? 0;
}

/**
 * Counts after all the moves, so full rooms can swap. Where there are too many the last rows are
 * turned away, and they then keep their old places, which may turn others away.
 */
export function fitIn<Row extends Mover>(
  records: TripRecords,
  rows: Row[],
  limitOf: (berth: Berth) => number,
): { turnedAway: Map<Row, Berth>; overfull: { berth: Berth; size: number }[] } {
  const tallies = new Map<Berth, { size: number; joiners: Row[] }>();
  const turnedAway = new Map<Row, Berth>();

  function shift(berth: Berth, by: number): { size: number; joiners: Row[] } {
    const tally = tallies.get(berth) ?? { size: peopleNowIn(records, berth), joiners: [] };
    tally.size += by;
    tallies.set(berth, tally);
    return tally;
  }

  for (const row of rows) {
    for (const berth of row.joins) shift(berth, 1).joiners.push(row);
    for (const berth of row.leaves) shift(berth, -1);
  }
  const toCheck = [...tallies.keys()];
  for (let berth = toCheck.pop(); berth; berth = toCheck.pop()) {
    const { size, joiners } = shift(berth, 0);
    const row = size > limitOf(berth) && joiners.pop();
    if (!row) continue;
    toCheck.push(berth);
    if (turnedAway.has(row)) continue;
    turnedAway.set(row, berth);
    for (const joined of row.joins) shift(joined, -1);
    for (const kept of row.leaves) shift(kept, 1);
    toCheck.push(...row.leaves);
  }
  const sizes = [...tallies].map(([berth, { size }]) => ({ berth, size }));
  return { turnedAway, overfull: sizes.filter(({ berth, size }) => size > sizeOf(berth)) };
}
