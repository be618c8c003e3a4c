import { clamp, compact, maxBy, uniqBy } from 'es-toolkit';

import type { Context, Decision } from '../../frame/command';
import { decideInSteps } from '../../frame/decideInSteps';
import type { TripRecords } from '../../frame/records';
import type { Refusal } from '../../frame/refusal';
import { groupCommands } from '../../groups/commands';
import { seriesOf } from '../../groups/series';
import { planSeenIn } from '../../itinerary/planMoves';
import { packageCommands } from '../../packages/commands';
import { roomsOf, sleepersIn } from '../../rooms/beds';
import { roomCommands } from '../../rooms/commands';
import type { HotelFields, Room, RoomFields, RoomType } from '../../rooms/records';
import { MAX_BEDS, usualCapacity } from '../../rooms/schema';
import { nameKey } from '../../text/sameName';
import type { Day } from '../../time/day';
import { tripOf } from '../../trips/trip';
import { groupInOrder } from '../groupInOrder';
import type { ListedGuest } from '../reading/guest';
import { groupCalled, hotelCalled, packageCalled, roomCalled } from './named';
import type { GuestUpdate } from './schema';

/** What one row asks for. The id is empty for someone who is not on the roster yet. */
export type Asked = Pick<GuestUpdate, 'groups' | 'package' | 'hotel' | 'room' | 'roomType'> & {
  id: string;
};

export const typeThatSleeps = (people: number): RoomType =>
  (['single', 'twin', 'triple'] as const)[people - 1] ?? 'family';

/** A new hotel has the nights that most of its rows give, so a second hotel does not oust the first. */
export function newHotelsIn(records: TripRecords, guests: ListedGuest[]): HotelFields[] {
  const { startDate, endDate } = tripOf(records);
  const unknown = guests.filter(({ hotel }) => hotel && !hotelCalled(records, hotel));
  return groupInOrder(unknown, ({ hotel }) => nameKey(hotel)).map((theirs) => {
    const stays = groupInOrder(theirs, ({ checkIn, checkOut }) => `${checkIn} ${checkOut}`);
    const [usual] = maxBy(stays, ({ length }) => length) ?? theirs;
    const own = (day: Day | '', trips: Day): Day | null =>
      day && day !== trips && (usual.checkIn || startDate) < (usual.checkOut || endDate)
        ? day
        : null;
    return {
      name: theirs[0].hotel,
      checkIn: own(usual.checkIn, startDate),
      checkOut: own(usual.checkOut, endDate),
    };
  });
}

function makeGroups(records: TripRecords, rows: Asked[], context: Context): Decision | Refusal {
  const seriesIn = (name: string): string | undefined =>
    seriesOf({ name, capacity: null, standsAlone: false });
  // Someone who is in both Day 1 and Day 2 shows that these are no series.
  const noSeries = new Set(
    rows.flatMap(({ groups = [] }) =>
      compact(groups.map(seriesIn)).filter((series, index, all) => all.indexOf(series) < index),
    ),
  );
  const groups = uniqBy(
    rows.flatMap(({ groups: names = [] }) => names),
    nameKey,
  )
    .filter((name) => !groupCalled(records, name))
    .map((name) => ({
      name,
      capacity: null,
      standsAlone: noSeries.has(seriesIn(name) ?? ''),
      memberIds: [],
    }));
  return groupCommands['group.split'].decide(records, { groups }, context);
}

function makePackages(records: TripRecords, rows: Asked[], context: Context): Decision | Refusal {
  const names = compact(rows.map((row) => row.package)).filter(
    (name) => !packageCalled(records, name),
  );
  return decideInSteps(
    records,
    groupInOrder(names, nameKey).map(
      (same) => (latest) =>
        packageCommands['package.add'].decide(
          latest,
          { name: same[0], includes: '', bought: same.length },
          context,
        ),
    ),
  );
}

/** The room with no number whose people have all been given this one, as on a list back from the hotel. */
function roomAwaitingNumber(
  records: TripRecords,
  hotelId: string,
  sharers: Asked[],
): Room | undefined {
  const ids = new Set(sharers.map(({ id }) => id));
  return sharers
    .flatMap(({ id }) => roomsOf(records, id))
    .find(
      (room) =>
        room.hotelId === hotelId &&
        !room.number &&
        sleepersIn(records, room.id).every(({ id }) => ids.has(id)),
    );
}

function makeRooms(
  records: TripRecords,
  rows: [Asked, ...Asked[]],
  context: Context,
): Decision | Refusal {
  const hotelId = hotelCalled(records, rows[0].hotel)?.id ?? '';
  const numbered: Room[] = [];
  const rooms: RoomFields[] = [];

  for (const sharers of groupInOrder(rows, ({ room = '' }) => nameKey(room))) {
    const [{ room: number = '' }] = sharers;
    const waiting = roomAwaitingNumber(records, hotelId, sharers);
    const [type = typeThatSleeps(sharers.length)] = compact(
      sharers.map(({ roomType }) => roomType),
    );
    if (waiting) numbered.push({ ...waiting, number });
    else
      rooms.push({ number, type, capacity: clamp(sharers.length, usualCapacity[type], MAX_BEDS) });
  }
  const edits = numbered.map(({ id, number }) => ({ id, from: { number: '' }, to: { number } }));
  return decideInSteps(records, [
    (latest) => roomCommands['room.edit'].decide(latest, { edits }, context),
    (latest) => roomCommands['room.add'].decide(latest, { hotelId, rooms }, context),
  ]);
}

/** The hotels, rooms, groups and packages that these rows name and the trip lacks, with nobody in them. */
export function makePlaces(
  records: TripRecords,
  rows: Asked[],
  hotels: HotelFields[],
  context: Context,
): Decision | Refusal {
  const named = new Set(rows.map(({ hotel = '' }) => nameKey(hotel)));
  const roomless = rows.filter((row) => row.hotel && row.room && !roomCalled(records, row));
  const seen = planSeenIn(tripOf(records));

  return decideInSteps(records, [
    ...hotels
      .filter(({ name }) => named.has(nameKey(name)) && !hotelCalled(records, name))
      .map(
        (hotel) => (latest: TripRecords) =>
          roomCommands['hotel.add'].decide(latest, { ...hotel, seen }, context),
      ),
    ...groupInOrder(roomless, ({ hotel = '' }) => nameKey(hotel)).map(
      (theirs) => (latest: TripRecords) => makeRooms(latest, theirs, context),
    ),
    (latest) => makeGroups(latest, rows, context),
    (latest) => makePackages(latest, rows, context),
  ]);
}
