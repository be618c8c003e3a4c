import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import { clockAt } from '@/data/time/zoned';
import type { Reply } from '@/data/updates/records';
import { replyNames } from '@/data/updates/roll';
import { useAttempt } from '@/hooks/useAttempt';
import { usePing } from '@/hooks/usePings';
import { useTrip } from '@/hooks/useTrip';
import { answerHeadcount } from '@/store/headcountRequests';

import { useOwnAnswer } from './useOwnAnswer';
import { AnswerTrouble } from './AnswerTrouble';

const replies: Reply[] = ['here', 'away'];

/** Shows an answer as given only once the server has it, and then offers just the other one. */
export function AnswerButtons({ headcountId }: { headcountId: string }): ReactElement {
  const { tripId, trip, isViewingAs } = useTrip();
  const { value: given, isUnavailable } = useOwnAnswer(headcountId);
  const ping = usePing();
  const [tapped, setTapped] = useState<Reply>();
  const answering = useAttempt((reply: Reply) => answerHeadcount({ tripId, headcountId }, reply));

  function answer(reply: Reply): void {
    setTapped(reply);
    void answering.run(reply);
    if (reply === 'here') void ping();
  }

  return (
    <>
      {given && (
        <Callout
          icon={CircleCheck}
          title={`You said “${replyNames[given.answer]}”`}
          detail={`Sent at ${clockAt(given.at, trip.timeZone)}. If that changes, say so below.`}
        />
      )}
      <SideBySide>
        {replies
          .filter((reply) => reply !== given?.answer)
          .map((reply) => (
            <ActionButton
              key={reply}
              compact
              variant={reply === 'here' && !isUnavailable ? 'lime' : 'outline'}
              label={replyNames[reply]}
              busy={answering.busy && reply === tapped}
              disabled={isViewingAs || (answering.busy && reply !== tapped)}
              onPress={() => answer(reply)}
            />
          ))}
      </SideBySide>
      <AnswerTrouble problem={answering.problem} isUnavailable={isUnavailable} />
    </>
  );
}
