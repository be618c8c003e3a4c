import { groupBy, sortBy, uniq } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import type { Day } from '../time/day';
import { dayAt } from '../time/zoned';
import { endOf, factsOf, type LegEnd } from './facts';
import { connectionsOf, legsInOrder, type LegTable } from './journeys';
import type { Leg, Side } from './records';

export type Passenger = { memberId: string; leg: Leg };

/** One aircraft landing or leaving, whichever numbers its people booked it under. */
export type Movement = {
  id: string;
  legs: [Leg, ...Leg[]];
  end: LegEnd;
  day: Day;
  passengers: Passenger[];
};

/** Those who reach or leave the group at this end, and are not just changing planes. */
export function onTheGround(legs: LegTable, leg: Leg, side: Side): string[] {
  if (leg.direction === (side === 'arrival' ? 'home' : 'in')) return [];
  const onward = side === 'arrival' ? 'after' : 'before';
  return leg.travellerIds.filter((id) => connectionsOf(legs, leg, id)[onward].length === 0);
}

const aircraftOf = (leg: Leg): string =>
  [leg.report?.sector.operatedBy ?? leg.number, leg.date, factsOf(leg).origin?.code ?? leg.id].join(
    ' ',
  );

function movementsAt(table: LegTable, side: Side): Movement[] {
  const everyone = legsInOrder(table).flatMap((leg) =>
    onTheGround(table, leg, side).map((memberId) => ({ memberId, leg })),
  );
  const movements = Object.entries(groupBy(everyone, ({ leg }) => aircraftOf(leg))).map(
    ([id, passengers]) => {
      const booked = uniq(passengers.map(({ leg }) => leg));
      const legs = sortBy(booked, [
        (leg) => Boolean(leg.report?.sector.operatedBy),
      ]) as Movement['legs'];
      const end = endOf(legs[0], side);
      const day = end.at && end.airport ? dayAt(end.at, end.airport.zone) : legs[0].date;
      return { id, legs, end, day, passengers };
    },
  );
  return sortBy(movements, [
    'day',
    ({ end }) => !end.airport,
    ({ end }) => end.airport?.code,
    ({ end }) => end.at ?? Infinity,
  ]);
}

const boardViews = {
  arrival: byTables(['leg'], (table) => movementsAt(table, 'arrival')),
  departure: byTables(['leg'], (table) => movementsAt(table, 'departure')),
};

/** By day and airport, then in time order. */
export const boardOf = (table: LegTable, side: Side): Movement[] => boardViews[side](table);

export const isMet = ({ met }: TripRecords, { leg, memberId }: Passenger, side: Side): boolean =>
  met[leg.id]?.[side].includes(memberId) ?? false;
