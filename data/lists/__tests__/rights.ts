import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

export default [
  ['list.import', ORGANISERS, { people: [], hotels: [], sizes: [], seenIds: [], newHosts: [] }],
  ['list.markSent', ORGANISERS, { id: 'dietary', headings: [], words: [], lines: [] }, 'offline'],
  ['itinerary.mail', NO_PHONE, { memberIds: [someId] }],
];
