import { FieldValue, type Firestore, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { LogEntry } from '@/data/desk/history/log';
import type { RecordDocument } from '@/data/frame/copy';
import { getDocumentName, paths } from '@/data/frame/paths';
import type { StoredInvitation } from '@/data/joining/invitations';
import type { Instant } from '@/data/time/instant';

import { deletionMark } from '../account/deletionMark';
import { queueDeliveries } from '../deliveries/queueDeliveries';
import type { Services } from '../services';
import { invitationRef } from '../trips/invitationRef';
import { unlessBeaten } from '../unlessBeaten';
import type { Change, Ledger, Receipt } from './ledger';
import { outsideOf } from './outside';

export const TRIPS = 'trips';

type Head = Pick<Change, 'seq' | 'dueAt' | 'flightsDueAt' | 'adviceDueAt'> & { createdAt: Instant };

// The SDK's own checks throw errors that have no status.
const isFaultOfTheData = (error: unknown): boolean =>
  [undefined, GrpcStatus.INVALID_ARGUMENT].includes((error as { code?: GrpcStatus }).code);

function addChange(db: Firestore, batch: WriteBatch, tripId: string, change: Change): void {
  const { seq, at, dueAt, flightsDueAt, adviceDueAt } = change;
  const head = { seq, dueAt, flightsDueAt, adviceDueAt };
  const trip = db.collection(TRIPS).doc(tripId);
  const records = db.collection(paths.records(tripId));

  // Only one call can create this entry, which orders commits without a transaction.
  batch.create(db.collection(paths.log(tripId)).doc(String(seq)), {
    seq,
    at,
    ...change.log,
  } satisfies LogEntry);
  if (seq === 1) batch.create(trip, { ...head, createdAt: at } satisfies Head);
  else batch.update(trip, head);

  for (const document of change.documents)
    batch.set(records.doc(getDocumentName(document)), document);
  for (const name of change.deleted) batch.delete(records.doc(name));
  for (const { uid, access } of change.access) {
    const ref = db.doc(paths.access(uid, tripId));
    if (access) batch.set(ref, access);
    else batch.delete(ref).delete(db.doc(paths.seen(tripId, uid)));
    if (!access?.sharesLocation) batch.delete(db.collection(paths.pings(tripId)).doc(uid));
  }
  for (const { email, invitation } of change.invitations) {
    const ref = invitationRef(db, tripId, email);
    if (invitation) batch.set(ref, { ...invitation, tripId } satisfies StoredInvitation);
    else batch.delete(ref);
  }
  queueDeliveries(db, batch, tripId, change.deliveries, at);
}

export function firestoreLedger(services: Pick<Services, 'db' | 'now' | 'push'>): Ledger {
  const { db } = services;
  const receiptPath = (tripId: string, id: string): string => `${TRIPS}/${tripId}/operations/${id}`;

  return {
    async readCallState(tripId, operationIds, senderUid) {
      const receiptRefs = operationIds.map((id) => db.doc(receiptPath(tripId, id)));
      const markRefs = senderUid === undefined ? [] : [deletionMark(db, senderUid)];
      const headRef = db.collection(TRIPS).doc(tripId);
      const [head, ...snapshots] = await db.getAll(headRef, ...receiptRefs, ...markRefs);

      const receipts = snapshots.slice(0, receiptRefs.length).filter(({ exists }) => exists);
      const { seq = 0, createdAt }: Partial<Head> = head?.data() ?? {};
      return {
        seq,
        createdAt,
        receipts: new Map(receipts.map((receipt) => [receipt.id, receipt.data() as Receipt])),
        isSenderDeleted: snapshots[receiptRefs.length]?.exists ?? false,
      };
    },

    async documentsAfter(tripId, cursor) {
      const { docs } = await db.collection(paths.records(tripId)).where('seq', '>', cursor).get();
      return docs.map((document) => document.data() as RecordDocument);
    },

    async commit(tripId, receipts, change) {
      try {
        const batch = db.batch();
        if (change) addChange(db, batch, tripId, change);
        // Fails if the trip has just been erased, so that no receipt outlives it.
        else batch.update(db.doc(paths.trip(tripId)), { seq: FieldValue.increment(0) });
        for (const [id, receipt] of receipts) {
          batch.create(db.doc(receiptPath(tripId, id)), receipt);
        }
        return (await unlessBeaten(batch.commit())) ? 'stored' : 'beaten';
      } catch (error) {
        if (!isFaultOfTheData(error)) throw error;
        logger.error(`Firestore will not take a change to trip ${tripId}`, error);
        return 'unfit';
      }
    },

    outside: (tripId, user) => outsideOf(services, tripId, user),
  };
}
