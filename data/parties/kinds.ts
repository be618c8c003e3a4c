import { ADMINS, type Key, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Mention } from '../frame/mentions';
import type { TripRecords } from '../frame/records';
import { partyOf } from './parties';
import type { Companion } from './records';

export const partyAndAdmins = ({ id }: { id: string }, records: TripRecords): Key[] => [
  ADMINS,
  ...partyOf(records, id).map((member) => memberKey(member.id)),
];

/** Only a merge passes the lead on. `settleParties` sees to a party whose lead has gone. */
const ledByHeir: Mention<Companion> = {
  tie: 'detail',
  pass(record, heirs) {
    const leadId = heirs.get(record.leadId);
    return leadId ? { ...record, leadId } : record;
  },
};

const companion: KindRules<Companion> = {
  readers: partyAndAdmins,
  own: { tie: 'detail', join: (heirs, leavers) => (leavers.isChild ? leavers : heirs) },
  mentions: [ledByHeir],
  copy: (record) => record,
};

export const partyKinds = { companion };
