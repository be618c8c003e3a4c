import { compact, difference, uniqBy } from 'es-toolkit';

import { idsFrom } from '../../frame/ids';
import { applyChanges, type TripRecords } from '../../frame/records';
import { isRefusal, type Refusal } from '../../frame/refusal';
import type { Member } from '../../people/records';
import { roomsOf } from '../../rooms/beds';
import { hotelsOf } from '../../rooms/nights';
import type { HotelFields } from '../../rooms/records';
import { hotelName } from '../../rooms/words';
import { nameKey } from '../../text/sameName';
import type { ListedGuest } from '../reading/guest';
import type { ListReading, RowProblem } from '../reading/people';
import { hostsIn, type NamedHost } from './compareHosts';
import { comparePerson } from './comparePerson';
import { reportMissingRoomNumber } from './comparePlaces';
import { combined, type Difference } from './difference';
import { makePlaces, newHotelsIn } from './making';
import { type GuestRow, type Identities, type Lookalike, matchRows } from './matching';
import { groupCalled, roomCalled } from './named';
import { getRemovedNameHashes, hashName } from './removedNames';

/** `id` is the member's, and is empty for someone new. */
export type ComparedRow = Difference & { id: string; guest: GuestRow };

export type ComparedList = {
  rows: ComparedRow[];
  problems: RowProblem[];
  lookalikes: Lookalike[];
  /** Travellers who are on the trip and not in the file. */
  absent: Member[];
  /** Rows of people who were removed or replaced since an earlier import. They are not in `rows`. */
  removedGuests: GuestRow[];
  notStaff: NamedHost[];
  hotels: HotelFields[];
  refusal: Refusal | undefined;
};

export type ImportAnswers = { identities: Identities; hotel: string; makesHosts: boolean };

/** The hotel of a room that the file gives none for. Empty where there are several to choose from. */
export function likeliestHotel(records: TripRecords, people: ListedGuest[]): string {
  const [only = 'Hotel', rival] = uniqBy(
    compact([...hotelsOf(records).map(({ name }) => name), ...people.map(({ hotel }) => hotel)]),
    nameKey,
  );
  return rival ? '' : only;
}

/** Sets a list beside the trip. It changes nothing. */
export function compareList(
  records: TripRecords,
  actor: Member,
  reading: ListReading,
  answers: ImportAnswers,
): ComparedList {
  const usualHotel = answers.hotel.trim() || likeliestHotel(records, reading.people);
  function housed(guest: GuestRow, id: string): GuestRow {
    if (guest.hotel || !guest.room) return guest;
    const own = roomsOf(records, id).find(({ number }) => nameKey(number) === nameKey(guest.room));
    return { ...guest, hotel: usualHotel || (own ? hotelName(records, own.hotelId) : '') };
  }

  const { matched, lookalikes, absent } = matchRows(
    records,
    reading,
    answers.identities,
    (row, { id }) => {
      const guest = housed(row, id);
      const isAllKnown =
        (!guest.room || roomCalled(records, guest)) &&
        guest.groups.every((name) => groupCalled(records, name));
      const { lines, kept } = comparePerson({ records, staged: records, id, guest }, () => []);
      return Boolean(isAllKnown) && lines.length + kept.length === 0;
    },
  );
  const unambiguousGuests = difference(
    reading.people,
    lookalikes.map(({ guest }) => guest),
  );
  const removedNameHashes = new Set(getRemovedNameHashes(records));
  const removedGuests = unambiguousGuests.filter((guest) => {
    const isConfirmedNew = answers.identities[guest.row] === null;
    return !matched.has(guest) && !isConfirmedNew && removedNameHashes.has(hashName(guest.name));
  });
  const rows = difference(unambiguousGuests, removedGuests).map((guest) => {
    const id = matched.get(guest)?.id ?? '';
    return { id, guest: housed(guest, id) };
  });

  const coming = rows
    .filter(({ id, guest }) => guest.rsvp !== 'declined' || records.member[id]?.rsvp === 'joined')
    .map(({ id, guest }) => ({ ...guest, id }));
  const hotels = newHotelsIn(records, coming);
  const made = makePlaces(records, coming, hotels, {
    actor,
    facts: undefined,
    now: 0,
    madeAt: 0,
    seq: 0,
    newId: idsFrom('0'),
  });
  const staged = isRefusal(made) ? records : applyChanges(records, made);
  const { compareHost, notStaff } = hostsIn(records, rows, answers.makesHosts);

  return {
    rows: rows.map((row) => {
      const comparison = { records, staged, ...row };
      const differences = [
        comparePerson(comparison, compareHost),
        ...reportMissingRoomNumber(comparison),
      ];
      return { ...row, ...combined(differences) };
    }),
    problems: reading.problems,
    lookalikes,
    absent,
    removedGuests,
    notStaff,
    hotels,
    refusal: isRefusal(made) ? made : undefined,
  };
}
