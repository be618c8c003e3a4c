import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

const row = { id: 'kin-', causeIds: [someId] };

export default [
  ['concern.snooze', ORGANISERS, { ...row, until: 1 }, 'offline'],
  ['concern.wake', ORGANISERS, row, 'offline'],
  ['concern.take', ORGANISERS, { ...row, fromId: null }, 'offline'],
  ['concern.handBack', ORGANISERS, row, 'offline'],
  ['unread.note', NO_PHONE, {}, 'archived'],
];
