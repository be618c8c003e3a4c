import * as logger from 'firebase-functions/logger';

import { SECOND } from '@/data/time/instant';

import type { Services } from '../services';
import { attemptDelivery } from './attemptDelivery';
import { DELIVERIES } from './storedDelivery';

// Sized to fit in a job that runs each minute. What is left goes in a later run.
const MAX_DELIVERIES = 50;
const SENDING_TIME = 30 * SECOND;

/** Picks up what failed, what a crashed sender left, and what no trigger came for. */
export async function retryDeliveries(services: Services): Promise<void> {
  const startedAt = services.now();
  const { docs: due } = await services.db
    .collection(DELIVERIES)
    .where('dueAt', '<=', startedAt)
    .orderBy('dueAt')
    .limit(MAX_DELIVERIES)
    .select()
    .get();

  await Promise.all(
    due.map(({ ref }) =>
      attemptDelivery(services, ref, startedAt + SENDING_TIME).catch((error: unknown) =>
        logger.error(`Delivery ${ref.id} could not be retried`, error),
      ),
    ),
  );
}
