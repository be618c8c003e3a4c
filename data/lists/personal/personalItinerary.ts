import { compact, uniq, upperFirst } from 'es-toolkit';

import { checkIsCleared } from '../../clients/register';
import { isDisrupted } from '../../flights/facts';
import { journeysOf } from '../../flights/journeys';
import {
  legDetailWords,
  legName,
  operatorWords,
  routeWords,
  statusWords,
} from '../../flights/words';
import { byTables } from '../../frame/byTables';
import type { TripRecords } from '../../frame/records';
import { type Entry, plannedDays } from '../../itinerary/days';
import { tileOf } from '../../itinerary/entryWords';
import type { Item } from '../../itinerary/records';
import { ownItems } from '../../itinerary/schedule';
import { describeMeeting, describeSpan, offWord } from '../../itinerary/words';
import { passOf } from '../../passes/passes';
import { areaName, describeSeat, formatGate } from '../../passes/words';
import { keysOf } from '../../people/access';
import type { Member } from '../../people/records';
import { roomsOf } from '../../rooms/beds';
import { nightsOf } from '../../rooms/nights';
import { describeNights, hotelName, roomName, roomTypeName } from '../../rooms/words';
import { isFixture } from '../../sport/fixtures/fixtures';
import { describeGates } from '../../sport/fixtures/gates';
import { describeRules } from '../../sport/fixtures/words';
import { dotted } from '../../text/join';
import { opening } from '../../text/opening';
import { formatDay } from '../../time/words';

export type ItineraryLine = { when: string; what: string; details: string[] };

export type ItineraryPart = { heading: string; lines: ItineraryLine[] };

const LONGEST_NOTE = 500;

function lineFor(entry: Entry, zone: string): ItineraryLine {
  const { item, part } = entry;
  if (part !== 'start')
    return { when: tileOf(entry, zone).top, what: `Check out: ${item.title}`, details: [] };
  const off = offWord(item);
  if (off) return { when: upperFirst(off), what: item.title, details: [] };

  return {
    when: describeSpan(item.type === 'hotel' ? { ...item, endAt: null } : item, zone),
    what: item.type === 'hotel' ? `Check in: ${item.title}` : item.title,
    details: compact([
      item.venueName !== item.title && item.venueName,
      describeMeeting(item, zone),
      item.dressCode && `Dress code: ${item.dressCode}`,
      isFixture(item) && dotted(upperFirst(describeGates(item, zone)), describeRules(item)),
      isFixture(item) && item.afterPoint && `Afterwards: ${item.afterPoint}`,
      opening(item.notes, LONGEST_NOTE),
    ]),
  };
}

/** Put into words once, however many people it is sent to. */
const wordedDays = byTables(['item', 'trip'], ({ item, trip }) =>
  Object.values(trip).flatMap((own) =>
    plannedDays(item, own).map(({ day, entries }) => ({
      heading: formatDay(day),
      entries: entries
        .filter(({ part }) => part !== 'night')
        .map((entry) => ({ item: entry.item, line: lineFor(entry, own.timeZone) })),
    })),
  ),
);

/** One person's flights, room and days, with their seat at each fixture. It names nobody else. */
export function personalItinerary(records: TripRecords, member: Member): ItineraryPart[] {
  const own = new Set(ownItems(records, keysOf(member, records)));
  const isAwaitingApproval = checkIsCleared(records, member.id) !== undefined;
  function addSeat({ item, line }: { item: Item; line: ItineraryLine }): ItineraryLine {
    const pass = item.state === 'published' && passOf(records, item.id, member.id);
    if (!pass || isAwaitingApproval) return line;
    const seat = dotted(...uniq([areaName(pass), describeSeat(pass)]), formatGate(pass.gate));
    return { ...line, details: [`Your pass: ${seat}`, ...line.details] };
  }

  const flights = journeysOf(records, member.id)
    .flat()
    .map((leg) => ({
      when: formatDay(leg.date),
      what: dotted(legName(leg), isDisrupted(leg) && statusWords(leg)),
      details: compact([routeWords(leg), legDetailWords(leg), operatorWords(leg)]),
    }));
  const rooms = roomsOf(records, member.id).map((room) => {
    const nights = nightsOf(records, member.id, room.hotelId);
    return {
      when: formatDay(nights.from),
      what: hotelName(records, room.hotelId),
      details: [
        dotted(room.number && roomName(room), roomTypeName(room.type), describeNights(nights)),
      ],
    };
  });

  return [
    { heading: 'Flights', lines: flights },
    { heading: 'Hotel', lines: rooms },
    ...wordedDays(records).map(({ heading, entries }) => ({
      heading,
      lines: entries.filter(({ item }) => own.has(item)).map(addSeat),
    })),
  ].filter(({ lines }) => lines.length > 0);
}
