import type { EditMarks } from '../frame/edit';
import type { Key } from '../frame/keys';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';

export const answerForms = ['choice', 'yesNo', 'text'] as const;

export type QuestionFields = {
  text: string;
  form: (typeof answerForms)[number];
  /** One to a line. */
  choices: string;
  audience: Key[];
  dueOn: Day;
};

export type Question = QuestionFields & {
  kind: 'question';
  id: string;
  askedAt: Instant;
  edits: EditMarks<QuestionFields>;
};

/** One person's answer to one question. Its edit mark says who gave it. */
export type QuestionAnswer = {
  kind: 'questionAnswer';
  id: string;
  questionId: string;
  memberId: string;
  value: string;
  edits: EditMarks<{ value: string }>;
};

export type QuestionsRecord = Question | QuestionAnswer;

export const noQuestionsRecords = { question: {}, questionAnswer: {} };
