import { difference } from 'es-toolkit';

import { catchUp, emptyCopy } from '@/data/frame/copy';
import { opens } from '@/data/frame/keys';
import { accessByUser } from '@/data/people/access';

import { referencesTo } from './soundness';

/** Paths that may hold any member's id: names, organisers, and a traveller's own sharing wish. */
const PUBLIC_PATH = /^(member\.id|item\.organiserIds|headcount\.counterIds|roomNeeds\.shareWith)/;

/** The members whom `memberId` may know more of than a name, computed without the product's views. */
function getRelatedIds(records, memberId) {
  const getLeadId = (id) => records.companion[id]?.leadId ?? id;
  const members = Object.values(records.member);
  const partyIds = members
    .map(({ id }) => id)
    .filter((id) => getLeadId(id) === getLeadId(memberId));
  const beds = Object.values(records.bed);
  const roomIds = beds.filter((bed) => partyIds.includes(bed.memberId)).map(({ roomId }) => roomId);
  const hostings = Object.values(records.hosting);
  return [
    ...partyIds,
    ...members.filter(({ role }) => role !== 'traveller').map(({ id }) => id),
    ...beds.filter(({ roomId }) => roomIds.includes(roomId)).map((bed) => bed.memberId),
    ...hostings.filter(({ id }) => partyIds.includes(id)).map(({ hostId }) => hostId),
    ...hostings.filter(({ hostId }) => hostId === memberId).map(({ id }) => id),
  ];
}

/** On a discreet trip, the paths in `documents` at which a traveller can read an unrelated member's id. */
export function findLeakedPaths(records, documents) {
  if (records.booking.booking?.privacy !== 'discreet') return [];
  return [...accessByUser(records).values()]
    .filter(({ role }) => role === 'traveller')
    .flatMap(({ memberId, keys }) => {
      const readable = documents.filter(({ readers }) => opens(keys, readers));
      const unrelatedIds = difference(
        Object.keys(records.member),
        getRelatedIds(records, memberId),
      );
      return referencesTo(unrelatedIds, catchUp(emptyCopy, readable).records);
    })
    .filter((path) => !PUBLIC_PATH.test(path));
}
