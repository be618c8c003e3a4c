import { ANYONE, NO_PHONE, ORGANISERS, OWNER, someId } from '@/test/support/rights';
import { MONACO } from '@/test/support/samples';

export default [
  ['trip.create', ANYONE, MONACO],
  ['trip.copy', ANYONE, { ...MONACO, fromTripId: someId, withPeople: false }],
  ['trip.advance', NO_PHONE, {}],
  ['trip.edit', ORGANISERS, { from: {}, to: {}, items: 'keep' }, 'offline'],
  ['trip.archive', OWNER, {}, 'archived'],
  ['trip.restore', OWNER, {}, 'archived'],
  ['trip.handOver', OWNER, { memberId: someId }, 'archived'],
  ['trip.delete', OWNER, {}, 'archived'],
  ['trip.erase', NO_PHONE, {}, 'archived'],
  ['invite.renew', ORGANISERS, {}],
];
