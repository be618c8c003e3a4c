import { uniq } from 'es-toolkit';
import { type Firestore, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import type { Delivery } from '@/data/frame/delivery';
import { DAY, type Instant } from '@/data/time/instant';

import { DELIVERIES, type StoredDelivery } from './storedDelivery';

const KEPT_FOR = 7 * DAY;

/** Joins the batch of a change, so that its messages go out only if the change lands. */
export function queueDeliveries(
  db: Firestore,
  batch: WriteBatch,
  tripId: string,
  deliveries: Delivery[],
  now: Instant,
): void {
  for (const { recipients, ...message } of deliveries) {
    if (recipients.length === 0) continue;
    batch.create(db.collection(DELIVERIES).doc(), {
      ...message,
      tripId,
      status: 'pending',
      sent: [],
      unsent: uniq(recipients),
      attempts: 0,
      createdAt: now,
      dueAt: now,
      expiresAt: Timestamp.fromMillis(now + KEPT_FOR),
    } satisfies StoredDelivery);
  }
}
