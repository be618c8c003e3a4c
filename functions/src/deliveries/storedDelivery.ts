import type { Timestamp } from 'firebase-admin/firestore';

import type { Delivery } from '@/data/frame/delivery';
import type { Instant } from '@/data/time/instant';

export const DELIVERIES = 'deliveries';

type Message = Omit<Delivery, 'recipients'>;

export type StoredDelivery = Message & {
  tripId: string;
  /** `skipped`: settings name no provider. `abandoned`: time ran out for those still `unsent`. */
  status: 'pending' | 'sent' | 'skipped' | 'abandoned';
  sent: string[];
  unsent: string[];
  attempts: number;
  createdAt: Instant;
  /** When it can next be claimed: the end of a lease or of a back-off. Only while pending. */
  dueAt?: Instant;
  expiresAt: Timestamp;
};
