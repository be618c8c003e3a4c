import { useCallback, useMemo } from 'react';

import { byName } from '@/data/people/members';
import { recipientsOf } from '@/data/updates/recipients';
import type { Answer, Headcount, Tally } from '@/data/updates/records';
import { countedIn, type RollEntry, rollOf, tallyOf } from '@/data/updates/roll';
import { type Live, useLive, type Watch } from '@/hooks/useLive';
import { useTrip } from '@/hooks/useTrip';

type Roll = Omit<Live<unknown>, 'value'> & { roll?: RollEntry[]; tally?: Tally };

/** A headcount as admins see it. A closed one has its tally stored, and is read only for names. */
export function useRoll(headcount: Headcount, { withNames }: { withNames: boolean }): Roll {
  const { tripId, records } = useTrip();
  const { id: headcountId } = headcount;
  const result = records.headcountResult[headcountId];

  const watch = useCallback<Watch<Answer[]>>(
    (backend, listener) => backend.watchAnswers({ tripId, headcountId }, listener),
    [tripId, headcountId],
  );
  const { value: answers, ...live } = useLive(withNames || !result ? watch : undefined);

  const asked = useMemo(() => byName(recipientsOf(headcount, records)), [headcount, records]);
  const roll = useMemo(
    () =>
      answers &&
      rollOf(result ? byName(countedIn(result, answers, records.member)) : asked, answers),
    [answers, asked, result, records.member],
  );
  return { ...live, roll, tally: result?.tally ?? (roll && tallyOf(roll)) };
}
