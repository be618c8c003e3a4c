import { chunk, orderBy, sortBy, uniq } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { checkDay } from '../itinerary/times';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { boardOf, type Passenger } from './boards';
import { isBroken } from './facts';
import type { Airport, Side, TransferRules } from './records';
import { idealStart, waitFor, withNoTransfer } from './transfers';

/** One vehicle's trip. `firstAt` is when it would set off for its first flight alone. */
export type TransferRun = {
  airport: Airport;
  firstAt: Instant;
  startAt: Instant;
  passengers: Passenger[];
};

type TransferPlan = {
  runs: TransferRun[];
  /** Their flight is broken, has no airport or time yet, or lies outside the trip's dates. */
  leftOut: Passenger[];
};

/** Proposes transfers for whoever has none. A flight is split only if one vehicle cannot take it. */
export function planTransfers(
  records: TripRecords,
  side: Side,
  rules: TransferRules,
  onlyFor?: string[],
): TransferPlan {
  const runs: TransferRun[] = [];
  const leftOut: Passenger[] = [];
  const movements = orderBy(
    boardOf(records, side),
    [({ end }) => idealStart(end, side, rules) ?? 0],
    [side === 'arrival' ? 'asc' : 'desc'],
  );

  for (const movement of movements) {
    const { airport } = movement.end;
    const waiting = withNoTransfer(movement, side, records).filter(
      ({ memberId }) => onlyFor?.includes(memberId) ?? true,
    );
    const startAt = idealStart(movement.end, side, rules);
    if (
      !airport ||
      !startAt ||
      movement.legs.some(isBroken) ||
      checkDay(tripOf(records), 'startAt', startAt)
    ) {
      leftOut.push(...waiting);
      continue;
    }
    for (const passengers of chunk(waiting, rules.seats)) {
      const shared = runs.find(
        (run) =>
          run.airport.code === airport.code &&
          run.passengers.length + passengers.length <= rules.seats &&
          waitFor(startAt, run.firstAt, side) <= rules.longestWait,
      );
      if (shared)
        Object.assign(shared, { startAt, passengers: [...shared.passengers, ...passengers] });
      else runs.push({ airport, firstAt: startAt, startAt, passengers });
    }
  }
  return { runs: sortBy(runs, ['startAt']), leftOut };
}

/** A run as `transfer.plan` takes it. */
export const acceptedRun = ({
  startAt,
  passengers,
}: TransferRun): { startAt: Instant; memberIds: string[]; legIds: string[] } => ({
  startAt,
  memberIds: passengers.map(({ memberId }) => memberId),
  legIds: uniq(passengers.map(({ leg }) => leg.id)),
});
