import type { Key } from './keys';
import type { Mention, Tie } from './mentions';
import type { TripRecords } from './records';

/** What the frame needs to know about one kind of record. */
export type KindRules<R> = {
  readers(record: R, records: TripRecords): Key[];
  /** For a kind that has a member's id and is theirs. Without `join`, an heir's blanks are filled. */
  own?: { tie: Tie; join?(heirs: R, leavers: R, records: TripRecords): R };
  /** Wherever else it refers to people. */
  mentions?: Mention<R>[];
};
