import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { describeAudience } from '../people/audience';
import type { Instant } from '../time/instant';
import { formatDay } from '../time/words';
import type { Trip } from '../trips/records';
import { isOverdue } from './questions';
import type { Question, QuestionFields } from './records';

export const answerFormNames: Record<QuestionFields['form'], string> = {
  choice: 'A choice',
  yesNo: 'Yes or no',
  text: 'Text',
};

export const questionName = ({ question }: TripRecords, id: string): string =>
  question[id] ? `“${question[id].text}”` : 'a question';

export const describeDue = (question: Question, trip: Trip, now: Instant): string =>
  `${isOverdue(question, trip, now) ? 'Was due' : 'Due'} ${formatDay(question.dueOn)}`;

export const describeQuestionFields = (
  fields: Partial<QuestionFields>,
  records: TripRecords,
): Description['typed'] =>
  typedLines<QuestionFields>(fields, {
    text: ['Question'],
    form: ['Answer with', (form) => answerFormNames[form]],
    choices: ['Choices'],
    audience: ['Ask', (audience) => describeAudience(audience, records)],
    dueOn: ['Due', formatDay],
  });

export const describeAnswerFields = (fields: { value?: string }): Description['typed'] =>
  typedLines<{ value: string }>(fields, { value: ['Answer'] });

export const usualQuestions: Record<string, Pick<QuestionFields, 'text' | 'form' | 'choices'>> = {
  'Shirt size': { text: 'What size of shirt?', form: 'choice', choices: 'XS\nS\nM\nL\nXL\nXXL' },
  Menu: { text: 'Which main course?', form: 'choice', choices: 'Meat\nFish\nVegetarian' },
  Access: { text: 'Any access needs?', form: 'text', choices: '' },
  Terms: { text: 'Do you accept the booking terms?', form: 'yesNo', choices: '' },
};
