import type { Key } from './keys';
import type { TripRecords } from './records';

/** What the frame needs to know about one kind of record. */
export type KindRules<R> = {
  readers(record: R, records: TripRecords): Key[];
  /** The record once a member has gone: itself if it never named them, or null if it was theirs. */
  without?(record: R, memberId: string): R | null;
};
