import { differenceBy, groupBy, keyBy, mapValues } from 'es-toolkit';

import { journeysOf } from '../../flights/journeys';
import { legFor } from '../../flights/legs';
import type { Leg } from '../../flights/records';
import { byTables } from '../../frame/byTables';
import type { Table, TripRecords } from '../../frame/records';
import type { Refusal } from '../../frame/refusal';
import type { Group } from '../../groups/records';
import type { Package } from '../../packages/records';
import type { Hotel, Room } from '../../rooms/records';
import { nameKey } from '../../text/sameName';
import type { Instant } from '../../time/instant';
import type { ListedGuest } from '../reading/guest';
import type { GuestUpdate } from './schema';

const byKey = <R>(table: Table<R>, keyOf: (record: R) => string): Map<string, R> =>
  new Map(Object.values(table).map((record) => [keyOf(record), record]));

const getRoomKey = (hotelId: string, number: string): string => `${hotelId} ${nameKey(number)}`;

const namedPlaces = byTables(['group', 'package', 'hotel', 'room'], (records) => ({
  group: byKey(records.group, ({ name }) => nameKey(name)),
  package: byKey(records.package, ({ name }) => nameKey(name)),
  hotel: byKey(records.hotel, ({ name }) => nameKey(name)),
  room: byKey(records.room, ({ hotelId, number }) => getRoomKey(hotelId, number)),
}));

export const groupCalled = (records: TripRecords, name: string): Group | undefined =>
  namedPlaces(records).group.get(nameKey(name));

export const packageCalled = (records: TripRecords, name = ''): Package | undefined =>
  namedPlaces(records).package.get(nameKey(name));

export const hotelCalled = (records: TripRecords, name = ''): Hotel | undefined =>
  namedPlaces(records).hotel.get(nameKey(name));

export const roomCalled = (
  records: TripRecords,
  { hotel, room }: Pick<GuestUpdate, 'hotel' | 'room'>,
): Room | undefined =>
  room
    ? namedPlaces(records).room.get(getRoomKey(hotelCalled(records, hotel)?.id ?? '', room))
    : undefined;

export type ListedFlight = ListedGuest['flights'][number];

export const flightKey = ({ number, date }: ListedFlight): string => `${number} ${date}`;

const legsByFlight = byTables(['leg'], ({ leg }) =>
  mapValues(groupBy(Object.values(leg), flightKey), (legs) => keyBy(legs, ({ id }) => id)),
);

/** The leg that a flight has, or else a new one. */
export const legCalled = (records: TripRecords, flight: ListedFlight, at: Instant): Leg | Refusal =>
  legFor(
    legsByFlight(records)[flightKey(flight)] ?? {},
    { ...flight, memberIds: [], typed: {} },
    at,
  );

/** Someone's legs that these flights take the place of: the others that go the same way. */
export const legsReplaced = (
  records: TripRecords,
  memberId: string,
  flights: ListedFlight[],
): Leg[] =>
  differenceBy(journeysOf(records, memberId).flat(), flights, flightKey).filter((leg) =>
    flights.some(({ direction }) => direction === leg.direction),
  );
