import { NO_PHONE } from '@/test/support/rights';

export default [
  ['account.erase', NO_PHONE, { uid: 'ola', email: '', name: '', phoneE164: '' }, 'archived'],
];
