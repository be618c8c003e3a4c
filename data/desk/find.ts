import { compact, sortBy } from 'es-toolkit';

import { isCorporate } from '../clients/booking';
import { endOf, isDisrupted } from '../flights/facts';
import { journeysOf, legsInOrder } from '../flights/journeys';
import { type Leg, sides } from '../flights/records';
import { airportWords, legName, routeWords, statusWords } from '../flights/words';
import { byTablesRead } from '../frame/byTablesRead';
import type { TripRecords } from '../frame/records';
import { describeSpan, offWord } from '../itinerary/words';
import { passesTo } from '../passes/passes';
import { describeSeat } from '../passes/words';
import { nameOf, rsvpNames } from '../people/members';
import type { Member } from '../people/records';
import { rosterRows, searchRoster } from '../people/roster';
import { roomLists } from '../rooms/beds';
import { hotelsOf } from '../rooms/nights';
import { roomName } from '../rooms/words';
import { fixturesOf } from '../sport/fixtures/fixtures';
import { dotted } from '../text/join';
import { searchBy } from '../text/search';
import { formatDay } from '../time/words';
import { dayAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import { namesBriefly } from './concern';
import type { Destination } from './destination';

export type Found = {
  id: string;
  title: string;
  detail: string;
  to: Destination;
  /** Whom to ring about it. */
  member?: Member;
  searchText: string;
};

export type FoundKind = 'People' | 'Rooms' | 'Flights' | 'Seats' | 'Itinerary';

export type FoundGroup = { kind: FoundKind; found: Found[] };

const entry = (shown: Omit<Found, 'searchText'>, ...unseen: (string | undefined)[]): Found => ({
  searchText: dotted(shown.title, ...unseen),
  ...shown,
});

/** As it is printed, and as it is typed. */
const flightNumbers = (leg: Leg): string => dotted(leg.number, legName(leg));

const people = byTablesRead((records) =>
  rosterRows(records).map((row) => {
    const { id, name } = row.member;
    const company = isCorporate(records) && records.affiliation[id]?.company;
    return {
      ...row,
      id,
      title: name,
      detail: dotted(row.member.rsvp === 'declined' && rsvpNames.declined, row.detail, company),
      to: { screen: 'Traveller', memberId: id } as const,
      searchText: dotted(
        row.searchText,
        company,
        ...journeysOf(records, id).flat().map(flightNumbers),
      ),
    };
  }),
);

const rooms = byTablesRead((records) =>
  hotelsOf(records).flatMap((hotel) =>
    roomLists(records, hotel.id).map(({ room, people: sleepers }) =>
      entry({
        id: room.id,
        title: roomName(room),
        detail: dotted(namesBriefly(sleepers) || 'Empty', hotel.name),
        to: { screen: 'Room', roomId: room.id },
      }),
    ),
  ),
);

const flights = byTablesRead((records) =>
  legsInOrder(records).map((leg) =>
    entry(
      {
        id: leg.id,
        title: legName(leg),
        detail: dotted(isDisrupted(leg) && statusWords(leg), formatDay(leg.date), routeWords(leg)),
        to: { screen: 'Leg', legId: leg.id },
      },
      leg.number,
      ...compact(sides.map((side) => endOf(leg, side).airport)).map(airportWords),
    ),
  ),
);

const seats = byTablesRead((records) =>
  fixturesOf(records).flatMap((fixture) =>
    passesTo(records, fixture.id).map((pass) =>
      entry(
        {
          id: pass.id,
          title: describeSeat(pass),
          detail: dotted(nameOf(records, pass.memberId), fixture.title),
          member: records.member[pass.memberId],
          to: { screen: 'Seat', allotmentId: pass.allotmentId, seat: String(pass.number) },
        },
        pass.area,
      ),
    ),
  ),
);

const items = byTablesRead((records) =>
  sortBy(Object.values(records.item), ['startAt']).map((item) => {
    const { id, title, startAt, venueName } = item;
    const { timeZone } = tripOf(records);
    const { supplierName, bookingReference } = records.supplier[id] ?? {};
    const detail = dotted(
      formatDay(dayAt(startAt, timeZone)),
      offWord(item) ?? describeSpan(item, timeZone),
      venueName,
    );
    return entry(
      { id, title, detail, to: { screen: 'ItemDetail', itemId: id } },
      venueName,
      supplierName,
      bookingReference,
    );
  }),
);

/** People come first, unless a figure shows that a room, a flight or a seat is meant. */
export function findIn(records: TripRecords, query: string): FoundGroup[] {
  if (/^[\s,]*$/.test(query)) return [{ kind: 'People', found: people(records) }];
  const among = (kind: FoundKind, all: Found[]): FoundGroup => ({
    kind,
    found: searchBy(all, query, ({ searchText }) => searchText),
  });
  const persons: FoundGroup = { kind: 'People', found: searchRoster(people(records), query) };
  const numbered = [among('Rooms', rooms(records)), among('Flights', flights(records))];
  return [
    ...(/\d/.test(query) ? [...numbered, persons] : [persons, ...numbered]),
    among('Itinerary', items(records)),
    among('Seats', seats(records)),
  ].filter(({ found }) => found.length > 0);
}
