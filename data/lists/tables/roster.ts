import { difference } from 'es-toolkit';

import { isCorporate } from '../../clients/booking';
import { hostOf } from '../../clients/hosts';
import { journeysOf } from '../../flights/journeys';
import { type Leg, type Way, ways } from '../../flights/records';
import { legName } from '../../flights/words';
import type { TripRecords } from '../../frame/records';
import { groupsOf } from '../../groups/groups';
import { packageOf } from '../../packages/packages';
import { byName, rsvpNames } from '../../people/members';
import type { Member } from '../../people/records';
import { roomsOf } from '../../rooms/beds';
import { type Nights, nightsOf } from '../../rooms/nights';
import type { Room } from '../../rooms/records';
import { hotelName, roomName, roomTypeName } from '../../rooms/words';
import { dotted } from '../../text/join';
import { kinColumns } from './office';
import { dayCell, defineList, formatPhoneCell, type ListColumn, type TripList } from './table';

type Entry = Member & { room?: Room; nights?: Nights; flights: Record<Way, Leg[]>; more: string };

/** A row has one room and one day's flights each way. Any more go under a heading that is not read. */
function entryOf(records: TripRecords, member: Member): Entry {
  const [room, ...otherRooms] = roomsOf(records, member.id);
  const legs = journeysOf(records, member.id).flat();
  const [there = [], home = []] = ways.map((way) => {
    const flown = legs.filter(({ direction }) => direction === way);
    return flown.filter(({ date }) => date === flown[0]?.date);
  });
  const more = dotted(
    ...otherRooms.map((other) => `${roomName(other)}, ${hotelName(records, other.hotelId)}`),
    ...difference(legs, [...there, ...home]).map(
      (leg) => `${legName(leg)} on ${dayCell(leg.date)}`,
    ),
  );
  return {
    ...member,
    room,
    nights: room && nightsOf(records, member.id, room.hotelId),
    flights: { in: there, home },
    more,
  };
}

const flightColumns = (way: Way, word: string): ListColumn<Entry>[] => [
  [`${word} flight`, ({ flights }) => flights[way].map(legName).join(' / '), 'plain'],
  [
    `${word} date`,
    ({
      flights: {
        [way]: [first],
      },
    }) => first && dayCell(first.date),
    'plain',
  ],
];

/** Its headings are those that an import reads, so it comes back in unchanged. */
export function wholeRoster(records: TripRecords): TripList {
  const hasWork = isCorporate(records) || Object.keys(records.affiliation).length > 0;

  return defineList<Entry>({
    type: 'roster',
    title: 'Whole roster',
    reader: 'editing and importing again',
    entries: byName(Object.values(records.member)).map((member) => entryOf(records, member)),
    columns: [
      ['RSVP', ({ rsvp }) => rsvpNames[rsvp], 'plain'],
      ['E-mail', ({ id }) => records.contact[id]?.email],
      ['Mobile', ({ id }) => formatPhoneCell(records.contact[id])],
      hasWork && ['Company', ({ id }) => records.affiliation[id]?.company],
      hasWork && ['Job title', ({ id }) => records.affiliation[id]?.jobTitle],
      isCorporate(records) && ['Host', ({ id }) => hostOf(records, id)?.name],
      ['Diet', ({ id }) => records.stay[id]?.dietary],
      ...kinColumns(records),
      [
        'Groups',
        ({ id }) =>
          groupsOf(records, id)
            .map(({ name }) => name)
            .join('; '),
        'plain',
      ],
      ['Package', ({ id }) => packageOf(records, id)?.name, 'plain'],
      ['Hotel', ({ room }) => room && hotelName(records, room.hotelId), 'plain'],
      ['Room', ({ room }) => room?.number, 'plain'],
      ['Room type', ({ room }) => room && roomTypeName(room.type), 'plain'],
      ['Check-in', ({ nights }) => nights && dayCell(nights.from), 'plain'],
      ['Check-out', ({ nights }) => nights && dayCell(nights.to), 'plain'],
      ...flightColumns('in', 'Arrival'),
      ...flightColumns('home', 'Return'),
      ['Also booked', ({ more }) => more, 'plain'],
    ],
  });
}
