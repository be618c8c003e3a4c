import { compact, keyBy, partition, union } from 'es-toolkit';

import { isDiscreet } from '../clients/booking';
import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { describeGroups, groupLists } from '../groups/groups';
import { packageLists, packageOf } from '../packages/packages';
import { describeCompanion } from '../parties/parties';
import { lodgingTables } from '../rooms/nights';
import { withoutRoom } from '../rooms/unhoused';
import { describeRoom } from '../rooms/words';
import { dotted } from '../text/join';
import { opening } from '../text/opening';
import { searchBy } from '../text/search';
import { rosterTables } from './access';
import { byName, isAdmin, roleNames } from './members';
import type { Member } from './records';

export type RosterRow = { member: Member; detail: string; searchText: string; phoneE164: string };

export type RosterFilter = { id: string; label: string; rows: RosterRow[] };

const rowTables = [...lodgingTables, ...rosterTables, 'contact', 'stay', 'affiliation'] as const;

export const rosterRows = byTables(rowTables, (records): RosterRow[] =>
  byName(Object.values(records.member)).map((member) => {
    const { id, name, role, rsvp } = member;
    const { email, phoneE164 = '' } = records.contact[id] ?? {};
    const places = dotted(describeRoom(records, id), describeGroups(records, id));
    const diet = records.stay[id]?.dietary ?? '';
    // An organiser's role is on their tag, where a traveller has their RSVP.
    const standing = rsvp === 'joined' && !isAdmin(role) && roleNames[role];
    return {
      member,
      phoneE164,
      detail: dotted(describeCompanion(records, id), places || standing, opening(diet)),
      searchText: dotted(
        name,
        places,
        packageOf(records, id)?.name,
        records.affiliation[id]?.company,
        diet,
        isAdmin(role) && roleNames[role],
        email,
      ),
    };
  }),
);

/** Those who have declined are in the whole list and their own, and in no other. */
export function getRosterFilters(records: TripRecords, forAdmin: boolean): RosterFilter[] {
  const all = rosterRows(records);
  const [declined, coming] = partition(all, ({ member }) => member.rsvp === 'declined');
  const filter = (id: string, label: string, holds: (member: Member) => unknown): RosterFilter => ({
    id,
    label,
    rows: coming.filter(({ member }) => holds(member)),
  });
  const rowOf = keyBy(all, ({ member }) => member.id);
  const setFilter = (set: { id: string; name: string; people: Member[] }): RosterFilter => ({
    id: set.id,
    label: set.name,
    rows: compact(set.people.map(({ id }) => rowOf[id])),
  });
  const detailFilters = [
    filter('diet', 'Diets', ({ id }) => records.stay[id]?.dietary),
    ...groupLists(records).map(({ group, people }) => setFilter({ ...group, people })),
    ...packageLists(records).map(setFilter),
  ];
  // On a discreet trip a traveller lacks other members' details, so these counts would be wrong.
  const hasAllDetails = forAdmin || !isDiscreet(records);

  return [
    { id: 'all', label: 'All', rows: all },
    filter('joined', 'Joined', ({ rsvp }) => rsvp === 'joined'),
    filter('invited', 'Invited', ({ rsvp }) => rsvp === 'invited'),

    filter('noRoom', 'No room', ({ id }) => forAdmin && withoutRoom(records).has(id)),
    ...(hasAllDetails ? detailFilters : []),
    { id: 'declined', label: 'Declined', rows: declined },
    filter('organisers', 'Organisers', ({ role }) => isAdmin(role)),
    filter(
      'noKin',
      'No emergency contact',
      ({ id }) => forAdmin && !records.emergency[id]?.phoneE164,
    ),
  ];
}

/** Fewer digits than this are more likely a room. */
const FEWEST_PHONE_DIGITS = 4;

export function searchRoster<Row extends RosterRow>(rows: Row[], query: string): Row[] {
  const byText = searchBy(rows, query, ({ searchText }) => searchText);
  const digits = query.replace(/\(0\)|[\s()+.-]/g, '').replace(/^0+/, '');
  if (digits.length < FEWEST_PHONE_DIGITS) return byText;
  return union(
    byText,
    rows.filter(({ phoneE164 }) => phoneE164.includes(digits)),
  );
}
