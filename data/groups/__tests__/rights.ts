import { ORGANISERS, someId } from '@/test/support/rights';

const group = { name: 'Coach A', capacity: 49, standsAlone: false, memberIds: [] };

export default [
  ['group.add', ORGANISERS, group, 'offline'],
  ['group.split', ORGANISERS, { groups: [group] }, 'offline'],
  ['group.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['group.place', ORGANISERS, { moves: [] }, 'offline'],
  ['group.delete', ORGANISERS, { id: someId }, 'offline'],
];
