import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { paths } from '@/data/frame/paths';
import { TRIP_REF } from '@/data/trips/trip';

import { DELIVERIES } from '../deliveries/storedDelivery';
import { INVITE_CODES } from './inviteCodes';

/** The two documents that make this work due go last, so a run that is cut off is run again. */
export async function eraseTrip(db: Firestore, tripId: string): Promise<void> {
  const ownRecord = db.doc(paths.record(tripId, TRIP_REF));
  const records = ownRecord.parent;
  const head = db.doc(paths.trip(tripId));

  const collections = (await head.listCollections()).filter(({ id }) => id !== records.id);
  for (const collection of collections) await db.recursiveDelete(collection);

  const elsewhere = [DELIVERIES, INVITE_CODES].map((name) =>
    db.collection(name).where('tripId', '==', tripId),
  );
  const found = await Promise.all([records, ...elsewhere].map((query) => query.select().get()));
  const refs: DocumentReference[] = found.flatMap(({ docs }) => docs.map(({ ref }) => ref));
  await Promise.all(refs.filter((ref) => !ref.isEqual(ownRecord)).map((ref) => ref.delete()));

  await db.batch().delete(ownRecord).delete(head).commit();
}
