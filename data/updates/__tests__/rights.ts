import { NO_PHONE, ORGANISERS, someId } from '@/test/support/rights';

const count = { headcountId: someId };
const mark = { ...count, memberId: someId, presence: 'here' };
const news = { announcementId: someId };

export default [
  ['announcement.post', ORGANISERS, { body: 'Coach at 9', urgent: false }],
  ['announcement.release', NO_PHONE, news, 'archived'],
  ['announcement.sendNow', ORGANISERS, news],
  ['announcement.correct', ORGANISERS, { ...news, body: 'Coach at 10', was: 'Coach at 9' }],
  ['announcement.pin', ORGANISERS, { ...news, isPinned: true }],
  ['announcement.withdraw', ORGANISERS, news],
  ['announcement.remind', ORGANISERS, news],
  ['headcount.open', ORGANISERS, { label: 'Coach' }],
  ['headcount.callRoll', ORGANISERS, { id: someId, label: 'Coach' }, 'offline'],
  ['headcount.ask', ORGANISERS, count],
  ['headcount.mark', ORGANISERS, mark, 'offline'],
  ['headcount.unmark', ORGANISERS, { ...mark, by: someId }, 'offline'],
  ['headcount.chase', ORGANISERS, count],
  ['headcount.close', ORGANISERS, count, 'offline'],
  ['headcount.storeResult', NO_PHONE, count, 'archived'],
];
