import { freeing } from '../frame/handOver';
import { type Changes, mergeChanges, type TripRecords } from '../frame/records';
import type { Member } from './records';

export const declining = (records: TripRecords, member: Member): Changes =>
  mergeChanges(freeing(records, [member.id]), { put: [{ ...member, rsvp: 'declined' }] });
