import { differenceBy, memoize, sortBy } from 'es-toolkit';

import { boardOf } from '../../flights/boards';
import { isBroken, type LegEnd } from '../../flights/facts';
import { listMembersWithoutFlight } from '../../flights/journeys';
import type { Leg, Side } from '../../flights/records';
import { ridesOf } from '../../flights/transfers';
import { clockAtAirport, legName, statusWords, terminalWords } from '../../flights/words';
import { groupKey, memberKey } from '../../frame/keys';
import { memoizeByIdentity } from '../../frame/memoizeByIdentity';
import type { TripRecords } from '../../frame/records';
import { groupLists } from '../../groups/groups';
import type { Item } from '../../itinerary/records';
import { describeSpan } from '../../itinerary/words';
import { whoToCall } from '../../parties/parties';
import { describeAudience, isForEveryone, listAudienceMembers } from '../../people/audience';
import { byName, membersAmong, nameOf } from '../../people/members';
import { getParticipants } from '../../people/participants';
import { dotted, listed } from '../../text/join';
import { countOfPeople } from '../../text/plural';
import type { Day } from '../../time/day';
import { formatDay } from '../../time/words';
import { clockAt, dayAt } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import { dayCell, defineList, formatPhoneCell, tallied, type TripList } from './table';

const boards = {
  arrival: { type: 'arrivals', title: 'Arrivals', way: 'in', time: 'Lands' },
  departure: { type: 'departures', title: 'Departures', way: 'home', time: 'Leaves' },
} as const;

/** A child's number is never given out: their adult's is. */
export const numberToCall = (records: TripRecords, id: string): string =>
  records.member[id]
    ? formatPhoneCell(records.contact[whoToCall(records, records.member[id]).id])
    : '';

// The passengers of one flight share one `LegEnd` object.
const formatFlightTime = memoizeByIdentity(({ at, airport }: LegEnd, day: Day) =>
  clockAtAirport(at, airport, day),
);

export function flightList(records: TripRecords, side: Side): TripList {
  const { way, time, ...cover } = boards[side];
  const { timeZone } = tripOf(records);
  const { length: waiting } = listMembersWithoutFlight(records, way);
  const entries = boardOf(records, side).flatMap(({ passengers, end, day }) =>
    byName(
      passengers.map(({ memberId: id, leg }) => ({ id, name: nameOf(records, id), leg, end, day })),
    ),
  );
  const getRides = memoize((leg: Leg) => ridesOf(leg, records));
  const formatTransferTimes = (leg: Leg, memberId: string): string =>
    listed(
      getRides(leg)
        .filter((ride) => ride.side === side && ride.memberIds.includes(memberId))
        .map(({ item }) => clockAt(item.startAt, timeZone)),
    );

  return defineList({
    ...cover,
    reader: 'the airport greeter',
    gap: waiting > 0 && `${countOfPeople(waiting)} with no flight ${way} yet`,
    entries,
    columns: [
      ['Flight', ({ leg }) => dotted(legName(leg), isBroken(leg) && statusWords(leg)), 'plain'],
      ['Date', ({ day }) => dayCell(day), 'plain'],
      [time, ({ end, day }) => formatFlightTime(end, day), 'plain'],
      ['Airport', ({ end }) => dotted(end.airport?.code, terminalWords(end.terminal)), 'plain'],
      ['Transfer', ({ leg, id }) => formatTransferTimes(leg, id), 'plain'],
      ['Mobile', ({ id }) => numberToCall(records, id)],
    ],
    totals: () => tallied(entries.map(({ day }) => formatDay(day))),
  });
}

const listPublishedTransfers = (records: TripRecords): Item[] =>
  sortBy<Item>(
    Object.values(records.item).filter(
      ({ type, state }) => type === 'transfer' && state === 'published',
    ),
    ['startAt', 'id'],
  );

const formatDeparture = (item: Item, timeZone: string): { date: string; time: string } => ({
  date: dayCell(dayAt(item.startAt, timeZone)),
  time: describeSpan({ ...item, endAt: null }, timeZone),
});

/** A transfer for whole groups is one line, since the coach list has their names. */
export function transferList(records: TripRecords): TripList {
  const { timeZone } = tripOf(records);
  const transfers = listPublishedTransfers(records);
  const entries = transfers.flatMap((item) => {
    const ids = item.audience.map((key) => key.replace(memberKey(''), ''));
    const riders = ids.every((id) => records.member[id])
      ? byName(membersAmong(records, ids)).map(({ id, name }) => ({ id, name, seats: 1 }))
      : [
          {
            id: item.id,
            name: describeAudience(item.audience, records),
            seats: listAudienceMembers(item.audience, records).length,
          },
        ];
    const departure = formatDeparture(item, timeZone);
    return riders.map((rider) => ({ ...rider, ...departure, item }));
  });

  return defineList({
    type: 'transfers',
    title: 'Transfer list',
    reader: 'the coach firm',
    entries,
    columns: [
      ['Transfer', ({ item }) => item.title, 'plain'],
      ['Date', ({ date }) => date, 'plain'],
      ['Time', ({ time }) => time, 'plain'],
      ['Seats', ({ seats }) => seats, 'plain'],
      ['Meeting point', ({ item }) => item.meetPoint, 'plain'],
      ['Place', ({ item }) => item.venueName, 'plain'],
    ],
    totals: () => [{ label: 'Transfers', value: transfers.length }],
  });
}

const VEHICLE = /\b(coach|(mini)?bus|shuttle|van|car)\b/i;

type CoachEntry = {
  id: string;
  name: string;
  coach: string;
  date?: string;
  time?: string;
  meetPoint?: string;
};

/** Lists each coach's transfers and then its passengers, so a new time changes one line per coach. */
export function buildCoachList(records: TripRecords): TripList {
  const { timeZone } = tripOf(records);
  const transfers = listPublishedTransfers(records);
  const coaches = groupLists(records).filter(
    ({ group, people }) => VEHICLE.test(group.name) && people.length > 0,
  );
  const entries = coaches.flatMap(({ group, people }): CoachEntry[] => [
    ...transfers
      .filter(({ audience }) => isForEveryone(audience) || audience.includes(groupKey(group.id)))
      .map((item) => ({
        id: item.id,
        name: item.title,
        coach: group.name,
        meetPoint: item.meetPoint,
        ...formatDeparture(item, timeZone),
      })),
    ...people.map(({ id, name }) => ({ id, name, coach: group.name })),
  ]);
  const unassignedCount = differenceBy(getParticipants(records), entries, ({ id }) => id).length;
  const hasTransfers = entries.some(({ time }) => time);

  return defineList({
    type: 'coaches',
    title: 'Coach list',
    reader: 'the drivers',
    gap: unassignedCount > 0 && `${countOfPeople(unassignedCount)} with no coach yet`,
    entries,
    columns: [
      ['Coach', ({ coach }) => coach, 'plain'],
      hasTransfers && ['Time', ({ time }) => time, 'plain'],
      hasTransfers && ['Date', ({ date }) => date, 'plain'],
      hasTransfers && ['Meeting point', ({ meetPoint }) => meetPoint, 'plain'],
    ],
    totals: () => coaches.map(({ group, people }) => ({ label: group.name, value: people.length })),
  });
}
