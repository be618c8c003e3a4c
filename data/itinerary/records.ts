import type { EditMarks } from '../frame/edit';
import type { Key } from '../frame/keys';
import type { Place } from '../map/place';
import type { FixtureDetails } from '../sport/fixtures/details';
import type { Instant } from '../time/instant';

export const itemTypes = ['transfer', 'event', 'meal', 'hotel', 'experience', 'free'] as const;
export const itemStates = ['published', 'draft', 'cancelled'] as const;

/** A time to be confirmed is either pencilled in, or not known at all. */
export const timings = ['confirmed', 'pencilled', 'unknown'] as const;

export type ItemType = (typeof itemTypes)[number];
export type ItemState = (typeof itemStates)[number];

export const timeNames = ['startAt', 'endAt', 'meetAt'] as const;

export type ItemTimes = { startAt: Instant; endAt: Instant | null; meetAt: Instant | null };

/** What people plan their day by, and so must hear about when it changes. */
export type Arrangement = ItemTimes & {
  timing: (typeof timings)[number];
  state: ItemState;
  /** Says of a cancelled item that it is only waiting for a new date. */
  isPostponed: boolean;
  venueName: string;
  place: Place | null;
  meetPoint: string;
};

export type SharedFields = Arrangement &
  FixtureDetails & {
    title: string;
    type: ItemType;
    dressCode: string;
    notes: string;
    audience: Key[];
    /** The fixture that it is tied to, and so moves with. */
    fixtureId: string | null;
  };

export type SupplierFields = {
  supplierName: string;
  bookingReference: string;
  supplierPhone: string;
};

/** An item as admins edit it. It is stored as two records, since travellers get only one part. */
export type ItemFields = SharedFields & SupplierFields;

export type Item = SharedFields & {
  kind: 'item';
  id: string;
  /** Its place in its day. It starts out as the start time, so days that merge stay in order. */
  sortIndex: number;
  /** How it stood before its time or place last changed, and whether its people have been told. */
  change: { was: Arrangement; isTold: boolean } | null;
  /** It was called off along with its fixture, and comes back when that does. */
  isOffWithFixture: boolean;
  /** Set only on a redacted copy whose `audience` omits other members. */
  isAudienceRedacted?: true;
  updatedAt: Instant;
  edits: EditMarks<ItemFields>;
};

/** Has its item's id, and exists only if something in it is filled in. */
export type Supplier = SupplierFields & { kind: 'supplier'; id: string };

/** Has the id of a deleted item whose dependent records have not been purged yet. */
export type ItemTombstone = { kind: 'itemTombstone'; id: string; deletedAt: Instant };

export type ItineraryRecord = Item | Supplier | ItemTombstone;

export const noItineraryRecords = { item: {}, supplier: {}, itemTombstone: {} };
