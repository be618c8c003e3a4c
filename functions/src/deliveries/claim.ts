import type { DocumentReference, UpdateData } from 'firebase-admin/firestore';

import { type Instant, MINUTE } from '@/data/time/instant';

import { unlessBeaten } from '../unlessBeaten';
import type { StoredDelivery } from './storedDelivery';

/** Longer than any function that sends may run, so it lapses only when its holder is gone. */
export const LEASE = 10 * MINUTE;

export type Claim = {
  id: string;
  delivery: StoredDelivery;
  /** Throws if another sender has taken over, which stops this one. */
  record: (progress: UpdateData<StoredDelivery>) => Promise<void>;
};

// A first attempt does not wait for `dueAt`, which another instance's clock has set.
const isDue = ({ dueAt, attempts }: StoredDelivery, now: Instant): boolean =>
  dueAt !== undefined && (attempts === 0 || dueAt <= now);

/** Gives nothing if the delivery is finished, waiting to be retried, or in other hands. */
export async function claimDelivery(
  ref: DocumentReference,
  now: Instant,
): Promise<Claim | undefined> {
  const snapshot = await ref.get();
  const delivery = snapshot.data() as StoredDelivery | undefined;
  if (!delivery || !isDue(delivery, now)) return undefined;

  const lease = { attempts: delivery.attempts + 1, dueAt: now + LEASE };
  const won = await unlessBeaten(ref.update(lease, { lastUpdateTime: snapshot.updateTime }));
  if (!won) return undefined;

  let lastUpdateTime = won.writeTime;
  return {
    id: ref.id,
    delivery: { ...delivery, ...lease },
    async record(progress): Promise<void> {
      lastUpdateTime = (await ref.update(progress, { lastUpdateTime })).writeTime;
    },
  };
}
