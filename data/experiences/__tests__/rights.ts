import { MEMBERS, NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

const [which, whose] = [{ itemId: someId }, { itemId: someId, memberId: someId }];

export default [
  ['experience.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['experience.lift', ORGANISERS, { id: someId }, 'offline'],
  ['experience.reveal', NO_PHONE, { id: someId }],
  ['place.claim', MEMBERS, which],
  ['place.giveUp', MEMBERS, which],
  ['place.give', ORGANISERS, { ...which, memberIds: [someId], mayWait: false }, 'offline'],
  ['place.promote', ORGANISERS, whose, 'offline'],
  ['place.takeBack', ORGANISERS, whose, 'offline'],
];
