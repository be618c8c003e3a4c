import { clamp } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';

import { AudienceField } from '@/components/fields/AudienceField';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { DayField } from '@/components/fields/DayField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { editBetween } from '@/data/frame/edit';
import { EVERYONE } from '@/data/frame/keys';
import { questionsInOrder } from '@/data/questions/questions';
import { answerForms, type QuestionFields } from '@/data/questions/records';
import { questionSchema } from '@/data/questions/schema';
import { answerFormNames, usualQuestions } from '@/data/questions/words';
import { addDays, daysBetween } from '@/data/time/day';
import { dayAt } from '@/data/time/zoned';
import { useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { Deleted } from '../shared/Deleted';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';

const forms = answerForms.map((value) => ({ value, label: answerFormNames[value] }));

export function QuestionEditorScreen({
  route: { params },
}: ScreenProps<'QuestionEditor'>): ReactElement {
  const { tripId, trip, records } = useTrip();
  const today = dayAt(useNow(), trip.timeZone);
  const [question] = useState(questionsInOrder(records).find(({ id }) => id === params.questionId));
  const dueOn = addDays(today, clamp(daysBetween(today, trip.startDate) - 1, 0, 7));
  const initial: QuestionFields = question ?? {
    text: '',
    form: 'choice',
    choices: '',
    audience: [EVERYONE],
    dueOn,
  };
  const form = useFields({
    schema: questionSchema,
    initial,
    send: (fields) =>
      queueCommand(
        tripId,
        question
          ? {
              name: 'question.edit',
              input: { id: question.id, ...editBetween<QuestionFields>(question, fields) },
            }
          : { name: 'question.ask', input: fields },
      ),
    onDone: useGoBack(),
  });
  if (params.questionId && !question) return <Deleted what="question" />;

  return (
    <FormPage
      eyebrow={trip.name}
      title={question ? 'Edit question' : 'Ask a question'}
      detail="Answers reach only that person, their party’s lead and the organisers."
      form={form}
      submitLabel={question ? 'Save question' : 'Ask'}
    >
      {!question && (
        <FieldFrame label="Usual questions">
          <ChipRow label="Usual questions">
            {Object.entries(usualQuestions).map(([label, usual]) => (
              <Chip
                key={label}
                label={label}
                onPress={() =>
                  (['text', 'form', 'choices'] as const).forEach((name) =>
                    form.field(name).onChange(usual[name]),
                  )
                }
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      <TextField {...form.field('text')} label="Question" icon={ClipboardList} />
      <ChoiceChips {...form.field('form')} label="Answer with" options={forms} />
      {form.values.form === 'choice' && (
        <TextField
          {...form.field('choices')}
          label="Choices"
          multiline
          hint={
            question ? 'One to a line. Anyone whose choice goes is asked again.' : 'One to a line.'
          }
        />
      )}
      <AudienceField {...form.field('audience')} label="Who to ask" roster={records} />
      <DayField {...form.field('dueOn')} label="Due" />
    </FormPage>
  );
}
