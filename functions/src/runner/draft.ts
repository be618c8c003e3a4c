import { nextAdviceCheck } from '@/data/advice/cache';
import { appendLogLine, emptyLog, type Log } from '@/data/desk/history/log';
import { nextCheckAt } from '@/data/flights/watch';
import type { Decision } from '@/data/frame/command';
import type { Copy } from '@/data/frame/copy';
import { deliveriesFor, type Delivery } from '@/data/frame/delivery';
import { getDocumentName } from '@/data/frame/paths';
import type { Operation } from '@/data/frame/protocol';
import { applyChanges, type TripRecords } from '@/data/frame/records';
import { accessBetween, diffRecords } from '@/data/frame/settle';
import { nextDueAt } from '@/data/frame/timedWork';
import { invitationsBetween } from '@/data/joining/invitations';
import type { Member } from '@/data/people/records';
import type { Instant } from '@/data/time/instant';

import type { Change } from './ledger';

/** What the operations of one call have decided so far. */
export type Draft = {
  records: TripRecords;
  log: Log;
  deliveries: Delivery[];
  lastOperationId?: string;
};

export const draftOn = ({ records }: Copy): Draft => ({ records, log: emptyLog, deliveries: [] });

export function withDecision(
  draft: Draft,
  operation: Operation,
  actor: Member | undefined,
  { put = [], remove = [], alerts = [], deliveries = [] }: Decision,
): Draft {
  const records = applyChanges(draft.records, { put, remove });
  const step = { before: draft.records, after: records, operation, by: actor?.id ?? null };
  return {
    records,
    log: appendLogLine(draft.log, step),
    deliveries: [
      ...draft.deliveries,
      ...deliveries,
      ...alerts.flatMap((alert) => deliveriesFor(alert, records)),
    ],
    lastOperationId: operation.id,
  };
}

/** Everything that the next commit must write, or nothing if the draft changed no record. */
export function changeFrom(stored: Copy, draft: Draft, at: Instant): Change | undefined {
  const { records, log, deliveries, lastOperationId: operationId } = draft;
  if (operationId === undefined) return undefined;

  const seq = stored.cursor + 1;
  const { documents, deleted } = diffRecords(stored.records, records, { seq, operationId });
  if (documents.length === 0) return undefined;
  return {
    seq,
    at,
    log,
    documents,
    deleted: deleted.map(getDocumentName),
    access: accessBetween(stored.records, records),
    invitations: invitationsBetween(stored.records, records),
    deliveries,
    dueAt: nextDueAt(records),
    flightsDueAt: nextCheckAt(records, at),
    adviceDueAt: nextAdviceCheck(records),
  };
}
