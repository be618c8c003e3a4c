import { compact, uniq } from 'es-toolkit';

import { guestsHostedBy } from '../clients/hosts';
import { contactReaders, groupOrSelfAndHost } from '../clients/privacy';
import { ADMINS, EVERYONE, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inList } from '../frame/mentions';
import { partyAndAdmins } from '../parties/kinds';
import { carerIdOf, isChild } from '../parties/parties';
import { invitedMember } from './person';
import type { Contact, Emergency, Member, Memo, Stay } from './records';

const member: KindRules<Member> = {
  readers: (record, records) =>
    isChild(records, record.id) ? partyAndAdmins(record, records) : [EVERYONE],
  // So that neither a role nor an account ever passes on.
  own: { tie: 'detail', join: (heirs) => heirs },
  copy: ({ id, name }) => invitedMember(id, name),
};

const contact: KindRules<Contact> = {
  readers: contactReaders,
  // A host's `readers` lists their guests.
  redaction: { isRequired: ({ id }, records) => guestsHostedBy(records, id).length > 0 },
  own: { tie: 'detail' },
  copy: (record) => ({ ...record, isOwn: false }),
};

const stay: KindRules<Stay> = {
  readers: groupOrSelfAndHost,
  own: { tie: 'detail' },
  // What a profile supplied is for this trip. It reaches a copy when they join that.
  copy: (record) => (record.isOwn ? { ...record, isOwn: false, dietary: '' } : record),
};

const emergency: KindRules<Emergency> = {
  // A lead fills it in for those who have no profile of their own.
  readers: ({ id }, records) => [ADMINS, ...compact([carerIdOf(records, id)]).map(memberKey)],
  copy: (record) => (record.isOwn ? { ...record, isOwn: false, name: '', phoneE164: '' } : record),
  own: {
    tie: 'detail',
    join: (heirs, leavers) => (heirs.name || heirs.phoneE164 ? heirs : leavers),
  },
};

const memo: KindRules<Memo> = {
  readers: () => [ADMINS],
  own: {
    tie: 'detail',
    join: (heirs, leavers) => ({
      ...heirs,
      notes: uniq(compact([heirs.notes, leavers.notes])).join('\n'),
    }),
  },
  mentions: [inList('distinctIds', 'detail')],
};

export const peopleKinds = { member, contact, stay, emergency, memo };
