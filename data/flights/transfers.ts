import { opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { keysOf, type Roster } from '../people/access';
import { HOUR, type Instant, MINUTE } from '../time/instant';
import { clockAt } from '../time/zoned';
import type { Movement, Passenger } from './boards';
import type { LegEnd } from './facts';
import type { Leg, Side, TransferRules, TransferTie } from './records';

/** A transfer that is tied to a leg, with those of the leg's people who are on it. */
export type Ride = TransferTie & { item: Item; memberIds: string[] };

export const usualRules: Record<Side, TransferRules> = {
  arrival: { seats: 16, longestWait: 45 * MINUTE, margin: 45 * MINUTE },
  departure: { seats: 16, longestWait: 45 * MINUTE, margin: 3 * HOUR },
};

export const thoseOn = ({ audience }: Item, memberIds: string[], roster: Roster): string[] =>
  memberIds.filter((id) => roster.member[id] && opens(keysOf(roster.member[id], roster), audience));

export const ridesOf = (leg: Leg, records: TripRecords, among = leg.travellerIds): Ride[] =>
  leg.transfers.flatMap((tie) => {
    const item = records.item[tie.itemId];
    if (!item || item.state === 'cancelled') return [];
    const memberIds = thoseOn(item, among, records);
    return memberIds.length > 0 ? { ...tie, item, memberIds } : [];
  });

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
