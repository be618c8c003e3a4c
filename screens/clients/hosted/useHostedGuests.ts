import { type CountStanding, countStandingOf } from '@/data/clients/hostView';
import type { GuestBrief } from '@/data/clients/records';
import type { Member } from '@/data/people/records';
import { clockAt } from '@/data/time/zoned';
import { useAnswersOf } from '@/hooks/useAnswersOf';
import { useTrip } from '@/hooks/useTrip';

export type HostedGuest = {
  member: Member;
  brief: GuestBrief;
  standing: CountStanding | undefined;
};

/** `asOf` says how old the guests' own answers are, if they cannot be heard now. */
export function useHostedGuests(hostId: string): {
  guests: HostedGuest[];
  asOf: string | undefined;
} {
  const { trip, records } = useTrip();
  const briefs = records.briefing[hostId]?.guests ?? [];
  const {
    value: answers = [],
    staleSince,
    isUnavailable,
  } = useAnswersOf(
    briefs.flatMap(({ memberId, count }) =>
      count && !count.isRollCall ? { headcountId: count.id, memberId } : [],
    ),
  );

  const guests = briefs.flatMap((brief) => {
    const member = records.member[brief.memberId];
    if (!member || member.rsvp === 'declined') return [];
    return {
      member,
      brief,
      standing: brief.count ? countStandingOf(member, brief.count.mark, answers) : undefined,
    };
  });
  if (isUnavailable) return { guests, asOf: 'Their own answers to the count need a connection' };
  return {
    guests,
    asOf: staleSince ? `The count is as of ${clockAt(staleSince, trip.timeZone)}` : undefined,
  };
}
