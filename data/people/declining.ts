import { freeing } from '../frame/handOver';
import { type Changes, mergeChanges, type TripRecords } from '../frame/records';
import type { Member } from './records';

export const declining = (records: TripRecords, members: Member[]): Changes =>
  mergeChanges(
    freeing(
      records,
      members.map(({ id }) => id),
    ),
    { put: members.map((member) => ({ ...member, rsvp: 'declined' })) },
  );
