import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import { byTables } from '../frame/byTables';
import { recordIdSchema } from '../frame/ids';
import { memoizeByIdentity } from '../frame/memoizeByIdentity';
import type { Table, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { countOfPeople } from '../text/plural';
import { normalizeText } from '../text/search';
import type { Member, Role, Rsvp } from './records';

export const MAX_MEMBERS = 500;

export const roleNames: Record<Role, string> = {
  owner: 'Owner',
  coadmin: 'Co-admin',
  traveller: 'Traveller',
};

export const rsvpNames: Record<Rsvp, string> = {
  invited: 'Invited',
  joined: 'Joined',
  declined: 'Declined',
};

export const isAdmin = (role: Role): boolean => role !== 'traveller';

export const getAdminIds = ({ member }: TripRecords): string[] =>
  Object.values(member)
    .filter(({ role }) => isAdmin(role))
    .map(({ id }) => id);

const getMembersByUid = byTables(
  ['member'],
  (tables) => new Map(Object.values(tables.member).map((member) => [member.uid, member])),
);

export const findMemberByUid = (records: TripRecords, uid: string): Member | undefined =>
  getMembersByUid(records).get(uid);

/** Organisers come and go, but what they wrote stays. */
export const authorName = (members: Table<Member>, memberId: string): string =>
  members[memberId]?.name ?? 'A former organiser';

// Cached per record, because a collator on every comparison is slow on phones.
const getSortKey = memoizeByIdentity(
  ({ id, name }: { id: string; name: string }) =>
    `${normalizeText(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'))}\t${id}`,
);

/** Puts Table 2 before Table 10. */
export function byName<Named extends { id: string; name: string }>(all: Named[]): Named[] {
  return all
    .map((named) => ({ named, sortKey: getSortKey(named) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ named }) => named);
}

export const NOT_ON_TRIP = 'That person is no longer on this trip';

export const membersAmong = ({ member }: Pick<TripRecords, 'member'>, ids: string[]): Member[] =>
  compact(uniq(ids).map((id) => member[id]));

export const memberIdsSchema = z.array(recordIdSchema).min(1).max(MAX_MEMBERS);

/** If `addedCount` more members would exceed `MAX_MEMBERS`, returns a refusal that states the excess. */
export function checkRosterSize(records: TripRecords, addedCount: number): Refusal | undefined {
  const excessCount = Object.keys(records.member).length + addedCount - MAX_MEMBERS;
  return excessCount > 0
    ? refuse(`That is ${countOfPeople(excessCount)} too many: a trip takes ${MAX_MEMBERS}`)
    : undefined;
}

/** Like `checkRosterSize`, with a separate message for a trip that is already full. */
export function checkRosterTakes(records: TripRecords, addedCount: number): Refusal | undefined {
  const isFull = Object.keys(records.member).length >= MAX_MEMBERS;
  return isFull && addedCount > 0
    ? refuse(`This trip is full: it already has ${MAX_MEMBERS} people`)
    : checkRosterSize(records, addedCount);
}

export const nameOf = ({ member }: TripRecords, id: string): string =>
  member[id]?.name ?? 'someone who has left';
