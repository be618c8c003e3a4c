import { keyBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import type { Member } from '@/data/people/records';
import { clockAt } from '@/data/time/zoned';
import type { Reply } from '@/data/updates/records';
import { linesFor } from '@/data/updates/roll';
import { useAnswersOf } from '@/hooks/useAnswersOf';
import { useAttempt } from '@/hooks/useAttempt';
import { usePing } from '@/hooks/usePings';
import { useTrip } from '@/hooks/useTrip';
import { answerHeadcountFor } from '@/store/headcountRequests';
import { space } from '@/theme';

import { AnswerTrouble } from '../updates/AnswerTrouble';

type Props = { headcountId: string; people: Member[] };

/** One tap answers for a whole party. Anyone who is unticked is sent as not with the group. */
export function PartyAnswers({ headcountId, people }: Props): ReactElement {
  const { tripId, trip, me, isViewingAs } = useTrip();
  const { value: answers = [], isUnavailable } = useAnswersOf(
    people.map(({ id }) => ({ headcountId, memberId: id })),
  );
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const ping = usePing();
  const answering = useAttempt((replies: Record<string, Reply>) =>
    answerHeadcountFor({ tripId, headcountId }, replies),
  );

  const given = keyBy(linesFor(people, answers), ({ memberId }) => memberId);
  const isHere = (id: string): boolean => ticks[id] ?? given[id]?.answer?.presence !== 'away';
  const replies = Object.fromEntries<Reply>(
    people.map(({ id }) => [id, isHere(id) ? 'here' : 'away']),
  );
  const isSent = people.every(({ id }) => given[id]?.answer?.presence === replies[id]);
  const here = people.filter(({ id }) => isHere(id)).length;
  const label = here === people.length ? "We're all here" : `${here} of ${people.length} here`;

  function send(): void {
    void answering.run(replies);
    if (replies[me.id] === 'here') void ping();
  }

  return (
    <>
      <View style={styles.people}>
        {people.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            icon={isHere(id) ? Check : X}
            label={id === me.id ? 'You' : name}
            selected={isHere(id)}
            onPress={() => setTicks({ ...ticks, [id]: !isHere(id) })}
          />
        ))}
      </View>
      {isSent ? (
        <Callout
          icon={CircleCheck}
          title={`You said “${label}”`}
          detail={`Sent at ${clockAt(Math.max(...answers.map(({ at }) => at)), trip.timeZone)}. If that changes, tap a name.`}
        />
      ) : (
        <>
          <Words variant="quiet">Tap anyone who is not with the group.</Words>
          <ActionButton
            compact
            label={label}
            busy={answering.busy}
            disabled={isViewingAs}
            onPress={send}
          />
        </>
      )}
      <AnswerTrouble problem={answering.problem} isUnavailable={isUnavailable} />
    </>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
