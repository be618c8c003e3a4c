import { ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['booking.edit', ORGANISERS, { from: {}, to: {} }, 'offline'],
  ['booking.setPrivacy', ORGANISERS, { privacy: 'open' }],
  ['affiliation.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['host.assign', ORGANISERS, { moves: [] }],
  ['register.setTerms', ORGANISERS, { prices: {} }],
  [
    'register.approve',
    ORGANISERS,
    { memberId: someId, value: 1, approver: 'Jo', reason: 'Policy' },
  ],
];
