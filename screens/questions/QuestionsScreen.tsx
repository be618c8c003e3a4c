import { sumBy } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { describeAudience } from '@/data/people/audience';
import {
  askingsOf,
  isUnanswered,
  overdueAnswers,
  questionsInOrder,
} from '@/data/questions/questions';
import { describeDue } from '@/data/questions/words';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../shared/PlainPage';

export function QuestionsScreen({ navigation }: ScreenProps<'Questions'>): ReactElement {
  const { tripId, trip, records, canEdit } = useTrip();
  const now = useNow();
  const rows = useMemo(
    () =>
      questionsInOrder(records).map((question) => {
        const askings = askingsOf(records, question);
        return { question, asked: askings.length, owed: askings.filter(isUnanswered).length };
      }),
    [records],
  );
  const overdue = useMemo(() => overdueAnswers(records, now).length, [records, now]);

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Questions"
      action={
        rows.length > 0
          ? {
              icon: Share,
              label: 'Send answers',
              onPress: () => navigation.navigate('List', { tripId, listId: 'answers' }),
            }
          : undefined
      }
      footer={
        canEdit && (
          <ActionButton
            icon={Plus}
            label="Ask a question"
            onPress={() => navigation.navigate('QuestionEditor', { tripId })}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <NothingYet
          icon={ClipboardList}
          title="No questions yet"
          detail="Ask for shirt sizes, menu choices or access needs, and see who has yet to answer."
        />
      ) : (
        <>
          <TallyRow>
            <TallyTile value={sumBy(rows, ({ asked, owed }) => asked - owed)} label="Answered" />
            <TallyTile value={sumBy(rows, ({ owed }) => owed)} label="To come" />
            <TallyTile value={overdue} label="Overdue" alarm={overdue > 0} />
          </TallyRow>
          <View>
            <GroupLabel label="Asked" note="Answered" />
            {rows.map(({ question, asked, owed }) => (
              <QuotaRow
                key={question.id}
                title={question.text}
                detail={dotted(
                  describeAudience(question.audience, records),
                  describeDue(question, trip, now),
                )}
                taken={asked - owed}
                total={asked}
                onPress={() => navigation.navigate('Question', { tripId, questionId: question.id })}
              />
            ))}
          </View>
        </>
      )}
    </PlainPage>
  );
}
