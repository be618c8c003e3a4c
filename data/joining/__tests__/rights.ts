import { ANYONE, NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['member.join', NO_PHONE, { code: 'ABC234' }],
  ['invitation.answer', ANYONE, { memberId: someId, rsvp: 'joined' }],
  ['invitation.send', NO_PHONE, { memberIds: [someId], appUrl: 'awayside://' }],
  ['door.set', ORGANISERS, { admits: 'roster' }],
  ['joinRequest.approve', ORGANISERS, { uids: ['ola'] }],
  ['joinRequest.turnDown', ORGANISERS, { uids: ['ola'] }],
  ['joinRequest.withdraw', ANYONE, {}, 'archived'],
];
