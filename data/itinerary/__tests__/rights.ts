import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';
import { RACE } from '@/test/support/samples';

export default [
  ['item.add', ORGANISERS, RACE, 'offline'],
  ['item.edit', ORGANISERS, { itemId: someId, from: {}, to: {} }, 'offline'],
  ['item.delete', ORGANISERS, { itemId: someId }, 'offline'],
  ['item.restore', ORGANISERS, { itemId: someId, fields: RACE, sortIndex: 0 }, 'offline'],
  ['item.purge', NO_PHONE, { itemId: someId }, 'archived'],
  ['item.repeat', ORGANISERS, { itemId: someId, days: ['2027-06-04'], pass: null }, 'offline'],
  ['item.place', ORGANISERS, { itemId: someId, afterIds: [], day: '2027-06-04' }, 'offline'],
  ['item.sortDay', ORGANISERS, { day: '2027-06-04' }, 'offline'],
  ['item.tell', ORGANISERS, { itemId: someId }],
];
