import { forEachAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { retryDeliveries } from './deliveries/retryDeliveries';
import { watchFlights } from './flights/refresh';
import { TRIPS } from './runner/firestoreLedger';
import { runnerFor } from './runner/runnerFor';
import type { Services } from './services';

const TRIPS_AT_ONCE = 8;

async function runDueTrips(services: Services): Promise<void> {
  const { docs: due } = await services.db
    .collection(TRIPS)
    .where('dueAt', '<=', services.now())
    .select()
    .get();

  await forEachAsync(
    due,
    ({ id }) =>
      runnerFor(services)
        .runTimedWork(id)
        .catch((error: unknown) => logger.error(`Timed work failed on trip ${id}`, error)),
    { concurrency: TRIPS_AT_ONCE },
  );
}

/** All timed work, as of `services.now()`. It reads only the trips that have some due. */
export async function tick(services: Services): Promise<void> {
  await Promise.all([runDueTrips(services), watchFlights(services), retryDeliveries(services)]);
}
