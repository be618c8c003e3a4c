import { uniq } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { ActionButton } from '@/components/ui/ActionButton';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { wardsOf } from '@/data/parties/parties';
import { askingsFor, isOverdue, isUnanswered } from '@/data/questions/questions';
import { describeDue } from '@/data/questions/words';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PersonGone } from '../people/PersonGone';
import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { AnswerField } from './AnswerField';

/** One person's questions, with their party's. An admin can open anyone's and answer for them. */
export function AnswersScreen({ route: { params } }: ScreenProps<'Answers'>): ReactElement {
  const { trip, records, me, amAdmin } = useTrip();
  const [now, goBack] = [useNow(), useGoBack()];
  const member = amAdmin && params.memberId ? records.member[params.memberId] : me;
  if (!member) return <PersonGone />;

  const askings = askingsFor(records, member);
  const owed = askings.filter(isUnanswered).length;
  const isParty = wardsOf(records, member.id).length > 0;

  return (
    <PlainPage
      eyebrow={member.id === me.id ? trip.name : 'Answering for'}
      title={member.id === me.id ? 'Your answers' : member.name}
      detail={dotted(
        owed > 0 ? `${owed} to give` : 'Nothing owed',
        'Other travellers do not see them',
      )}
      footer={
        <ActionButton
          variant={owed > 0 ? 'outline' : 'lime'}
          label={owed > 0 ? 'Finish later' : 'Done'}
          onPress={goBack}
        />
      }
    >
      {askings.length === 0 && (
        <NothingYet
          icon={ClipboardList}
          title="No questions"
          detail="Anything that the organisers ask appears here."
        />
      )}
      {uniq(askings.map(({ question }) => question)).map((question) => {
        const its = askings.filter((asking) => asking.question === question);
        const isLate = isOverdue(question, trip, now);
        return (
          <Panel key={question.id}>
            <CardHead eyebrow={describeDue(question, trip, now)} title={question.text}>
              {its.some(isUnanswered) ? (
                <StateTag
                  label={isLate ? 'Overdue' : 'To answer'}
                  tone={isLate ? 'alarm' : 'lime'}
                />
              ) : (
                <StateTag label="Answered" />
              )}
            </CardHead>
            {its.map((asking) => (
              <AnswerField
                key={asking.member.id}
                {...asking}
                label={isParty ? asking.member.name : 'Answer'}
              />
            ))}
          </Panel>
        );
      })}
    </PlainPage>
  );
}
