import { type Key, opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { describeCompanion } from '../parties/parties';
import { keysOf, type Roster } from '../people/access';
import { listAudienceMembers } from '../people/audience';
import type { Member } from '../people/records';
import type { Headcount } from './records';

/** Those whom an announcement tells: its audience, less its author. */
export const recipientsOf = (
  { audience, createdBy }: { audience: Key[]; createdBy: string },
  roster: Roster,
): Member[] => listAudienceMembers(audience, roster).filter(({ id }) => id !== createdBy);

export const peopleCounted = ({ audience, counterIds }: Headcount, roster: Roster): Member[] =>
  listAudienceMembers(audience, roster).filter(({ id }) => !counterIds.includes(id));

/** The rules let a member answer on the same terms. */
export const isAsked = (count: Headcount, member: Member, roster: Roster): boolean =>
  count.closedAt === null &&
  !count.isRollCall &&
  !count.counterIds.includes(member.id) &&
  opens(keysOf(member, roster), count.audience);

export const hasTheApp = ({ uid, rsvp }: Member): boolean => uid !== null && rsvp === 'joined';

/** Returns a label for a `member` who has not joined with an account, or '' for one who has. */
export const describeMissingAccount = (records: TripRecords, member: Member): string =>
  hasTheApp(member) ? '' : describeCompanion(records, member.id) || 'Not on the app';
