import { byTables } from '../frame/byTables';
import type { Roster } from '../people/access';
import { byName } from '../people/members';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import type { Group } from './records';

export type GroupList = { group: Group; people: Member[] };

const groupIndex = byTables(['placing', 'group', 'member'], (roster) => {
  const lists = new Map<string, GroupList>(
    byName(Object.values(roster.group)).map((group) => [group.id, { group, people: [] }]),
  );
  const byMember = new Map<string, Group[]>();
  for (const member of getParticipants(roster)) {
    byMember.set(member.id, []);
    for (const id of roster.placing[member.id]?.groupIds ?? []) lists.get(id)?.people.push(member);
  }
  for (const { group, people } of lists.values()) {
    for (const { id } of people) byMember.get(id)?.push(group);
  }
  return { lists, inOrder: [...lists.values()], byMember };
});

/** Every group with its people, both by name. */
export const groupLists = (roster: Roster): GroupList[] => groupIndex(roster).inOrder;

export const groupListOf = (roster: Roster, groupId: string): GroupList | undefined =>
  groupIndex(roster).lists.get(groupId);

export const groupsOf = (roster: Roster, memberId: string): Group[] =>
  groupIndex(roster).byMember.get(memberId) ?? [];

/** "Coach A · Table 4". */
export const describeGroups = (roster: Roster, memberId: string): string =>
  dotted(...groupsOf(roster, memberId).map(({ name }) => name));

export const freePlaces = ({ group, people }: GroupList): number =>
  (group.capacity ?? Infinity) - people.length;
