import type { SignedInUser } from '@/data/account/signIn';
import type { Log } from '@/data/desk/history/log';
import type { Outside } from '@/data/frame/command';
import type { RecordDocument } from '@/data/frame/copy';
import type { Delivery } from '@/data/frame/delivery';
import type { Verdict } from '@/data/frame/protocol';
import type { AccessChange } from '@/data/frame/settle';
import type { InvitationChange } from '@/data/joining/invitations';
import type { Instant } from '@/data/time/instant';

/** Kept as long as the trip, since an outbox can wait that long before it sends again. */
export type Receipt = {
  uid: string;
  /** The sender's role before the call. Account deletion reads it after the membership has gone. */
  wasAdmin: boolean;
  verdict: Verdict;
};

export type Change = {
  seq: number;
  at: Instant;
  log: Log;
  documents: RecordDocument[];
  /** Names of the documents to delete. */
  deleted: string[];
  access: AccessChange[];
  invitations: InvitationChange[];
  deliveries: Delivery[];
  dueAt: Instant | null;
  flightsDueAt: Instant | null;
  adviceDueAt: Instant | null;
};

export type CallState = {
  /** The trip's latest commit, or 0 if the trip does not exist. */
  seq: number;
  createdAt?: Instant;
  /** By operation id, for the operations that have already run. */
  receipts: Map<string, Receipt>;
  isSenderDeleted: boolean;
};

/** Where the runner keeps trips. */
export interface Ledger {
  /** Reads everything that a call depends on, apart from the records, in one round trip. */
  readCallState(tripId: string, operationIds: string[], senderUid?: string): Promise<CallState>;

  documentsAfter(tripId: string, cursor: number): Promise<RecordDocument[]>;

  /**
   * Stores all or nothing. It is `beaten` when another call took the number or a receipt first,
   * and `unfit` when trying again cannot help.
   */
  commit(
    tripId: string,
    receipts: Map<string, Receipt>,
    change?: Change,
  ): Promise<'stored' | 'beaten' | 'unfit'>;

  outside(tripId: string, user?: SignedInUser): Outside;
}
