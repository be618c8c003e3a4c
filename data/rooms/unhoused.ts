import { mapValues } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import {
  bedsOf,
  bedsOnNightsOf,
  hotelNights,
  hotelsOf,
  type Lodgings,
  lodgingTables,
  needsOf,
  nightsBetween,
  nightsOf,
  shareANight,
} from './nights';
import type { Hotel } from './records';

function lacksBed(records: Lodgings, memberId: string, hotelId: string): boolean {
  const { staysElsewhere, arrival, departure } = needsOf(records, memberId);
  if (staysElsewhere || bedsOnNightsOf(records, memberId, hotelId).length > 0) return false;
  const nights = nightsOf(records, memberId, hotelId);
  const beds = bedsOf(records, memberId);
  if (beds.some((bed) => shareANight(nightsOf(records, memberId, bed.hotelId), nights)))
    return false;
  const isThereThen = shareANight(
    hotelNights(records, hotelId),
    nightsBetween(records, arrival, departure),
  );
  // An airport hotel on the eve of the trip is not for everyone.
  return nights.from < nights.to && (isThereThen || beds.length === 0);
}

const waitingByHotel = byTables(lodgingTables, (records) =>
  mapValues(records.hotel, (hotel) =>
    getParticipants(records).filter(({ id }) => lacksBed(records, id, hotel.id)),
  ),
);

/** Those with no bed, here or in another hotel, on this hotel's nights. */
export const waitingFor = (records: Lodgings, hotelId: string): Member[] =>
  waitingByHotel(records)[hotelId] ?? [];

/** Nobody until the trip has a hotel. It is true only of an admin's records, which hold every bed. */
export const withoutRoom = byTables(
  lodgingTables,
  (records): ReadonlySet<string> =>
    new Set(Object.values(waitingByHotel(records)).flatMap((people) => people.map(({ id }) => id))),
);

export const hotelsAwaiting = (records: Lodgings, memberId: string): Hotel[] =>
  withoutRoom(records).has(memberId)
    ? hotelsOf(records).filter(({ id }) => lacksBed(records, memberId, id))
    : [];
