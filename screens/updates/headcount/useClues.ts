import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import type { Member } from '@/data/people/records';
import { describeRoomOn } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { formatAge, formatMomentFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { lastCountedAt } from '@/data/updates/lastCounted';
import { describeMissingAccount } from '@/data/updates/recipients';
import type { Headcount } from '@/data/updates/records';
import { describeArrival } from '@/data/updates/whereabouts';
import { useLastPings } from '@/hooks/useLastPings';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** `status` stands in for an answer. `more` does not depend on one, so a row keeps its height. */
export type Clues = { status: string; more: string };

/** What helps to find someone who is missing from a count. */
export function useClues({
  id: headcountId,
  closedAt,
  isRollCall,
}: Headcount): (member: Member) => Clues {
  const { trip, records } = useTrip();
  const { lastCounted, marks } = records;
  const now = useNow();
  const { pings } = useLastPings(closedAt === null);
  const countedAt = useMemo(() => {
    const elsewhere = Object.values(marks).filter((each) => each.headcountId !== headcountId);
    return lastCountedAt({ lastCounted }, elsewhere);
  }, [lastCounted, marks, headcountId]);
  const silence = isRollCall ? 'Not ticked' : 'No answer';

  return (member) => {
    if (closedAt !== null) return { status: silence, more: '' };
    const [last, ping] = [countedAt.get(member.id), pings[member.id]];
    const [status = silence, ...more] = compact([
      describeMissingAccount(records, member),
      last && `Last counted ${formatMomentFrom(now, last, trip.timeZone)}`,
    ]);
    return {
      status,
      more: dotted(
        ...more,
        describeRoomOn(records, member.id, dayAt(now, trip.timeZone)),
        describeArrival(records, member.id, now),
        ping && `Shared location ${formatAge(ping.at, now)}`,
      ),
    };
  };
}
