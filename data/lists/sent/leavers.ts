import type { FollowUp } from '../../frame/followUps';
import { applyChanges, type Changes, type TripRecords } from '../../frame/records';
import { findFixture } from '../../sport/fixtures/fixtures';
import { normalizeText } from '../../text/search';
import type { Leaver, SentList } from '../records';
import { ownerMark, ownerOf } from './imprint';

const ownersOnLists = ({ sentList }: TripRecords): Set<string> =>
  new Set(Object.values(sentList).flatMap(({ lines }) => lines.map(ownerOf)));

/** True if the list's hotel or fixture has gone. It cannot be sent again to release its leavers. */
function isOrphanedList({ id }: SentList, records: TripRecords): boolean {
  const [, listType, subjectId = ''] = /^(rooming|passes)-(.+)/.exec(id) ?? [];
  if (listType === 'rooming') return !records.hotel[subjectId];
  const isRestorable = subjectId in records.itemTombstone;
  return listType === 'passes' && !findFixture(records, subjectId) && !isRestorable;
}

/** A supplier needs the name of whoever was dropped, so it is kept until every list has said so. */
export const keepLeavers: FollowUp = (records, before) => {
  const tables = ['member', 'sentList', 'hotel'] as const;
  const isUnchanged = tables.every((kind) => records[kind] === before[kind]);
  const orphanedLists = Object.values(records.sentList).filter((list) =>
    isOrphanedList(list, records),
  );
  if (isUnchanged && orphanedLists.length === 0) return {};
  const owners = ownersOnLists(applyChanges(records, { remove: orphanedLists }));
  const isOnAList = ({ id }: { id: string }): boolean => owners.has(ownerMark(id));
  return {
    put: Object.values(before.member)
      .filter((member) => !records.member[member.id] && isOnAList(member))
      .map(({ id, name }) => ({
        kind: 'leaver',
        id,
        name,
        email: before.contact[id]?.email ?? '',
      })),
    remove: [
      ...orphanedLists,
      ...Object.values(records.leaver).filter((leaver) => !isOnAList(leaver)),
    ],
  };
};

/** A line of someone whom the trip has forgotten keeps only its plain cells, such as the room. */
export function withoutForgotten(sent: SentList, { member, leaver, item }: TripRecords): SentList {
  const known = new Set([member, leaver, item].flatMap(Object.keys).map(ownerMark));
  return {
    ...sent,
    lines: sent.lines.map((line) =>
      known.has(ownerOf(line)) ? line : line.replace(/^\w+|#\w+/g, ''),
    ),
  };
}

/** For an account that is being deleted, given the trip once they are off it. */
export function forgottenByLists(
  records: TripRecords,
  { email, name }: Pick<Leaver, 'email' | 'name'>,
): Changes {
  const remove = Object.values(records.leaver).filter(
    (leaver) =>
      (email !== '' && leaver.email === email) ||
      normalizeText(leaver.name) === normalizeText(name),
  );
  const after = applyChanges(records, { remove });
  return {
    remove,
    put: Object.values(records.sentList).map((sent) => withoutForgotten(sent, after)),
  };
}
