import { compact, difference, partition, uniq } from 'es-toolkit';

import { applyChanges, type Changes, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { formatNameOrCount } from '../people/memberNames';
import { checkIsParticipant } from '../people/participants';
import { groupListOf } from './groups';
import { MAX_GROUPS_EACH, type Placing } from './records';
import { withGroups } from './series';

export type GroupMove = { memberId: string; join: string[]; leave: string[] };

export const groupGone: Refusal = refuse('That group has been deleted');

export const joining = (groupId: string, memberIds: string[]): GroupMove[] =>
  memberIds.map((memberId) => ({ memberId, join: [groupId], leave: [] }));

export const leaving = (groupId: string, memberIds: string[]): GroupMove[] =>
  memberIds.map((memberId) => ({ memberId, join: [], leave: [groupId] }));

function placingsAfter(records: TripRecords, moves: GroupMove[]): Placing[] {
  const placings = new Map<string, Placing>();
  for (const { memberId: id, join, leave } of moves) {
    const held = (placings.get(id) ?? records.placing[id])?.groupIds ?? [];
    const groupIds = withGroups(difference(held, leave), join, records.group);
    placings.set(id, { kind: 'placing', id, groupIds });
  }
  return [...placings.values()];
}

/** Makes all of the moves or none, so two people can change places between full coaches. */
export function placePeople(records: TripRecords, moves: GroupMove[]): Changes | Refusal {
  const joiners = moves.filter(({ join }) => join.length > 0);
  const [absent] = compact(joiners.map(({ memberId }) => checkIsParticipant(records, memberId)));
  if (absent) return absent;

  const [put, remove] = partition(
    placingsAfter(records, moves),
    ({ groupIds }) => groupIds.length > 0,
  );
  const busiest = put.find(({ groupIds }) => groupIds.length > MAX_GROUPS_EACH);
  if (busiest) {
    return refuse(
      `${formatNameOrCount(records, [busiest.id])} can be in at most ${MAX_GROUPS_EACH} groups`,
    );
  }

  const after = applyChanges(records, { put, remove });
  for (const groupId of uniq(joiners.flatMap(({ join }) => join))) {
    const list = groupListOf(after, groupId);
    if (!list) return groupGone;
    const { name, capacity } = list.group;
    if (capacity !== null && list.people.length > capacity) {
      return refuse(`${name} takes ${capacity}, and that would make ${list.people.length}`);
    }
  }
  return { put, remove };
}

/** The moves that undo these, back into the coach that someone left by joining another. */
export const groupMovesBack = (records: TripRecords, moves: GroupMove[]): GroupMove[] =>
  placingsAfter(records, moves).map(({ id, groupIds: after }) => {
    const before = records.placing[id]?.groupIds ?? [];
    return { memberId: id, join: difference(before, after), leave: difference(after, before) };
  });

/** Someone in a full group gives up their place, and takes the one that the newcomer leaves. */
export function changingPlaces(
  records: TripRecords,
  groupId: string,
  newcomerIds: string[],
  memberId: string,
): GroupMove[] {
  const moves = joining(groupId, newcomerIds);
  return [...moves, ...groupMovesBack(records, moves).map((move) => ({ ...move, memberId }))];
}
