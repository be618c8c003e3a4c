import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import type { Table, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { countOfPeople } from '../text/plural';
import { fold } from '../text/search';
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

export const memberWithAccount = (records: TripRecords, uid: string): Member | undefined =>
  Object.values(records.member).find((member) => member.uid === uid);

/** Organisers come and go, but what they wrote stays. */
export const authorName = (members: Table<Member>, memberId: string): string =>
  members[memberId]?.name ?? 'A former organiser';

/** Puts Table 2 before Table 10. */
export function byName<Named extends { id: string; name: string }>(all: Named[]): Named[] {
  // Folded once each: a collator on every comparison is slow on phones.
  const orderOf = ({ id, name }: Named): string =>
    `${fold(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'))}\t${id}`;
  return all
    .map((named) => ({ named, order: orderOf(named) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ named }) => named);
}

export const NOT_ON_TRIP = 'That person is no longer on this trip';

export const membersAmong = ({ member }: Pick<TripRecords, 'member'>, ids: string[]): Member[] =>
  compact(uniq(ids).map((id) => member[id]));

export const memberIdsSchema = z.array(recordIdSchema).min(1).max(MAX_MEMBERS);

/** Says why the roster cannot take this many more, if it cannot. */
export function checkRosterTakes(records: TripRecords, newcomers: number): Refusal | undefined {
  const free = MAX_MEMBERS - Object.keys(records.member).length;
  if (newcomers <= free) return undefined;
  return refuse(
    free <= 0
      ? `This trip is full: it already has ${MAX_MEMBERS} people`
      : `That is ${countOfPeople(newcomers - free)} too many: a trip takes ${MAX_MEMBERS}`,
  );
}

export const nameOf = ({ member }: TripRecords, id: string): string =>
  member[id]?.name ?? 'someone who has left';
