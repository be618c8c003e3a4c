import type { TripRecords } from '../frame/records';
import type { Instant } from '../time/instant';
import type { ClosedRoll, LastCounted, Marks, RollLine } from './records';
import { latestOn } from './roll';

function latestTimes(known: LastCounted['lines'], lines: RollLine[]): Map<string, Instant> {
  const times = new Map(known.map(({ memberId, at }) => [memberId, at]));
  for (const line of lines) {
    const sighting = latestOn(line);
    if (sighting?.presence !== 'here') continue;
    times.set(line.memberId, Math.max(sighting.at, times.get(line.memberId) ?? 0));
  }
  return times;
}

export function lastCountedIn(rolls: ClosedRoll[]): LastCounted {
  const times = latestTimes(
    [],
    rolls.flatMap(({ lines }) => lines),
  );
  return {
    kind: 'lastCounted',
    id: 'lastCounted',
    lines: [...times].map(([memberId, at]) => ({ memberId, at })),
  };
}

/** When each person was last here, by the closed counts and the marks in some open ones. */
export const lastCountedAt = (
  { lastCounted }: Pick<TripRecords, 'lastCounted'>,
  marks: Marks[],
): Map<string, Instant> =>
  latestTimes(
    lastCounted.lastCounted?.lines ?? [],
    marks.map(({ memberId, sightings }) => ({ memberId, answer: null, marks: sightings })),
  );
