import { chunk, differenceBy, partition } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { paths } from '@/data/frame/paths';
import { TRIP_REF } from '@/data/trips/trip';

import { DELIVERIES } from '../deliveries/storedDelivery';
import { INVITE_CODES } from './inviteCodes';

const DELETES_PER_BATCH = 500;

async function deleteAll(db: Firestore, refs: DocumentReference[]): Promise<void> {
  for (const some of chunk(refs, DELETES_PER_BATCH)) {
    const batch = db.batch();
    for (const ref of some) batch.delete(ref);
    await batch.commit();
  }
}

/**
 * The two documents that make this work due go last, so a run that is cut off is run again. So does
 * the deletion's log entry, which turns away any commit that was decided just before it.
 */
export async function eraseTrip(db: Firestore, tripId: string): Promise<void> {
  const head = db.doc(paths.trip(tripId));
  const lastEntry = head.collection('log').doc(String((await head.get()).get('seq')));
  const goLast = [db.doc(paths.record(tripId, TRIP_REF)), lastEntry, head];

  const [inPart, whole] = partition(await head.listCollections(), ({ path }) =>
    goLast.some(({ parent }) => parent.path === path),
  );
  for (const collection of whole) await db.recursiveDelete(collection);

  const elsewhere = [DELIVERIES, INVITE_CODES].map((name) =>
    db.collection(name).where('tripId', '==', tripId),
  );
  for (const query of [...inPart, ...elsewhere]) {
    const { docs } = await query.select().get();
    const refs = docs.map(({ ref }) => ref);
    await deleteAll(
      db,
      differenceBy(refs, goLast, ({ path }) => path),
    );
  }

  await deleteAll(db, goLast);
  // For a receipt that landed while this ran. None can from here on.
  await db.recursiveDelete(head);
}
