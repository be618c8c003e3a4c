import { ADMINS, EVERYONE, groupKey, type Key, memberKey } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import type { TripStatus } from '../trips/records';
import { isEnd } from '../trips/status';
import { isAdmin } from './members';
import type { Member, Role } from './records';

/** A user's way into one trip. The rules trust it, so only the server writes it. */
export type Access = {
  memberId: string;
  role: Role;
  keys: Key[];
  sharesLocation: boolean;
  /** Phones do not listen to a trip that is over, so they hear by this that it is archived or back. */
  tripEnd: TripStatus | null;
};

/** The tables that say who holds which keys. */
export type Roster = Pick<TripRecords, 'member' | 'group' | 'placing'>;

export const keysOf = ({ id, role }: Member, { placing }: Roster): Key[] => [
  EVERYONE,
  memberKey(id),
  ...(isAdmin(role) ? [ADMINS] : []),
  ...(placing[id]?.groupIds ?? []).map(groupKey),
];

export function accessByUser(records: TripRecords): Map<string, Access> {
  const byUser = new Map<string, Access>();
  const tripEnd = Object.values(records.trip).find(({ status }) => isEnd(status))?.status ?? null;
  for (const member of Object.values(records.member)) {
    if (member.uid === null || member.rsvp !== 'joined') continue;
    byUser.set(member.uid, {
      memberId: member.id,
      role: member.role,
      keys: keysOf(member, records),
      sharesLocation: member.shareLocation && tripEnd === null,
      tripEnd,
    });
  }
  return byUser;
}
