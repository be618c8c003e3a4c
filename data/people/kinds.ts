import { compact, uniq } from 'es-toolkit';

import { ADMINS, EVERYONE, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inList } from '../frame/mentions';
import type { TripRecords } from '../frame/records';
import { invitedMember } from './person';
import type { Contact, Emergency, Member, Memo, Stay } from './records';

export const everyoneOnceJoined = ({ id }: { id: string }, records: TripRecords): Key[] =>
  records.member[id]?.rsvp === 'joined' ? [EVERYONE] : [ADMINS];

const member: KindRules<Member> = {
  readers: () => [EVERYONE],
  // So that neither a role nor an account ever passes on.
  own: { tie: 'detail', join: (heirs) => heirs },
  copy: ({ id, name }) => invitedMember(id, name),
};

const contact: KindRules<Contact> = {
  readers: everyoneOnceJoined,
  own: { tie: 'detail' },
  copy: (record) => ({ ...record, isOwn: false }),
};

const stay: KindRules<Stay> = {
  readers: everyoneOnceJoined,
  own: { tie: 'detail' },
  // What a profile supplied is for this trip. It reaches a copy when they join that.
  copy: (record) => (record.isOwn ? { ...record, isOwn: false, dietary: '' } : record),
};

const emergency: KindRules<Emergency> = {
  readers: () => [ADMINS],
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
