import { difference } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { groupsOf } from '../groups/groups';
import { seriesOf } from '../groups/series';
import type { Member } from '../people/records';
import { roomsOf } from '../rooms/beds';
import { roomName } from '../rooms/words';
import { companionsOf, isChild, partyOf } from './parties';

export const CHILD_NEEDS_ADULT = 'A child needs a named adult';

/** For a child who is coming after all. */
export function checkAdultIsComing(records: TripRecords, id: string): Refusal | undefined {
  const lead = records.member[records.companion[id]?.leadId ?? ''];
  return isChild(records, id) && lead?.rsvp === 'declined'
    ? refuse(`${CHILD_NEEDS_ADULT}, and ${lead.name} is not coming`)
    : undefined;
}

/** A child's row may not become one that has an account or leads a party. */
export function checkChildMerge(records: TripRecords, rows: Member[]): Refusal | undefined {
  const child = rows.find(({ id }) => isChild(records, id));
  const adult = rows.find(({ id, uid }) => uid !== null || companionsOf(records, id).length > 0);
  return child && adult && refuse(`${child.name} is a child, and ${adult.name} is not`);
}

/** Where a party has been split by hand: its coach or table, or a child's room with none of its adults. */
export function partedIn(records: TripRecords, member: Member): string[] {
  const party = partyOf(records, member.id);
  const adults = party.filter(({ id }) => !isChild(records, id));
  const leadsGroups = groupsOf(records, party[0]?.id ?? member.id);
  const groups = difference(groupsOf(records, member.id), leadsGroups).filter((group) =>
    leadsGroups.some((other) => seriesOf(group) && seriesOf(other) === seriesOf(group)),
  );
  const rooms = difference(
    isChild(records, member.id) ? roomsOf(records, member.id) : [],
    adults.flatMap(({ id }) => roomsOf(records, id)),
  );
  return [...groups.map(({ name }) => name), ...rooms.map(roomName)];
}
