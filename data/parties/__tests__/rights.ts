import { MEMBERS, ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['party.place', ORGANISERS, { leadId: someId, memberId: null, name: 'Leo', isChild: true }],
  ['party.release', ORGANISERS, { memberId: someId }],
  ['party.editDetails', MEMBERS, { memberId: someId, from: {}, to: {} }, 'offline'],
];
