import { compact, difference, partition, uniq } from 'es-toolkit';

import type { FollowUp } from '../frame/followUps';
import { removing } from '../frame/handOver';
import { applyChanges, type Changes, mergeChanges, type TripRecords } from '../frame/records';
import { declineMembers } from '../people/declining';
import type { Member } from '../people/records';
import { listed } from '../text/join';
import { companionsOf, isChild, type Parties } from './parties';

const isComing = (member?: Member): boolean => member !== undefined && member.rsvp !== 'declined';

const nextLeadAmong = (records: Parties, companions: Member[]): Member | undefined =>
  companions.find((member) => isComing(member) && !isChild(records, member.id));

const ledBy = (records: Parties, leadId: string, members: Member[]): Changes => ({
  put: members.map(({ id }) => ({ kind: 'companion', id, leadId, isChild: isChild(records, id) })),
  remove: compact([records.companion[leadId]]),
});

function settleParty(records: TripRecords, leadId: string): Changes {
  const [lead, companions] = [records.member[leadId], companionsOf(records, leadId)];
  if (isComing(lead)) {
    // A merge can leave a lead in a party, their own included.
    const above = records.companion[leadId];
    return above ? ledBy(records, above.leadId, companions) : {};
  }
  const next = nextLeadAmong(records, companions);
  if (next) return ledBy(records, next.id, [...companions, ...compact([lead])]);

  const [children, adults] = partition(
    companions.map(({ id }) => id),
    (id) => isChild(records, id),
  );
  if (!lead) {
    return mergeChanges(removing(records, children), {
      remove: adults.map((id) => ({ kind: 'companion', id })),
    });
  }
  return declineMembers(records, companions.filter(isComing));
}

/** When a lead goes, another adult of the party takes over. With none, the children go too. */
export const settleParties: FollowUp = (records) =>
  uniq(Object.values(records.companion).map(({ leadId }) => leadId)).reduce<Changes>(
    (soFar, leadId) => mergeChanges(soFar, settleParty(applyChanges(records, soFar), leadId)),
    {},
  );

/** What becomes of the children of these people if they go, or nothing if they have none. */
export function describeChildrenLeft(records: Parties, leavers: Member[]): string {
  const sentences = leavers.flatMap((leaver) => {
    const staying = difference(companionsOf(records, leaver.id), leavers);
    const names = staying.filter(({ id }) => isChild(records, id)).map(({ name }) => name);
    if (names.length === 0) return [];
    const next = nextLeadAmong(records, staying);
    return next
      ? `${next.name} becomes the named adult of ${listed(names)}.`
      : `The same goes for ${listed(names)}, who cannot come without a named adult.`;
  });
  return sentences.join(' ');
}
