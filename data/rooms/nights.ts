import { groupBy, invariant, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { byName } from '../people/members';
import { addDays, type Day, daysBetween } from '../time/day';
import { formatDay } from '../time/words';
import type { Trip } from '../trips/records';
import { tripOf } from '../trips/trip';
import type { Bed, RoomNeeds, RoomNeedsFields } from './records';

/** The tables that say who sleeps where, and when. */
export type Lodgings = Pick<TripRecords, (typeof lodgingTables)[number]>;

export const lodgingTables = [
  'bed',
  'room',
  'hotel',
  'roomNeeds',
  'member',
  'companion',
  'trip',
] as const;

/** From the day of checking in to the day of checking out. */
export type Nights = { from: Day; to: Day };

const usualNeeds: RoomNeedsFields = {
  arrival: null,
  departure: null,
  staysElsewhere: false,
  shareWith: [],
  wishedType: null,
};

export const needsOf = ({ roomNeeds }: Lodgings, id: string): RoomNeeds =>
  roomNeeds[id] ?? { ...usualNeeds, kind: 'roomNeeds', id, edits: {} };

export const countNights = ({ from, to }: Nights): number => Math.max(0, daysBetween(from, to));

export const shareANight = (a: Nights, b: Nights): boolean => a.from < b.to && b.from < a.to;

/** Fills in the trip's own dates. A trip of one day is taken to have the night after it. */
export function nightsBetween(
  { trip }: Pick<TripRecords, 'trip'>,
  from: Day | null,
  to: Day | null,
): Nights {
  invariant(trip.trip, 'These records hold no trip');
  const { startDate, endDate } = trip.trip;
  const first = from ?? startDate;
  return {
    from: first,
    to: to ?? (first === endDate && from === null ? addDays(first, 1) : endDate),
  };
}

export function hotelNights(records: Pick<TripRecords, 'trip' | 'hotel'>, hotelId: string): Nights {
  const { checkIn = null, checkOut = null } = records.hotel[hotelId] ?? {};
  return nightsBetween(records, checkIn, checkOut);
}

/** In the order that they are stayed in. */
export const hotelsOf = byTables(['hotel', 'trip'], (records) =>
  sortBy(byName(Object.values(records.hotel)), [({ id }) => hotelNights(records, id).from]),
);

const bedsByMember = byTables(['bed'], ({ bed }) =>
  groupBy(Object.values(bed), ({ memberId }) => memberId),
);

export const bedsOf = (records: Lodgings, memberId: string): Bed[] =>
  bedsByMember(records)[memberId] ?? [];

/** Whether a bed in each would be two for one night, which nobody has. */
export const hotelsClash = (records: Lodgings, oneId: string, otherId: string): boolean =>
  oneId === otherId || shareANight(hotelNights(records, oneId), hotelNights(records, otherId));

/** What someone would give up for a bed in this hotel. */
export const bedsOnNightsOf = (records: Lodgings, memberId: string, hotelId: string): Bed[] =>
  bedsOf(records, memberId).filter((bed) => hotelsClash(records, bed.hotelId, hotelId));

/** Coming early adds nights at the first hotel only, and staying on at the last. */
export function nightsOf(records: Lodgings, memberId: string, hotelId: string): Nights {
  const booked = hotelNights(records, hotelId);
  const { arrival, departure } = needsOf(records, memberId);
  if (!arrival && !departure) return booked;

  const ownIds = bedsOf(records, memberId).map((bed) => bed.hotelId);
  const route = hotelsOf(records).flatMap(({ id }) => {
    const nights = hotelNights(records, id);
    return ownIds.includes(id) || shareANight(nights, nightsBetween(records, null, null))
      ? nights
      : [];
  });
  const isFirst = route.every(({ to }) => to > booked.from);
  const isLast = route.every(({ from }) => from < booked.to);
  return {
    from: arrival && (isFirst || arrival > booked.from) ? arrival : booked.from,
    to: departure && (isLast || departure < booked.to) ? departure : booked.to,
  };
}

const MOST_EXTRA_NIGHTS = 30;

/** The first and last days that anyone can check in or out. */
export const bookableDays = ({ startDate, endDate }: Trip): { earliest: Day; latest: Day } => ({
  earliest: addDays(startDate, -MOST_EXTRA_NIGHTS),
  latest: addDays(endDate, MOST_EXTRA_NIGHTS),
});

export function checkNights(
  records: TripRecords,
  { from, to }: Nights,
  [fromField, toField]: [string, string],
): Refusal | undefined {
  const { earliest, latest } = bookableDays(tripOf(records));
  const tooFar = `Keep within ${MOST_EXTRA_NIGHTS} days of the trip`;
  if (from < earliest) return refuse(tooFar, fromField);
  if (to > latest) return refuse(tooFar, toField);
  return from < to ? undefined : refuse(`Choose a day after ${formatDay(from)}`, toField);
}
