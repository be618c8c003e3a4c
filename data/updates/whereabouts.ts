import { endOf, factsOf } from '../flights/facts';
import { journeysOf, lastLegOf } from '../flights/journeys';
import { flightStatusNames, legName } from '../flights/words';
import type { Table, TripRecords } from '../frame/records';
import type { Member } from '../people/records';
import { DAY, HOUR, type Instant } from '../time/instant';
import type { Presence, Sighting } from './records';
import { replyNames } from './roll';

/** After this long on the ground, a flight no longer explains where someone is. */
const FLIGHT_MATTERS_FOR = 12 * HOUR;

/** "BA 553 landed" or "BA 553 not landed", for a journey that ends around now. */
export function describeArrival(records: TripRecords, memberId: string, now: Instant): string {
  const leg = journeysOf(records, memberId)
    .map(lastLegOf)
    .findLast((each) => {
      const at = endOf(each, 'arrival').at ?? Date.parse(each.date) + DAY / 2;
      const isStillToCome = each.direction === 'in' && at > now;
      return (
        each.direction !== 'home' && (isStillToCome || Math.abs(at - now) <= FLIGHT_MATTERS_FOR)
      );
    });
  if (!leg) return '';
  const { status } = factsOf(leg);
  const isDue = status === 'scheduled' || status === 'active';
  return `${legName(leg)} ${isDue ? 'not landed' : flightStatusNames[status].toLowerCase()}`;
}

const marked: Record<Presence, string> = {
  here: 'Ticked by',
  away: 'Marked away by',
  excused: 'Excused by',
};

/** Who gave the word that stands: "Ticked by Callum", or "Answered here". */
export function describeSighting(
  { sighting: { presence, by }, isMark }: { sighting: Sighting; isMark: boolean },
  members: Table<Member>,
  readerId: string,
): string {
  if (!isMark) return presence === 'here' ? 'Answered here' : replyNames.away;
  const admin = by === readerId ? 'you' : (members[by]?.name.split(' ')[0] ?? 'an organiser');
  return `${marked[presence]} ${admin}`;
}
