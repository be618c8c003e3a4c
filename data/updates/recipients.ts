import { type Key, opens } from '../frame/keys';
import { keysOf, type Roster } from '../people/access';
import { peopleIn } from '../people/audience';
import type { Member } from '../people/records';
import type { Headcount } from './records';

/** Those whom an announcement tells or a headcount asks: its audience, less its author. */
export const recipientsOf = (
  { audience, createdBy }: { audience: Key[]; createdBy: string },
  roster: Roster,
): Member[] => peopleIn(audience, roster).filter(({ id }) => id !== createdBy);

/** The rules let a member answer on the same terms. */
export const isAsked = (
  { audience, createdBy, closedAt }: Headcount,
  member: Member,
  roster: Roster,
): boolean =>
  closedAt === null && createdBy !== member.id && opens(keysOf(member, roster), audience);
