import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { nameOf } from '@/data/people/members';
import { answerInput, storedAnswer } from '@/data/questions/questions';
import { answerValueSchema, MAX_ANSWER_LENGTH } from '@/data/questions/schema';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { Deleted } from '../shared/Deleted';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';

const schema = z.object({
  value: answerValueSchema.min(1, 'Write an answer, even if it is “None”'),
});

export function WrittenAnswerScreen({ route }: ScreenProps<'WrittenAnswer'>): ReactElement {
  const { questionId, memberId } = route.params;
  const { tripId, records: current, isViewingAs } = useTrip();
  const [records] = useState(current);
  const form = useFields({
    schema,
    initial: { value: storedAnswer(records, questionId, memberId)?.value ?? '' },
    send: ({ value }) =>
      queueCommand(tripId, {
        name: 'question.answer',
        input: answerInput(records, questionId, memberId, value),
      }),
    onDone: useGoBack(),
  });
  const question = records.question[questionId];
  if (!question || isViewingAs) return <Deleted what="question" />;

  return (
    <FormPage
      eyebrow={nameOf(records, memberId)}
      title={question.text}
      form={form}
      submitLabel="Save answer"
    >
      <TextField
        {...form.field('value')}
        label="Your answer"
        multiline
        autoFocus
        limit={MAX_ANSWER_LENGTH}
      />
      <Callout icon={EyeOff} title="For the organisers" detail="Other travellers do not see it." />
    </FormPage>
  );
}
