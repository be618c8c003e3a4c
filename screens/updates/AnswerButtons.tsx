import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Instant } from '@/data/time/instant';
import { clockAt } from '@/data/time/zoned';
import type { Answer, Reply } from '@/data/updates/records';
import { replyNames } from '@/data/updates/roll';
import { useAttempt } from '@/hooks/useAttempt';
import { usePing } from '@/hooks/usePings';
import { useTrip } from '@/hooks/useTrip';
import { answerHeadcount } from '@/store/headcountRequests';

import { useOwnAnswer } from './useOwnAnswer';
import { AnswerTrouble } from './AnswerTrouble';

const replies: Reply[] = ['here', 'away'];

/** An answer that the server has acknowledged. It is shown until the listener emits a newer one. */
type SavedAnswer = Pick<Answer, 'answer' | 'at'> & { previousAnswerAt: Instant | undefined };

/** Shows an answer as given only once the server has it, and then offers just the other one. */
export function AnswerButtons({ headcountId }: { headcountId: string }): ReactElement {
  const { tripId, trip, isViewingAs } = useTrip();
  const { value: syncedAnswer, isUnavailable } = useOwnAnswer(headcountId);
  const ping = usePing();
  const [tapped, setTapped] = useState<Reply>();
  const [savedAnswer, setSavedAnswer] = useState<SavedAnswer>();
  const answering = useAttempt((reply: Reply) => answerHeadcount({ tripId, headcountId }, reply), {
    onDone: (_result, answer) =>
      setSavedAnswer({ answer, at: Date.now(), previousAnswerAt: syncedAnswer?.at }),
  });
  const isListenerBehind = savedAnswer && savedAnswer.previousAnswerAt === syncedAnswer?.at;
  const currentAnswer = isListenerBehind ? savedAnswer : syncedAnswer;

  function sendAnswer(reply: Reply): void {
    setTapped(reply);
    void answering.run(reply);
    if (reply === 'here') void ping();
  }

  return (
    <>
      {currentAnswer && (
        <Callout
          icon={CircleCheck}
          title={`You said “${replyNames[currentAnswer.answer]}”`}
          detail={`Sent at ${clockAt(currentAnswer.at, trip.timeZone)}. If that changes, say so below.`}
        />
      )}
      <SideBySide>
        {replies
          .filter((reply) => reply !== currentAnswer?.answer)
          .map((reply) => (
            <ActionButton
              key={reply}
              compact
              variant={reply === 'here' && !isUnavailable ? 'lime' : 'outline'}
              label={replyNames[reply]}
              busy={answering.busy && reply === tapped}
              disabled={isViewingAs || (answering.busy && reply !== tapped)}
              onPress={() => sendAnswer(reply)}
            />
          ))}
      </SideBySide>
      <AnswerTrouble problem={answering.problem} isUnavailable={isUnavailable} />
    </>
  );
}
