import { pick } from 'es-toolkit';

import { lastClosedIds } from '@/data/updates/counts';
import type { Headcount } from '@/data/updates/records';
import { type Attempt, useAttempt } from '@/hooks/useAttempt';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';
import { askServer } from '@/store/tripRequests';

type Start = Pick<Headcount, 'label' | 'audience' | 'occasionId' | 'isRollCall'>;

type CountStarter = Pick<Attempt<Start>, 'busy' | 'problem'> & {
  start: (count: Start) => void;
};

export function useStartCount(onStarted: (headcountId: string) => void): CountStarter {
  const { tripId, records } = useTrip();
  const { run, busy, problem } = useAttempt<Start, string>(
    ({ isRollCall, ...count }, id) =>
      async (dispatch) => {
        const input = { ...count, afterIds: lastClosedIds(records) };
        if (isRollCall)
          await dispatch(
            queueCommand(tripId, { name: 'headcount.callRoll', input: { ...input, id } }),
          );
        else await dispatch(askServer(tripId, { name: 'headcount.open', input }, id));
        return id;
      },
    { onDone: onStarted },
  );
  return {
    busy,
    problem,
    start: (count) => void run(pick(count, ['label', 'audience', 'occasionId', 'isRollCall'])),
  };
}
