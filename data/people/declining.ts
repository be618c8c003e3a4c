import { freeing } from '../frame/handOver';
import { type Changes, mergeChanges, type TripRecords } from '../frame/records';
import type { Member } from './records';

/** Marks `members` as declined, and frees their bookings and places. */
export function declineMembers(records: TripRecords, members: Member[]): Changes {
  const memberIds = members.map(({ id }) => id);
  return mergeChanges(freeing(records, memberIds), {
    put: members.map((member) => ({ ...member, rsvp: 'declined' })),
  });
}
