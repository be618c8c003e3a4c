import { uniq } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { byName, NOT_ON_TRIP } from './members';
import type { Member } from './records';

// A participant is a member who has not declined: one who is invited or has joined.

/** Returns the participants, sorted by name. */
export const getParticipants = byTables(['member'], ({ member }) =>
  byName(Object.values(member).filter(({ rsvp }) => rsvp !== 'declined')),
);

export function checkIsParticipant(records: TripRecords, memberId: string): Refusal | undefined {
  const member = records.member[memberId];
  if (!member) return refuse(NOT_ON_TRIP);
  return member.rsvp === 'declined' ? refuse(`${member.name} is not coming`) : undefined;
}

/** Returns the unique `memberIds` that still refer to participants. */
export const filterParticipantIds = (records: TripRecords, memberIds: string[]): string[] =>
  uniq(memberIds).filter((id) => !checkIsParticipant(records, id));

/** Returns the members to whom the trip's ownership can be transferred, sorted by name. */
export const listOwnerCandidates = (records: TripRecords): Member[] =>
  getParticipants(records).filter(({ role, rsvp }) => role !== 'owner' && rsvp === 'joined');
