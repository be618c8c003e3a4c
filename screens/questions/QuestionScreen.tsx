import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { ListHeading } from '@/components/ui/ListHeading';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { describeCompanion } from '@/data/parties/parties';
import { describeAudience } from '@/data/people/audience';
import {
  answerTotals,
  type Asking,
  askingsOf,
  isOverdue,
  isUnanswered,
  questionsInOrder,
} from '@/data/questions/questions';
import type { Question } from '@/data/questions/records';
import { describeDue } from '@/data/questions/words';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import { countOf, countOfPeople } from '@/data/text/plural';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { Deleted } from '../shared/Deleted';
import { EditOrDelete } from '../shared/EditOrDelete';
import { menuButton } from '../shared/menuButton';
import { PersonRow } from '../shared/PersonRow';
import { PlainPage } from '../shared/PlainPage';
import { ChaseButton } from '../updates/ChaseButton';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const question = questionsInOrder(useTrip().records).find(
    ({ id }) => id === route.params.questionId,
  );
  return question ? <QuestionPage question={question} /> : <Deleted what="question" />;
}

function QuestionPage({ question }: { question: Question }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const now = useNow();
  const sheets = useSheets<'menu' | 'delete'>();
  const { id, text } = question;
  const [owed, given] = useMemo(
    () => partition(askingsOf(records, question), isUnanswered),
    [records, question],
  );
  const due = describeDue(question, trip, now);

  const renderRow = (asking: Asking): ReactElement => (
    <>
      {asking === owed[0] && (
        <ListHeading label="Yet to answer" note={countOfPeople(owed.length)} />
      )}
      {asking === given[0] && <ListHeading label="Answered" note={countOfPeople(given.length)} />}
      <PersonRow
        member={asking.member}
        detail={asking.answer ?? describeCompanion(records, asking.member.id)}
        onPress={() => navigate('Answers', { tripId, memberId: asking.member.id })}
      />
    </>
  );

  return (
    <PlainPage
      eyebrow={dotted(describeAudience(question.audience, records), due)}
      title={opening(text, 80)}
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        canEdit &&
        owed.length > 0 && (
          <ChaseButton
            label={`Remind ${countOfPeople(owed.length)}`}
            title="Remind those yet to answer"
            order={{ name: 'question.remind', input: { id } }}
            last={records.chase[id]}
            people={owed.map(({ member }) => member)}
            text={`${trip.name}: please answer “${text}” in Awayside. ${due}.`}
          />
        )
      }
    >
      <LongList
        rows={[...owed, ...given]}
        keyOf={({ member }) => member.id}
        renderRow={renderRow}
        header={
          <>
            <TallyRow>
              <TallyTile value={given.length} label="Answered" />
              <TallyTile
                value={owed.length}
                label="To come"
                alarm={owed.length > 0 && isOverdue(question, trip, now)}
              />
            </TallyRow>
            <View>
              {answerTotals(question, given).map(({ choice, total }) => (
                <QuotaRow key={choice} title={choice} taken={total} total={given.length} />
              ))}
            </View>
          </>
        }
        empty={
          <NothingYet
            icon={Users}
            title="Nobody is asked"
            detail="Edit the question to choose who answers it."
          />
        }
      />
      <EditOrDelete
        sheets={sheets}
        what="question"
        consequence={`Erases it with its ${countOf(given.length, 'answer')}. This cannot be undone.`}
        order={{ name: 'question.delete', input: { id } }}
        onEdit={() => navigate('QuestionEditor', { tripId, questionId: id })}
      />
    </PlainPage>
  );
}
