import { difference, forEachAsync } from 'es-toolkit';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';

import type { Identity } from '@/data/account/commands';
import { redactIdentity } from '@/data/account/mentions';
import { paths } from '@/data/frame/paths';

import type { StoredDelivery } from '../deliveries/storedDelivery';
import { unlessBeaten } from '../unlessBeaten';

// Outside a trip's records, the server's own words can name a person: in a message, or a refusal.

/** A message that others still wait for goes on without them. Any other is no longer needed. */
export async function scrubDeliveries(deliveries: Query, identity: Identity): Promise<void> {
  const addresses = [identity.uid, identity.email];

  await forEachAsync(
    (await deliveries.get()).docs,
    async (stored) => {
      const { status, unsent, title, body } = stored.data() as StoredDelivery;
      const isAwaited = status === 'pending' && difference(unsent, addresses).length > 0;
      if (!isAwaited) return void (await stored.ref.delete());

      const words = {
        title: redactIdentity(title, identity),
        body: redactIdentity(body, identity),
      };
      const others = FieldValue.arrayRemove(...addresses);
      await unlessBeaten(stored.ref.update({ ...words, sent: others, unsent: others }));
    },
    { concurrency: 50 },
  );
}

export async function scrubRefusals(db: Firestore, tripId: string): Promise<void> {
  const receipts = db.doc(paths.trip(tripId)).collection('operations');
  const { docs } = await receipts.where('verdict.status', '==', 'refused').select().get();
  await Promise.all(
    docs.map(({ ref }) =>
      unlessBeaten(ref.update({ 'verdict.refusal': 'That change was not accepted' })),
    ),
  );
}
