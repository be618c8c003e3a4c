import { ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['package.add', ORGANISERS, { name: 'Gold', includes: '', bought: 60 }, 'offline'],
  ['package.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['package.give', ORGANISERS, { moves: [] }, 'offline'],
  ['package.delete', ORGANISERS, { id: someId }, 'offline'],
];
