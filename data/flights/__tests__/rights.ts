import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

import { usualRules } from '../transfers';

const [legId, memberIds, side, rules] = [someId, [someId], 'arrival', usualRules.arrival];
const offer = { how: 'add', itemId: null, side, startAt: 0, rules };

export default [
  [
    'leg.add',
    ORGANISERS,
    { number: 'BA1', date: '2027-06-03', direction: 'in', memberIds, typed: {} },
    'offline',
  ],
  ['leg.edit', ORGANISERS, { legId, from: {}, to: {} }, 'offline'],
  ['leg.setPeople', ORGANISERS, { legId, add: [], remove: [] }, 'offline'],
  ['leg.delete', ORGANISERS, { legId }, 'offline'],
  ['leg.markMet', ORGANISERS, { legId, side, memberIds, isMet: true }, 'offline'],
  [
    'leg.rebook',
    ORGANISERS,
    { fromLegId: legId, alsoLegIds: [], toLegId: legId, memberIds, offers: [], tell: true },
    'offline',
  ],
  ['leg.report', NO_PHONE, { answers: [] }],
  ['ownWay.set', ORGANISERS, { memberIds, way: 'in', isOwnWay: true }, 'offline'],
  ['transfer.plan', ORGANISERS, { side, rules, runs: [] }, 'offline'],
  ['transfer.change', ORGANISERS, { legId, memberIds, offer }, 'offline'],
];
