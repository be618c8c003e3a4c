import { concernsOf } from '@/data/desk/needsYou';
import { refTo } from '@/data/desk/stances';

import { june, newId } from '../../samples';

const news = ({ id }) => ({ announcementId: id('announcement') });
const count = ({ id }) => ({ headcountId: id('headcount') });
const newCount = ({ of, id, audience }) => ({
  label: 'Coach',
  audience: audience(),
  occasionId: of([null, id('item')]),
});
const mark = (can) => ({
  ...count(can),
  memberId: can.id('member'),
  presence: can.of(['here', 'away']),
});
const concern = ({ records, of }) => refTo(of(concernsOf(records, june(2, '12:00'))));
const question = ({ id }) => ({ id: id('question') });

export const updateGestures = {
  'announcement.post': ({ text, flip, of, time, audience }) => ({
    body: text(),
    urgent: flip(),
    audience: audience(),
    sendAt: of([null, time()]),
  }),
  'announcement.sendNow': ({ id }) => ({ announcementId: id('scheduled') }),
  'announcement.correct'({ one, text }) {
    const { id, body } = one('announcement');
    return { announcementId: id, was: body, body: text() };
  },
  'announcement.pin': (can) => ({ ...news(can), isPinned: can.flip() }),
  'announcement.withdraw': news,
  'announcement.remind': news,

  'headcount.open': newCount,
  'headcount.callRoll': (can) => ({ ...newCount(can), id: newId() }),
  'headcount.ask': count,
  'headcount.mark': mark,
  'headcount.unmark': (can) => ({ ...mark(can), by: can.me }),
  'headcount.chase': count,
  'headcount.close': count,

  'question.ask': ({ text, audience, day }) => ({
    text: text(),
    form: 'text',
    choices: '',
    audience: audience(),
    dueOn: day(),
  }),
  'question.edit': ({ edit, one, text, audience }) =>
    edit(one('question'), { text: text(), audience: audience() }),
  'question.answer': (can) => ({
    ...question(can),
    memberId: can.of([can.me, can.id('member')]),
    was: '',
    value: can.text(),
  }),
  'question.remind': question,
  'question.delete': question,

  'concern.snooze': (can) => ({ ...concern(can), until: can.time() }),
  'concern.wake': concern,
  'concern.take': (can) => ({ ...concern(can), fromId: null }),
  'concern.handBack': concern,
};
