import type { PlanMove } from '../itinerary/planMoves';
import type { Instant } from '../time/instant';
import type { Key } from './keys';
import type { Mention, Tie } from './mentions';
import type { TripRecords } from './records';

/** A trip being copied: its records, and how its days and times carry to the new dates. */
export type Copying = { source: TripRecords; move: PlanMove; now: Instant };

/** For a kind whose readers must not receive each other's member ids. See `redaction.ts`. */
type Redaction<R> = {
  isRequired(record: R, records: TripRecords): boolean;
  /** Removes the member ids that are not in `visibleIds`. Omit it if only `readers` holds any. */
  redactFields?(record: R, visibleIds: string[]): R;
};

/** What the frame needs to know about one kind of record. */
export type KindRules<R> = {
  readers(record: R, records: TripRecords): Key[];
  redaction?: Redaction<R>;
  /** For a kind that has a member's id and is theirs. Without `join`, an heir's blanks are filled. */
  own?: { tie: Tie; join?(heirs: R, leavers: R, records: TripRecords): R };
  /** Wherever else it refers to people. */
  mentions?: Mention<R>[];
  /**
   * What it becomes in a copy of its trip, with the same id. A kind without this stays behind.
   * People who do not come along have been taken out already.
   */
  copy?(record: R, copying: Copying): R | null;
};
