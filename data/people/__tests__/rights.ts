import { MEMBERS, NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['member.join', NO_PHONE, { code: 'ABC234' }],
  ['member.carryProfile', NO_PHONE, {}, 'archived'],
  ['member.setRole', ORGANISERS, { memberId: someId, role: 'coadmin' }],
  ['member.remove', ORGANISERS, { memberId: someId }],
  ['member.leave', MEMBERS, {}, 'archived'],
];
