import { nextAdviceCheck } from '@/data/advice/cache';
import { nextCheckAt } from '@/data/flights/watch';
import type { Decision } from '@/data/frame/command';
import type { Copy } from '@/data/frame/copy';
import { deliveriesFor, type Delivery } from '@/data/frame/delivery';
import { documentName } from '@/data/frame/paths';
import type { Operation } from '@/data/frame/protocol';
import { applyChanges, type TripRecords } from '@/data/frame/records';
import { accessBetween, documentsBetween } from '@/data/frame/settle';
import { nextDueAt } from '@/data/frame/timedWork';
import { invitationsBetween } from '@/data/joining/invitations';
import type { Member } from '@/data/people/records';
import type { Instant } from '@/data/time/instant';

import type { Change, LogLine } from './ledger';

const RECORDS_PER_LOG_LINE = 50;

/** What the operations of one call have decided so far. */
export type Draft = {
  records: TripRecords;
  log: LogLine[];
  deliveries: Delivery[];
  lastOperationId?: string;
};

export const draftOn = ({ records }: Copy): Draft => ({ records, log: [], deliveries: [] });

export function withDecision(
  draft: Draft,
  { id, name }: Operation,
  actor: Member | undefined,
  { put = [], remove = [], alerts = [], deliveries = [] }: Decision,
): Draft {
  const records = applyChanges(draft.records, { put, remove });
  const touched = [...put, ...remove];
  const line: LogLine = {
    name,
    by: actor?.id ?? null,
    records: touched.slice(0, RECORDS_PER_LOG_LINE).map(documentName),
    recordCount: touched.length,
  };
  return {
    records,
    log: [...draft.log, line],
    deliveries: [
      ...draft.deliveries,
      ...deliveries,
      ...alerts.flatMap((alert) => deliveriesFor(alert, records)),
    ],
    lastOperationId: id,
  };
}

/** Everything that the next commit must write, or nothing if the draft changed no record. */
export function changeFrom(stored: Copy, draft: Draft, at: Instant): Change | undefined {
  const { records, log, deliveries, lastOperationId: operationId } = draft;
  if (operationId === undefined) return undefined;

  const seq = stored.cursor + 1;
  const { documents, deleted } = documentsBetween(stored.records, records, { seq, operationId });
  if (documents.length === 0) return undefined;
  return {
    seq,
    at,
    log,
    documents,
    deleted: deleted.map(documentName),
    access: accessBetween(stored.records, records),
    invitations: invitationsBetween(stored.records, records),
    deliveries,
    dueAt: nextDueAt(records),
    flightsDueAt: nextCheckAt(records, at),
    adviceDueAt: nextAdviceCheck(records),
  };
}
