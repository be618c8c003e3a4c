import { NO_PHONE } from '@/test/support/rights';

const input = { countryCode: 'MC', summary: 'Calm', source: 'FCDO', url: null, updatedAt: 0 };

export default [['advice.store', NO_PHONE, input, 'archived']];
