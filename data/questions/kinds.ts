import { ADMINS, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, inAudience, type Mention } from '../frame/mentions';
import { audienceAndAdmins, redactAudience } from '../people/audience';
import { addDays } from '../time/day';
import { storedAnswer } from './questions';
import type { Question, QuestionAnswer } from './records';

const question: KindRules<Question> = {
  readers: audienceAndAdmins,
  redaction: { isRequired: () => true, redactFields: redactAudience },
  mentions: [inAudience('audience', 'place')],
  copy: (record, { move }) => ({ ...record, dueOn: addDays(record.dueOn, move.days), edits: {} }),
};

/** Of two rows for one person, the one that stays keeps its own answer. */
const oneAnswerEach: Mention<QuestionAnswer> = {
  tie: 'detail',
  pass: (record, heirs, records) =>
    storedAnswer(records, record.questionId, heirs.get(record.memberId) ?? '') ? null : record,
};

const questionAnswer: KindRules<QuestionAnswer> = {
  readers: ({ memberId }) => [ADMINS, memberKey(memberId)],
  mentions: [oneAnswerEach, belongsTo('memberId', 'detail')],
};

export const questionKinds = { question, questionAnswer };
