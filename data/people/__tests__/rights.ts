import { MEMBERS, NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

import { noDetails } from '../details';

export default [
  ['member.join', NO_PHONE, { code: 'ABC234' }],
  ['member.carryProfile', NO_PHONE, {}, 'archived'],
  ['member.setRole', ORGANISERS, { memberId: someId, role: 'coadmin' }],
  ['member.add', ORGANISERS, { people: [{ ...noDetails, name: 'Ola' }] }, 'offline'],
  ['member.setRsvp', ORGANISERS, { memberId: someId, rsvp: 'declined' }, 'offline'],
  ['member.remove', ORGANISERS, { memberIds: [someId] }],
  ['member.leave', MEMBERS, {}, 'archived'],
];
