import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['announcement.post', ORGANISERS, { body: 'Coach at 9', urgent: false }],
  ['headcount.open', ORGANISERS, { label: 'Coach' }],
  ['headcount.close', ORGANISERS, { headcountId: someId }],
  ['headcount.storeResult', NO_PHONE, { headcountId: someId }, 'archived'],
];
