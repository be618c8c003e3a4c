import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { PickerField } from '@/components/fields/PickerField';
import { ListRow } from '@/components/ui/ListRow';
import { answerInput, type Asking, choicesOf } from '@/data/questions/questions';
import { useQueue } from '@/hooks/useQueue';
import { useTrip } from '@/hooks/useTrip';

/** A choice is saved as it is tapped. Text has a page of its own. */
export function AnswerField({
  question,
  member,
  answer,
  label,
}: Asking & { label: string }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, isViewingAs } = useTrip();
  const queue = useQueue();

  if (isViewingAs)
    return <ListRow title={answer ?? 'No answer yet'} detail={label} hairline={false} />;
  if (question.form === 'text') {
    return (
      <PickerField
        label={label}
        icon={Pencil}
        value={answer}
        placeholder="Write an answer"
        onPress={() =>
          navigate('WrittenAnswer', { tripId, questionId: question.id, memberId: member.id })
        }
      />
    );
  }
  return (
    <ChoiceChips
      label={label}
      options={choicesOf(question).map((value) => ({ value, label: value }))}
      value={answer}
      onChange={(value) =>
        queue({
          name: 'question.answer',
          input: answerInput(records, question.id, member.id, value),
        })
      }
    />
  );
}
