import { forEachAsync } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { TRIPS } from '../runner/firestoreLedger';
import type { Services } from '../services';

const TRIPS_AT_ONCE = 8;

export const DUE_TIME_FIELDS = ['dueAt', 'flightsDueAt', 'adviceDueAt'] as const;

/** Works on each trip whose time in that field has come. One trip's failure stops no other. */
export async function forDueTrips(
  { db, now }: Services,
  field: (typeof DUE_TIME_FIELDS)[number],
  work: (trip: QueryDocumentSnapshot) => Promise<void>,
  concurrency = TRIPS_AT_ONCE,
): Promise<void> {
  const { docs: due } = await db.collection(TRIPS).where(field, '<=', now()).select().get();
  await forEachAsync(
    due,
    (trip) =>
      work(trip).catch((error: unknown) =>
        logger.error(`Work for ${field} failed on trip ${trip.id}`, error),
      ),
    { concurrency },
  );
}
