import { keyBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import { rosterOf } from '@/data/people/access';
import { byName, membersAmong } from '@/data/people/members';
import { peopleCounted } from '@/data/updates/recipients';
import type { Answer, Headcount, RollLine, Tally } from '@/data/updates/records';
import { linesFor, marksIn, type RollEntry, rollOf, tallyOf, withMarks } from '@/data/updates/roll';
import { type Live, useLive, type Watch } from '@/hooks/useLive';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { selectIsOnline } from '@/store/sync/connection';

/** An open count whose answers are unavailable still has its roll, with just the admins' marks. */
type Roll = Omit<Live<unknown>, 'value'> & { roll?: RollEntry[]; tally?: Tally };

const NO_ANSWERS: Answer[] = [];

/** A headcount as admins see it. A closed one has its tally stored, and is read only for names. */
export function useRoll(headcount: Headcount, { withNames }: { withNames: boolean }): Roll {
  const { tripId, records } = useTrip();
  const { member, marks } = records;
  const roster = rosterOf(records);
  const { id: headcountId, isRollCall } = headcount;
  const result = records.headcountResult[headcountId];
  const isOnline = useAppState(selectIsOnline);

  const watchAnswers = useCallback<Watch<Answer[]>>(
    (backend, listener) => backend.watchAnswers({ tripId, headcountId }, listener),
    [tripId, headcountId],
  );
  const watchClosedRoll = useCallback<Watch<RollLine[]>>(
    (backend, listener) => backend.watchClosedRoll({ tripId, headcountId }, listener),
    [tripId, headcountId],
  );
  const live = useLive(result || isRollCall ? undefined : watchAnswers);
  const filed = useLive(result && withNames ? watchClosedRoll : undefined);
  const lacksAnswers = !isRollCall && !live.value && (live.isUnavailable || !isOnline);
  const answers = isRollCall || lacksAnswers ? NO_ANSWERS : live.value;

  // Apart from the marks, so that a tick sorts nothing.
  const lines = useMemo(() => {
    const all = result
      ? filed.value
      : answers && linesFor(peopleCounted(headcount, roster), answers);
    const lineOf = all && keyBy(all, ({ memberId }) => memberId);
    return (
      lineOf &&
      byName(membersAmong(roster, Object.keys(lineOf))).flatMap(({ id }) => lineOf[id] ?? [])
    );
  }, [result, filed.value, answers, headcount, roster]);

  const roll = useMemo(
    () => lines && rollOf(withMarks(lines, marksIn(marks, headcountId)), member),
    [lines, marks, headcountId, member],
  );

  if (result) return { roll, tally: result.tally, isUnavailable: filed.isUnavailable };
  return {
    roll,
    tally: roll && tallyOf(roll),
    staleSince: live.staleSince,
    isUnavailable: lacksAnswers,
  };
}
