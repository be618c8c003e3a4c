import { groupBy, omit, sortBy } from 'es-toolkit';

import type { Edit } from '../frame/edit';
import { nameKey } from '../text/sameName';
import { normalizeText } from '../text/search';
import type { RoomList } from './beds';
import type { Room, RoomFields } from './records';

export const numberTaken = (number: string): string => `There is already a room ${number}`;

/** The ids of the rooms that have the same number as another in their hotel. */
export function withRepeatedNumbers(rooms: Room[]): Set<string> {
  const numbered = rooms.filter(({ number }) => number !== '');
  const byDoor = groupBy(numbered, ({ hotelId, number }) => `${hotelId} ${nameKey(number)}`);
  return new Set(
    Object.values(byDoor).flatMap((same) => (same.length > 1 ? same.map(({ id }) => id) : [])),
  );
}

type Numbering = { edits: (Edit<RoomFields> & { id: string })[]; faults: Record<string, string> };

/** Parts the numbers typed down a list into those that can be saved and those that repeat another. */
export function sortNumbers(rooms: Room[], typed: Record<string, string>): Numbering {
  const numberOf = (room: Room): string => typed[room.id]?.trim() ?? room.number;
  const changed = rooms.filter((room) => numberOf(room) !== room.number);
  const repeated = withRepeatedNumbers(rooms.map((room) => ({ ...room, number: numberOf(room) })));
  const clashing = changed.filter(({ id }) => repeated.has(id));
  if (clashing.length === 0) {
    const edits = changed.map((room) => ({
      id: room.id,
      from: { number: room.number },
      to: { number: numberOf(room) },
    }));
    return { edits, faults: {} };
  }

  // Those rooms keep their old numbers, which others may have been counting on.
  const faults = Object.fromEntries(clashing.map((room) => [room.id, numberTaken(numberOf(room))]));
  const rest = sortNumbers(rooms, omit(typed, Object.keys(faults)));
  return { edits: rest.edits, faults: { ...faults, ...rest.faults } };
}

/** As a receptionist reads them out: those still to be numbered first, by their people's names. */
export const deskOrder = (lists: RoomList[]): RoomList[] =>
  sortBy(lists, [
    ({ room }) => Number(room.number !== ''),
    ({ people }) => Number(people.length === 0),
    ({ people }) => normalizeText(people[0]?.name ?? ''),
  ]);
