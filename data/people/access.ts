import { isDiscreet } from '../clients/booking';
import { guestsHostedBy } from '../clients/hosts';
import { byTables } from '../frame/byTables';
import { ADMINS, EVERYONE, groupKey, type Key, memberKey, packageKey } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { wardsOf } from '../parties/parties';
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
  /** False for a traveller on a discreet trip, who gets only their own. */
  seesPings: boolean;
  /** The keys of each person whom they answer headcounts for, by member id. */
  wards: Record<string, Key[]>;
  /** The guests whom they host, and whose answers they may read. */
  guestIds: string[];
  /** Phones do not listen to a trip that is over, so they hear by this that it is archived or back. */
  tripEnd: TripStatus | null;
};

export const rosterTables = ['member', 'group', 'placing', 'package', 'holding'] as const;

/** The tables that say who holds which keys. */
export type Roster = Pick<TripRecords, (typeof rosterTables)[number]>;

/** The very same object until one of those tables changes. */
export const rosterOf = byTables(rosterTables, (roster): Roster => roster);

export const keysOf = ({ id, role }: Member, { placing, holding }: Roster): Key[] => [
  EVERYONE,
  memberKey(id),
  ...(isAdmin(role) ? [ADMINS] : []),
  ...(placing[id]?.groupIds ?? []).map(groupKey),
  ...(holding[id] ? [packageKey(holding[id].packageId)] : []),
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
      seesPings: isAdmin(member.role) || !isDiscreet(records),
      wards: Object.fromEntries(
        wardsOf(records, member.id).map((ward) => [ward.id, keysOf(ward, records)]),
      ),
      guestIds: guestsHostedBy(records, member.id).map(({ id }) => id),
      tripEnd,
    });
  }
  return byUser;
}
