import { compact, difference, differenceBy } from 'es-toolkit';

import { isBroken, outlookOf } from '../../flights/facts';
import { journeysOf } from '../../flights/journeys';
import { flightNumberWords } from '../../flights/number';
import type { Leg } from '../../flights/records';
import type { TripRecords } from '../../frame/records';
import { isRefusal } from '../../frame/refusal';
import { groupsOf } from '../../groups/groups';
import { type Group, MAX_GROUPS_EACH } from '../../groups/records';
import { withGroups } from '../../groups/series';
import { packageOf } from '../../packages/packages';
import {
  bedsOf,
  bedsOnNightsOf,
  checkNights,
  hotelNights,
  hotelsOf,
  needsOf,
  nightsBetween,
  nightsOf,
} from '../../rooms/nights';
import { roomName } from '../../rooms/words';
import { listed } from '../../text/join';
import { nameKey } from '../../text/sameName';
import type { Day } from '../../time/day';
import { formatDay } from '../../time/words';
import { groupInOrder } from '../groupInOrder';
import type { GuestField } from '../reading/written';
import { type Compare, type Difference, fromTo } from './difference';
import {
  flightKey,
  groupCalled,
  hotelCalled,
  legCalled,
  legsReplaced,
  type ListedFlight,
  packageCalled,
  roomCalled,
} from './named';

const fault = (field: GuestField, written: string, reason: string): Partial<Difference>[] => [
  { faults: [{ field, written, reason }] },
];

const moved = (was: string[], now: string[]): string =>
  compact([listed(was), listed(now)]).join(' → ');

/** A file adds groups. It takes one away only by naming another of its series. */
export const compareGroups: Compare = ({ staged, id, guest }) => {
  const held = groupsOf(staged, id);
  // A group with a comma in its name is read as two.
  const pieces = held.flatMap(({ name }) => name.split(/[;,|]/).map(nameKey));
  const wanted = compact(
    guest.groups
      .filter((name) => !pieces.includes(nameKey(name)))
      .map((name) => groupCalled(staged, name)),
  );
  const idsOf = (groups: Group[]): string[] => groups.map((group) => group.id);
  const after = compact(
    withGroups(idsOf(held), idsOf(wanted), staged.group).map((groupId) => staged.group[groupId]),
  );
  const [joins, leaves] = [difference<Group>(after, held), difference(held, after)];
  const [ousted] = difference(
    compact(guest.groups.map((name) => groupCalled(staged, name))),
    after,
  ).filter((group) => wanted.includes(group) || held.includes(group));
  const [was = [], groups = []] = [leaves, joins].map((some) => some.map(({ name }) => name));
  const written = guest.groups.join('; ');

  if (ousted)
    return fault('groups', written, `Nobody can be in ${ousted.name} and another of its kind.`);
  if (after.length > MAX_GROUPS_EACH)
    return fault('groups', written, `A person can be in at most ${MAX_GROUPS_EACH} groups.`);
  return joins.length === 0 ? [] : [{ to: { groups }, lines: [moved(was, groups)], joins, leaves }];
};

export const comparePackage: Compare = ({ staged, id, guest }) => {
  const [held, wanted] = [packageOf(staged, id), packageCalled(staged, guest.package)];
  if (!wanted || wanted === held) return [];
  const lines = [moved(compact([held?.name]), [wanted.name])];
  return [{ to: { package: wanted.name }, lines, joins: [wanted], leaves: compact([held]) }];
};

export const compareRoom: Compare = ({ records, staged, id, guest }) => {
  const { hotel, roomType } = guest;
  if (guest.room && !hotel) return fault('hotel', '', `Say which hotel room ${guest.room} is in.`);
  const room = roomCalled(staged, guest);
  if (!room)
    return hotel && !hotelCalled(records, hotel) ? [{ to: { hotel }, lines: [hotel] }] : [];

  const held = compact(
    bedsOnNightsOf(staged, id, room.hotelId).map(({ roomId }) => records.room[roomId]),
  );
  if (held.includes(room)) return [];
  const isNextDoor = held.some(({ hotelId, number }) => hotelId === room.hotelId && number);
  const elsewhere = compact([roomName(room), hotelsOf(staged).length > 1 && hotel]).join(', ');
  return [
    {
      to: { hotel, room: room.number, roomType },
      lines: [moved(held.map(roomName), [isNextDoor ? room.number : elsewhere])],
      joins: [room],
      leaves: compact(held.map((left) => staged.room[left.id])),
    },
  ];
};

/** A row with a hotel but no room number assigns no bed, since it does not say who shares. */
export const reportMissingRoomNumber: Compare = ({ staged, id, guest }) => {
  const hotel = hotelCalled(staged, guest.hotel);
  const isDeclined = guest.rsvp === 'declined' || staged.member[id]?.rsvp === 'declined';
  if (!hotel || guest.room || isDeclined) return [];
  if (bedsOf(staged, id).some(({ hotelId }) => hotelId === hotel.id)) return [];
  return [{ kept: [`No room number, so no bed at ${hotel.name} yet. Give them one in Rooms.`] }];
};

/** A person has one arrival and one departure, so a date between two hotels changes neither. */
export const compareNights: Compare = ({ staged, id, guest }) => {
  const { arrival, departure } = needsOf(staged, id);
  const hotelId = hotelCalled(staged, guest.hotel)?.id;
  const held = hotelId ? nightsOf(staged, id, hotelId) : nightsBetween(staged, arrival, departure);
  const others = hotelId
    ? difference(bedsOf(staged, id), bedsOnNightsOf(staged, id, hotelId)).map((bed) =>
        hotelNights(staged, bed.hotelId),
      )
    : [];
  const isNew = (day: Day | '', known: (Day | null)[]): day is Day =>
    day !== '' && !known.includes(day);

  const checkIn =
    isNew(guest.checkIn, [held.from, arrival]) &&
    others.every(({ from }) => from > held.from) &&
    guest.checkIn;
  const checkOut =
    isNew(guest.checkOut, [held.to, departure]) &&
    others.every(({ to }) => to < held.to) &&
    guest.checkOut;
  if (!checkIn && !checkOut) return [];

  const nights = nightsBetween(staged, checkIn || arrival, checkOut || departure);
  const wrong = checkNights(staged, nights, ['checkIn', 'checkOut']);
  if (wrong) return fault('checkOut', formatDay(nights.to, 'withYear'), `${wrong.refusal}.`);
  const line = (label: string, was: Day, now: Day): string[] => [
    id ? fromTo(label, formatDay(was), formatDay(now)) : `${label} ${formatDay(now)}`,
  ];
  return compact([
    checkIn && { to: { checkIn }, lines: line('Check-in', held.from, checkIn) },
    checkOut && { to: { checkOut }, lines: line('Check-out', held.to, checkOut) },
  ]);
};

const flightWords = ({ number, date }: ListedFlight): string =>
  `${flightNumberWords(number)} on ${formatDay(date, 'short')}`;

/** Returns the first of `flights` whose leg is cancelled or diverted. */
const findBrokenLeg = (records: TripRecords, flights: ListedFlight[]): Leg | undefined =>
  flights
    .map((flight) => legCalled(records, flight, 0))
    .find((leg): leg is Leg => !isRefusal(leg) && isBroken(leg));

/** A journey is left alone while it holds every flight that the row gives for it. */
export const compareFlights: Compare = ({ records, id, guest }) =>
  groupInOrder(guest.flights, ({ direction }) => direction).flatMap((flights) => {
    const fresh = differenceBy(flights, journeysOf(records, id).flat(), flightKey);
    if (fresh.length === 0) return [];
    const unclear = flights.find((flight) => isRefusal(legCalled(records, flight, 0)));
    if (unclear) {
      const reason = `${flightWords(unclear)} has two legs. Clear it here, and choose one in Flights.`;
      return fault(unclear.direction === 'in' ? 'flightIn' : 'flightOut', unclear.number, reason);
    }
    const was = differenceBy(legsReplaced(records, id, flights), guest.flights, flightKey);
    // An outdated file must not undo a rebooking.
    const brokenLeg = findBrokenLeg(records, fresh);
    if (brokenLeg && was.length > 0) {
      const reason = `${flightWords(brokenLeg)} is ${outlookOf(brokenLeg).state}`;
      return { kept: [`${reason}, so they stay on ${listed(was.map(flightWords))}.`] };
    }
    return { to: { flights }, lines: [moved(was.map(flightWords), flights.map(flightWords))] };
  });
