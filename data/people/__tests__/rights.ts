import { MEMBERS, NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

import { noDetails } from '../details';

export default [
  ['member.carryProfile', NO_PHONE, {}, 'archived'],
  ['member.setRole', ORGANISERS, { memberId: someId, role: 'coadmin' }],
  ['member.add', ORGANISERS, { people: [{ ...noDetails, name: 'Ola' }] }, 'offline'],
  ['member.setRsvp', ORGANISERS, { memberId: someId, rsvp: 'declined' }, 'offline'],
  ['member.remove', ORGANISERS, { memberIds: [someId] }],
  ['member.edit', ORGANISERS, { memberId: someId, from: {}, to: {} }, 'offline'],
  ['member.keepApart', ORGANISERS, { memberId: someId, otherId: someId }, 'offline'],
  ['member.merge', ORGANISERS, { memberId: someId, otherId: someId }],
  ['member.replace', ORGANISERS, { memberId: someId, substitute: someId }],
  ['member.leave', MEMBERS, {}, 'archived'],
];
