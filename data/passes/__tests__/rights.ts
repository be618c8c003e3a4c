import { ORGANISERS, someId } from '@/test/support/rights';

const row = { area: '', gate: '', block: '7B', row: '22', first: 1, last: 30, packageId: null };

export default [
  [
    'allotment.add',
    ORGANISERS,
    { itemId: someId, admission: 'seats', allotments: [row] },
    'offline',
  ],
  ['allotment.edit', ORGANISERS, { id: someId, from: {}, to: {} }, 'offline'],
  ['allotment.delete', ORGANISERS, { id: someId }, 'offline'],
  ['pass.assign', ORGANISERS, { itemId: someId, moves: [] }, 'offline'],
  [
    'pass.handOver',
    ORGANISERS,
    { passId: someId, memberId: someId, isHandedOver: true },
    'offline',
  ],
  [
    'pass.setReferences',
    ORGANISERS,
    { allotmentId: someId, number: 1, references: ['A'] },
    'offline',
  ],
];
