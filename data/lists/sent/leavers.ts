import type { FollowUp } from '../../frame/followUps';
import { applyChanges, type Changes, type TripRecords } from '../../frame/records';
import { normalizeText } from '../../text/search';
import type { Leaver, SentList } from '../records';
import { ownerMark, ownerOf } from './imprint';

const ownersOnLists = ({ sentList }: TripRecords): Set<string> =>
  new Set(Object.values(sentList).flatMap(({ lines }) => lines.map(ownerOf)));

/** Nobody can send these again, so they would keep their leavers' names for good. */
const listsOfDeletedHotels = ({ sentList, hotel }: TripRecords): SentList[] =>
  Object.values(sentList).filter(({ id }) => {
    const hotelId = /^rooming-(.+)/.exec(id)?.[1];
    return hotelId && !hotel[hotelId];
  });

/** A supplier needs the name of whoever was dropped, so it is kept until every list has said so. */
export const keepLeavers: FollowUp = (records, before) => {
  const tables = ['member', 'sentList', 'hotel'] as const;
  if (tables.every((kind) => records[kind] === before[kind])) return {};
  const ended = listsOfDeletedHotels(records);
  const owners = ownersOnLists(applyChanges(records, { remove: ended }));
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
    remove: [...ended, ...Object.values(records.leaver).filter((leaver) => !isOnAList(leaver))],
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
