import { inRange } from 'es-toolkit';
import { z } from 'zod';

import { type Refusal, refuse } from '../frame/refusal';
import { audienceSchema } from '../people/audience';
import { optionalText, requiredText } from '../text/schemas';
import { daySchema } from '../time/day';
import { choicesOf } from './questions';
import { answerForms, type QuestionFields } from './records';

export const MAX_ANSWER_LENGTH = 1000;
const MAX_CHOICES = 30;

export const questionSchema = z.object({
  text: requiredText(300, 'Write the question'),
  form: z.enum(answerForms),
  choices: optionalText(MAX_ANSWER_LENGTH),
  audience: audienceSchema.min(1, 'Choose who to ask'),
  dueOn: daySchema('Choose a due date'),
});

export const answerValueSchema = optionalText(MAX_ANSWER_LENGTH);

export const checkChoices = (question: QuestionFields): Refusal | undefined =>
  question.form === 'choice' && !inRange(choicesOf(question).length, 2, MAX_CHOICES + 1)
    ? refuse(`Give 2 to ${MAX_CHOICES} choices, one to a line`, 'choices')
    : undefined;
