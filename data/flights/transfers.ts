import { clamp, intersection } from 'es-toolkit';

import { keysGoingTo } from '../experiences/claims';
import { opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { keysOf } from '../people/access';
import { HOUR, type Instant, MINUTE } from '../time/instant';
import { clockAt } from '../time/zoned';
import { airportRunsFor, LATEST_PICK_UP } from './airportRuns';
import { type Movement, onTheGround, type Passenger } from './boards';
import type { LegEnd } from './facts';
import { type Leg, type Side, sides, type TransferRules, type TransferTie } from './records';

/** A transfer for a leg, with those of the leg's people who are on it. */
export type Ride = TransferTie & {
  item: Item;
  memberIds: string[];
  /** It was arranged in the itinerary, and is only taken to be for this leg. */
  isByHand: boolean;
};

export const usualRules: Record<Side, TransferRules> = {
  arrival: { seats: 16, longestWait: 45 * MINUTE, margin: 45 * MINUTE },
  departure: { seats: 16, longestWait: 45 * MINUTE, margin: 3 * HOUR },
};

/** A transfer arranged by hand keeps the time that it allows, down to this. */
const leastMargin: Record<Side, number> = { arrival: 0, departure: 2 * HOUR };

export function thoseOn(item: Item, memberIds: string[], records: TripRecords): string[] {
  const going = keysGoingTo(item, records);
  return memberIds.filter(
    (id) => records.member[id] && opens(keysOf(records.member[id], records), going),
  );
}

const ridesByHand = (leg: Leg, records: TripRecords, among: string[]): Ride[] =>
  sides.flatMap((side) => {
    const { seats, margin } = usualRules[side];
    return airportRunsFor(leg, side, records)
      .filter(({ item }) => !leg.transfers.some(({ itemId }) => itemId === item.id))
      .map(({ item, gap }) => ({
        itemId: item.id,
        side,
        rules: {
          seats,
          longestWait: LATEST_PICK_UP,
          margin: clamp(gap, leastMargin[side], margin),
        },
        item,
        memberIds: intersection(among, onTheGround(records, leg, side)),
        isByHand: true,
      }));
  });

export function ridesOf(leg: Leg, records: TripRecords, among = leg.travellerIds): Ride[] {
  const tied = leg.transfers.flatMap((tie) => {
    const item = records.item[tie.itemId];
    return item && item.state !== 'cancelled'
      ? { ...tie, item, memberIds: among, isByHand: false }
      : [];
  });
  return [...tied, ...ridesByHand(leg, records, among)]
    .map((ride) => ({ ...ride, memberIds: thoseOn(ride.item, ride.memberIds, records) }))
    .filter(({ memberIds }) => memberIds.length > 0);
}

export function withNoTransfer(
  { legs, passengers }: Movement,
  side: Side,
  records: TripRecords,
): Passenger[] {
  const rides = legs.flatMap((leg) => ridesOf(leg, records)).filter((ride) => ride.side === side);
  const seated = new Set(rides.flatMap(({ memberIds }) => memberIds));
  return passengers.filter(({ memberId }) => !seated.has(memberId));
}

const TIDY = 5 * MINUTE;

/** When a transfer for this flight alone would set off. Check-in closes by the timetable, delay or not. */
export function idealStart(
  { at, scheduledAt }: LegEnd,
  side: Side,
  { margin }: TransferRules,
): Instant | null {
  if (at === null) return null;
  return side === 'arrival'
    ? Math.ceil((at + margin) / TIDY) * TIDY
    : Math.floor((Math.min(at, scheduledAt ?? at) - margin) / TIDY) * TIDY;
}

/** How long sharing a transfer keeps someone at the airport. Below zero, it is no use to them. */
export const waitFor = (startAt: Instant, ideal: Instant, side: Side): number =>
  side === 'arrival' ? startAt - ideal : ideal - startAt;

export const transferNames: Record<Side, string> = {
  arrival: 'airport pick-up',
  departure: 'airport transfer',
};

/** "09:00 airport transfer". */
export const transferWords = (side: Side, startAt: Instant, zone: string): string =>
  `${clockAt(startAt, zone)} ${transferNames[side]}`;

/** "on the 09:00 airport transfer", "on 3 transfers", or nothing. */
export function ridesWords([ride, ...others]: Ride[], zone: string): string {
  if (!ride) return '';
  return others.length > 0
    ? `on ${others.length + 1} transfers`
    : `on the ${transferWords(ride.side, ride.item.startAt, zone)}`;
}
