import { compact, intersection, keyBy, minBy, partition, sortBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { setsWhoStayTogether } from '../groups/together';
import type { Item } from '../itinerary/records';
import { packageOf } from '../packages/packages';
import { checkMayHoldPass } from './assigning';
import { freeSeatsIn, passesTo } from './passes';
import type { Allotment, SeatRef } from './records';
import { MAX_SEATS, type SeatMove } from './schema';
import { tiersOf } from './tiers';

/** Free seats side by side. A proposal takes seats out of them as it goes. */
type Run = SeatRef[];

const areNeighbours = ({ allotment }: TripRecords, one?: SeatRef, other?: SeatRef): boolean =>
  one !== undefined &&
  one.allotmentId === other?.allotmentId &&
  (allotment[one.allotmentId]?.admission !== 'seats' || Math.abs(one.number - other.number) === 1);

function freeRuns(records: TripRecords, allotments: Allotment[]): Run[] {
  const runs: Run[] = [];
  for (const seat of allotments.flatMap((held) => freeSeatsIn(records, held))) {
    const run = runs.at(-1);
    if (run && areNeighbours(records, run.at(-1), seat)) run.push(seat);
    else runs.push([seat]);
  }
  return runs;
}

/** Next to a mate if it can be, and else where it leaves an even gap, since most people come in pairs. */
function takeTogether(
  records: TripRecords,
  runs: Run[],
  count: number,
  mates: SeatRef[],
): SeatRef[] {
  const roomy = runs.filter((run) => run.length >= count);
  for (const run of roomy) {
    if (mates.some((mate) => areNeighbours(records, mate, run[0]))) return run.splice(0, count);
    if (mates.some((mate) => areNeighbours(records, mate, run.at(-1)))) return run.splice(-count);
  }
  const best = minBy(roomy, ({ length }) => ((length - count) % 2) * MAX_SEATS + length);
  return (count === 1 ? roomy[0] : best)?.splice(0, count) ?? [];
}

/** When there are too few seats, they go to the earlier packages, and to whole sets. */
function thoseWhoFit(records: TripRecords, memberIds: string[], seats: number): string[] {
  const inSets = setsWhoStayTogether(records, memberIds, { within: 'seats', most: seats }).flat();
  const ranked = inSets.map((id) => ({ id, rank: packageOf(records, id)?.rank ?? Infinity }));
  return sortBy(ranked, ['rank'])
    .slice(0, seats)
    .map(({ id }) => id);
}

/** Seats people who have no pass: each package in its own seats, then the rest in those open to all. */
export function proposeSeats(records: TripRecords, item: Item, memberIds: string[]): SeatMove[] {
  const seatOf = new Map<string, SeatRef>(
    passesTo(records, item.id).map((pass) => [pass.memberId, pass]),
  );
  const unseated = (ids: string[]): string[] => ids.filter((id) => !seatOf.has(id));
  const wanting = unseated(memberIds).filter((id) => !checkMayHoldPass(records, item, id));
  const sit = (ids: string[], seats: SeatRef[]): void =>
    ids.forEach((id, index) => seats[index] && seatOf.set(id, seats[index]));

  for (const { packageId, allotments, held, given } of tiersOf(records, item.id)) {
    const runs = freeRuns(records, allotments);
    const entitled = unseated(wanting).filter(
      (id) => packageId === null || records.holding[id]?.packageId === packageId,
    );
    const sets = setsWhoStayTogether(
      records,
      [...thoseWhoFit(records, entitled, held - given), ...seatOf.keys()],
      { within: 'seats', most: MAX_SEATS },
    );
    const [joining, fresh] = partition(sets, (set) => set.some((id) => seatOf.has(id)));
    const isBeside = (set: string[]): boolean =>
      set.some((id) => allotments.some((each) => each.id === seatOf.get(id)?.allotmentId));
    const [near, far] = partition(
      joining.filter((set) => unseated(set).length > 0),
      isBeside,
    );
    for (const set of [
      ...near,
      ...sortBy([...fresh, ...far], [(each) => -unseated(each).length]),
    ]) {
      const ids = unseated(set);
      sit(ids, takeTogether(records, runs, ids.length, compact(set.map((id) => seatOf.get(id)))));
    }
    // A seat apart is better than none.
    sit(unseated(sets.flat()), sortBy(runs, [({ length }) => -length]).flat());
  }
  return wanting.flatMap((memberId) => {
    const seat = seatOf.get(memberId);
    return seat ? { memberId, seat } : [];
  });
}

/** Those of these people who have a pass, but not beside anyone they came with who has one. */
export function seatedApart(records: TripRecords, itemId: string, memberIds: string[]): string[] {
  const passes = keyBy(passesTo(records, itemId), ({ memberId }) => memberId);
  const alone = setsWhoStayTogether(records, Object.keys(passes), {
    within: 'seats',
    most: MAX_SEATS,
  })
    .filter((set) => set.length > 1)
    .flatMap((set) =>
      set.filter(
        (id) =>
          !set.some((other) => other !== id && areNeighbours(records, passes[id], passes[other])),
      ),
    );
  return intersection(alone, memberIds);
}
