import { finishDeletions } from './account/deleteAccount';
import { watchAdvice } from './advice/refresh';
import { retryDeliveries } from './deliveries/retryDeliveries';
import { watchFlights } from './flights/refresh';
import { expirePings } from './map/expirePings';
import { runnerFor } from './runner/runnerFor';
import type { Services } from './services';
import { forDueTrips } from './trips/dueTrips';

/** All timed work, as of `services.now()`. It reads only the trips that have some due. */
export async function tick(services: Services): Promise<void> {
  await Promise.all([
    forDueTrips(services, 'dueAt', ({ id }) => runnerFor(services).runTimedWork(id)),
    watchAdvice(services),
    expirePings(services),
    finishDeletions(services),
    watchFlights(services),
    retryDeliveries(services),
  ]);
}
