import { z } from 'zod';

import { linkTo } from '../desk/links';
import { type Alert, offlineCommand, serverCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { opens } from '../frame/keys';
import { mergeChanges } from '../frame/records';
import { refuse } from '../frame/refusal';
import { speaksFor } from '../parties/parties';
import { keysOf } from '../people/access';
import { audienceSchema, checkSetsStand, currentAudience } from '../people/audience';
import { nameOf, NOT_ON_TRIP } from '../people/members';
import { dotted } from '../text/join';
import { tripOf } from '../trips/trip';
import { chasing, pushableOn } from '../updates/chasing';
import { recipientsOf } from '../updates/recipients';
import {
  answersQuestion,
  askingsOf,
  isUnanswered,
  questionsInOrder,
  storedAnswer,
} from './questions';
import { answerValueSchema, checkChoices, questionSchema } from './schema';
import { describeAnswerFields, describeDue, describeQuestionFields, questionName } from './words';

const MAX_QUESTIONS = 30;

const questionGone = refuse('That question has been deleted');
const whichQuestion = z.object({ id: recordIdSchema });

const ask = offlineCommand({
  input: questionSchema,
  who: 'admin',
  decide(records, fields, { actor, madeAt, newId }) {
    if (questionsInOrder(records).length >= MAX_QUESTIONS) {
      return refuse(`A trip holds at most ${MAX_QUESTIONS} questions`);
    }
    const audience = currentAudience(fields.audience, records);
    const alert: Alert = {
      topic: 'personal',
      memberIds: recipientsOf({ audience, createdBy: actor.id }, records).map(({ id }) => id),
      link: linkTo.answers,
      title: `A question: ${tripOf(records).name}`,
      body: fields.text,
      urgent: false,
    };
    return (
      checkChoices(fields) ??
      checkSetsStand(records, fields.audience) ?? {
        put: [{ ...fields, kind: 'question', id: newId(), audience, askedAt: madeAt, edits: {} }],
        alerts: [alert],
      }
    );
  },
  describe: (records, fields) => ({
    title: 'Ask a question',
    typed: describeQuestionFields(fields, records),
  }),
});

const edit = offlineCommand({
  input: editSchema(questionSchema.extend({ audience: audienceSchema })),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    const stored = records.question[id];
    if (!stored) return questionGone;
    const { edited, notices } = decideEdit(records, stored, asked, context);
    const audience = currentAudience(edited.audience, records);
    return (
      checkChoices(edited) ??
      checkSetsStand(records, edited.audience) ??
      mergeChanges({ put: [{ ...edited, audience }] }, notices)
    );
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${questionName(records, id)}`,
    typed: describeQuestionFields(to, records),
  }),
});

const remove = offlineCommand({
  input: whichQuestion,
  who: 'admin',
  decide: (records, { id }) => ({
    remove: [
      { kind: 'question', id },
      { kind: 'chase', id },
      ...Object.values(records.questionAnswer).filter(({ questionId }) => questionId === id),
    ],
  }),
  describe: (records, { id }) => ({ title: `Delete ${questionName(records, id)}`, typed: [] }),
});

const answer = offlineCommand({
  input: whichQuestion.extend({
    memberId: recordIdSchema,
    was: answerValueSchema,
    value: answerValueSchema,
  }),
  who: 'member',
  decide(records, { id: questionId, memberId, was, value }, context) {
    const [question, member] = [records.question[questionId], records.member[memberId]];
    if (!speaksFor(records, context.actor, memberId)) return refuse('You cannot answer for them');
    if (!member) return refuse(NOT_ON_TRIP);
    if (!question || !opens(keysOf(member, records), question.audience)) {
      return refuse(`${member.name} is no longer asked that`);
    }
    if (value !== '' && !answersQuestion(question, value)) {
      return refuse('That is no longer one of the choices', 'value');
    }
    const stored = storedAnswer(records, questionId, memberId) ?? {
      kind: 'questionAnswer',
      id: context.newId(),
      questionId,
      memberId,
      value: '',
      edits: {},
    };
    const { edited, notices } = decideEdit(
      records,
      stored,
      { from: { value: was }, to: { value } },
      context,
    );
    return mergeChanges({ put: [edited] }, notices);
  },
  describe: (records, { id, memberId, value }) => ({
    title: `Answer ${questionName(records, id)} for ${nameOf(records, memberId)}`,
    typed: describeAnswerFields({ value }),
  }),
});

const remind = serverCommand({
  input: whichQuestion,
  who: 'admin',
  gather: (outside, _input, records) => pushableOn(outside, records, 'personal'),
  decide(records, { id }, { facts: pushable, now }) {
    const [question, trip] = [records.question[id], tripOf(records)];
    if (!question) return questionGone;
    const silent = askingsOf(records, question)
      .filter(isUnanswered)
      .map(({ member }) => member);
    if (silent.length === 0) return refuse('Everyone has answered');
    return chasing(records, silent, {
      id,
      pushable,
      at: now,
      topic: 'personal',
      link: linkTo.answers,
      title: `Your answer is needed: ${trip.name}`,
      body: dotted(question.text, describeDue(question, trip, now)),
    });
  },
});

export const questionCommands = {
  'question.ask': ask,
  'question.edit': edit,
  'question.delete': remove,
  'question.answer': answer,
  'question.remind': remind,
};
