import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { groupKey } from '../frame/keys';
import { applyChanges, type Changes, mergeChanges, type TripRecords } from '../frame/records';
import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { formatNameOrCount, getMemberNames } from '../people/memberNames';
import { MAX_MEMBERS } from '../people/members';
import type { Member } from '../people/records';
import { listed } from '../text/join';
import { countOf, countOfPeople } from '../text/plural';
import { findNamed, nameKey } from '../text/sameName';
import { keptForItsPeople } from './dissolving';
import { groupListOf, groupsOf } from './groups';
import { groupGone, joining, leaving, placePeople } from './placing';
import { type Group, MAX_GROUPS_EACH } from './records';
import { groupFieldsSchema, MAX_GROUPS } from './schema';
import { seriesOf } from './series';
import { describeGroupFields, groupName } from './words';

const groupIdsSchema = z.array(recordIdSchema).max(MAX_GROUPS_EACH);

const newGroupSchema = groupFieldsSchema.extend({
  memberIds: z.array(recordIdSchema).max(MAX_MEMBERS),
});

export type NewGroup = z.infer<typeof newGroupSchema>;

function checkName(records: TripRecords, name: string, ownId?: string): Refusal | undefined {
  const twin = findNamed(Object.values(records.group), name);
  return twin && twin.id !== ownId
    ? refuse(`There is already a group called ${twin.name}`, 'name')
    : undefined;
}

/** Puts people in groups by name, making those that do not exist. */
function fillGroups(
  records: TripRecords,
  wanted: NewGroup[],
  newId: () => string,
): Changes | Refusal {
  const known = new Map(Object.values(records.group).map(({ id, name }) => [nameKey(name), id]));
  const put: Group[] = [];
  const moves = wanted.flatMap(({ memberIds, ...fields }) => {
    const key = nameKey(fields.name);
    const id = known.get(key) ?? newId();
    if (!known.has(key)) put.push({ ...fields, kind: 'group', id, edits: {} });
    known.set(key, id);
    return joining(id, memberIds);
  });
  if (known.size > MAX_GROUPS) return refuse(`A trip holds at most ${MAX_GROUPS} groups`);

  const placed = placePeople(applyChanges(records, { put }), moves);
  return isRefusal(placed) ? placed : mergeChanges({ put }, placed);
}

const add = offlineCommand({
  input: newGroupSchema,
  who: 'admin',
  decide: (records, group, { newId }) =>
    checkName(records, group.name) ?? fillGroups(records, [group], newId),
  describe: (records, { name, memberIds }) => ({
    title: `Add ${name}`,
    typed: [{ label: 'People', text: listed(getMemberNames(records, memberIds)) }],
  }),
});

const split = offlineCommand({
  input: z.object({ groups: z.array(newGroupSchema).min(1).max(MAX_GROUPS) }),
  who: 'admin',
  decide: (records, { groups }, { newId }) => fillGroups(records, groups, newId),
  describe: (records, { groups }) => ({
    title: `Split into ${countOf(groups.length, 'group')}`,
    typed: groups.map(({ name, memberIds }) => ({
      label: name,
      text: formatNameOrCount(records, memberIds),
    })),
  }),
});

function checkEdited(records: TripRecords, group: Group, people: Member[]): Refusal | undefined {
  if (people.length > (group.capacity ?? Infinity)) {
    return refuse(
      `It already has ${countOfPeople(people.length)}. Take someone out first.`,
      'capacity',
    );
  }
  const series = seriesOf(group);
  for (const { id, name } of series ? people : []) {
    const rival = groupsOf(records, id).find(
      (other) => other.id !== group.id && seriesOf(other) === series,
    );
    if (rival) return refuse(`${name} is also in ${rival.name}`, 'standsAlone');
  }
  return undefined;
}

const edit = offlineCommand({
  input: editSchema(groupFieldsSchema),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    const list = groupListOf(records, id);
    if (!list) return groupGone;
    const { edited, notices } = decideEdit(records, list.group, asked, context);
    return (
      checkName(records, edited.name, id) ??
      checkEdited(records, edited, list.people) ??
      mergeChanges({ put: [edited] }, notices)
    );
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${groupName(records, id)}`,
    typed: describeGroupFields(to),
  }),
});

const place = offlineCommand({
  input: z.object({
    moves: z
      .array(z.object({ memberId: recordIdSchema, join: groupIdsSchema, leave: groupIdsSchema }))
      .max(MAX_MEMBERS),
  }),
  who: 'admin',
  decide: (records, { moves }) => placePeople(records, moves),
  describe(records, { moves }) {
    const named = (way: 'join' | 'leave'): string =>
      listed(uniq(moves.flatMap((move) => move[way])).map((id) => groupName(records, id)));
    const lines = [
      { label: 'Into', text: named('join') },
      { label: 'Out of', text: named('leave') },
    ];
    const who = formatNameOrCount(
      records,
      moves.map(({ memberId }) => memberId),
    );
    return { title: `Change the groups of ${who}`, typed: lines.filter(({ text }) => text) };
  },
});

const remove = offlineCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'admin',
  decide(records, { id }) {
    const memberIds = groupListOf(records, id)?.people.map((member) => member.id) ?? [];
    const emptied = placePeople(records, leaving(id, memberIds));
    if (isRefusal(emptied)) return emptied;
    return mergeChanges(emptied, {
      put: keptForItsPeople(records, groupKey(id)),
      remove: [{ kind: 'group', id }],
    });
  },
  describe: (records, { id }) => ({ title: `Delete ${groupName(records, id)}`, typed: [] }),
});

export const groupCommands = {
  'group.add': add,
  'group.split': split,
  'group.edit': edit,
  'group.place': place,
  'group.delete': remove,
};
