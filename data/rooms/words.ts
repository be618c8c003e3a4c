import { capitalize, countBy, intersection } from 'es-toolkit';

import type { Description } from '../frame/command';
import { typedLines } from '../frame/typedLines';
import { getMemberNames } from '../people/memberNames';
import { dotted, listed, listedBriefly } from '../text/join';
import { countOf } from '../text/plural';
import { formatYesNo } from '../text/yesNo';
import type { Day } from '../time/day';
import { formatDay, formatDayRange } from '../time/words';
import { roomMates, roomsOf } from './beds';
import { countNights, hotelsOf, type Lodgings, needsOf, type Nights, nightsOf } from './nights';
import type { HotelFields, Room, RoomFields, RoomNeedsFields, RoomType } from './records';

export const roomTypeName = (type: RoomType): string => capitalize(type);

export const roomNoun = (type: string): string => (type === 'family' ? 'family room' : type);

/** "Room 311", or "Twin #7" until it has a number. */
export const roomName = ({ number, type, serial }: Room): string =>
  number ? `Room ${number}` : `${roomTypeName(type)} #${serial}`;

export const roomNameOf = ({ room }: Lodgings, id: string): string =>
  room[id] ? roomName(room[id]) : 'a room';

export const hotelName = ({ hotel }: Lodgings, id: string): string => hotel[id]?.name ?? 'a hotel';

const roomAndHotel = (records: Lodgings, room: Room): string =>
  hotelsOf(records).length > 1
    ? `${roomName(room)}, ${hotelName(records, room.hotelId)}`
    : roomName(room);

/** "Room 311", with its hotel if the trip has several. Empty for someone with no room. */
export const describeRoom = (records: Lodgings, memberId: string): string =>
  dotted(...roomsOf(records, memberId).map((room) => roomAndHotel(records, room)));

/** "with Hana Sato", or nothing for someone on their own. */
export function describeMates(records: Lodgings, roomId: string, memberId: string): string {
  const names = roomMates(records, roomId, memberId).map(({ name }) => name);
  return names.length === 0 ? '' : `with ${listed(names)}`;
}

/** "Room 220 with Hana Sato": where someone wakes up that day, or else their nearest room to it. */
export function describeRoomOn(records: Lodgings, memberId: string, day: Day): string {
  const rooms = roomsOf(records, memberId);
  const room =
    rooms.find(({ hotelId }) => day <= nightsOf(records, memberId, hotelId).to) ?? rooms.at(-1);
  return room
    ? `${roomAndHotel(records, room)} ${describeMates(records, room.id, memberId)}`.trim()
    : '';
}

/** "3–7 Jun · 4 nights". */
export const describeNights = (nights: Nights): string =>
  nights.from < nights.to
    ? dotted(
        formatDayRange(nights.from, nights.to, nights.to),
        countOf(countNights(nights), 'night'),
      )
    : 'No nights here';

/** "20 twins and 1 family room". */
export const describeRoomMix = (rooms: RoomFields[]): string =>
  listed(
    Object.entries(countBy(rooms, ({ type }) => type)).map(([type, count]) =>
      countOf(count, roomNoun(type)),
    ),
  );

/** Also words a lost choice of rooms in the hotel. */
export const describeHotelFields = (
  fields: Partial<HotelFields & { roomIds: string[] }>,
  records: Lodgings,
): Description['typed'] =>
  typedLines(fields, {
    name: ['Name'],
    checkIn: ['Check-in', formatDay],
    checkOut: ['Check-out', formatDay],
    roomIds: ['Who sleeps in', (ids) => listedBriefly(ids.map((id) => roomNameOf(records, id)))],
  });

export const describeRoomFields = (fields: Partial<RoomFields>): Description['typed'] =>
  typedLines(fields, { number: ['Number'], type: ['Type', roomTypeName], capacity: ['Sleeps'] });

export const describeRoomNeeds = (
  fields: Partial<RoomNeedsFields>,
  records: Lodgings,
): Description['typed'] =>
  typedLines(fields, {
    arrival: ['Arrives', formatDay],
    departure: ['Leaves', formatDay],
    staysElsewhere: ['Needs a room', (staysElsewhere) => formatYesNo(!staysElsewhere)],
    shareWith: ['Share with', (ids) => listed(getMemberNames(records, ids))],
    wishedType: ['Room type', roomTypeName],
  });

export const needsName = ({ member }: Lodgings, id: string): string =>
  `the nights and sharing of ${member[id]?.name ?? 'someone'}`;

/** "Wants a twin with Hana Sato", or nothing for someone who has not said. */
export function describeWish(records: Lodgings, memberId: string): string {
  const { shareWith, wishedType } = needsOf(records, memberId);
  const names = listed(getMemberNames(records, shareWith));
  if (!wishedType) return names && `Wants to share with ${names}`;
  return `Wants a ${roomNoun(wishedType)}${names && ` with ${names}`}`;
}

/** Why some people are put in one room. */
export function describeAskers(records: Lodgings, memberIds: string[]): string {
  const askers = memberIds.filter(
    (id) => intersection(needsOf(records, id).shareWith, memberIds).length > 0,
  );
  if (askers.length === 0)
    return memberIds.some((id) => records.companion[id]) ? 'One party' : 'Share at another hotel';
  return askers.length === memberIds.length
    ? 'Asked to share'
    : `${listed(getMemberNames(records, askers))} asked`;
}
