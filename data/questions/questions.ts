import { compact, intersection, keyBy, sortBy, uniq } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { InputOf } from '../frame/commands';
import { opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { selfAndWards } from '../parties/parties';
import { keysOf } from '../people/access';
import { listAudienceMembers } from '../people/audience';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import type { Trip } from '../trips/records';
import { tripOf } from '../trips/trip';
import type { Question, QuestionAnswer, QuestionFields } from './records';

/** One question that one person is asked, with their answer if they have given one. */
export type Asking = { question: Question; member: Member; answer: string | undefined };

export function choicesOf({ form, choices }: Pick<QuestionFields, 'form' | 'choices'>): string[] {
  if (form === 'yesNo') return ['Yes', 'No'];
  return form === 'text' ? [] : uniq(compact(choices.split('\n').map((line) => line.trim())));
}

export const questionsInOrder = byTables(['question'], ({ question }) =>
  sortBy<Question>(Object.values(question), ['dueOn', 'askedAt', 'text']),
);

const answerIndex = byTables(['questionAnswer'], ({ questionAnswer }) =>
  keyBy(Object.values(questionAnswer), ({ questionId, memberId }) => `${questionId} ${memberId}`),
);

export const storedAnswer = (
  records: TripRecords,
  questionId: string,
  memberId: string,
): QuestionAnswer | undefined => answerIndex(records)[`${questionId} ${memberId}`];

export const answersQuestion = (question: Question, value: string): boolean =>
  question.form === 'text' ? value !== '' : choicesOf(question).includes(value);

/** A choice that has since been taken away is no answer. */
function askingOf(records: TripRecords, question: Question, member: Member): Asking {
  const value = storedAnswer(records, question.id, member.id)?.value ?? '';
  return { question, member, answer: answersQuestion(question, value) ? value : undefined };
}

/** Everyone whom a question asks, by name. */
export const askingsOf = (records: TripRecords, question: Question): Asking[] =>
  intersection(getParticipants(records), listAudienceMembers(question.audience, records)).map(
    (member) => askingOf(records, question, member),
  );

/** All that is asked of one person and of those in their care, the soonest due first. */
export const askingsFor = (records: TripRecords, member: Member): Asking[] =>
  questionsInOrder(records).flatMap((question) =>
    selfAndWards(records, member)
      .filter((each) => each.rsvp !== 'declined' && opens(keysOf(each, records), question.audience))
      .map((each) => askingOf(records, question, each)),
  );

export const isUnanswered = ({ answer }: Asking): boolean => answer === undefined;

export const answersOwedBy = (records: TripRecords, member: Member): Asking[] =>
  askingsFor(records, member).filter(isUnanswered);

/** A question is due by the end of its day, in the trip's zone. */
export const isOverdue = ({ dueOn }: Question, { timeZone }: Trip, now: Instant): boolean =>
  dayAt(now, timeZone) > dueOn;

export const overdueAnswers = (records: TripRecords, now: Instant): Asking[] =>
  questionsInOrder(records)
    .filter((question) => isOverdue(question, tripOf(records), now))
    .flatMap((question) => askingsOf(records, question).filter(isUnanswered));

export const answerTotals = (
  question: Question,
  askings: Asking[],
): { choice: string; total: number }[] =>
  choicesOf(question).map((choice) => ({
    choice,
    total: askings.filter(({ answer }) => answer === choice).length,
  }));

/** It names the answer that it replaces, so that two people who answer at once meet as a conflict. */
export const answerInput = (
  records: TripRecords,
  id: string,
  memberId: string,
  value: string,
): InputOf<'question.answer'> => ({
  id,
  memberId,
  was: storedAnswer(records, id, memberId)?.value ?? '',
  value,
});
