import { chunk, difference } from 'es-toolkit';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { HOUR, type Instant, MINUTE } from '@/data/time/instant';

import type { Services } from '../services';
import { type Claim, claimDelivery } from './claim';
import { type Courier, courierFor } from './courier';
import type { StoredDelivery } from './storedDelivery';

const GIVE_UP_AFTER = 6 * HOUR;

/** Sent together and recorded in one write, since a document takes only so many a second. */
const WAVE_SIZE = 20;

const backOff = (attempts: number): number => Math.min(2 ** (attempts - 1) * MINUTE, HOUR);

const finish = (claim: Claim, status: StoredDelivery['status']): Promise<void> =>
  claim.record({ status, dueAt: FieldValue.delete() });

/** Gives those who were reached. */
async function sendWave({ id }: Claim, courier: Courier, wave: string[]): Promise<string[]> {
  const results = await Promise.allSettled(wave.map((recipient) => courier(recipient)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) logger.warn(`Delivery ${id} missed some recipients`, failure.reason);
  return wave.filter((_, index) => results[index]?.status === 'fulfilled');
}

/** Says whether everyone has now been reached. */
async function sendInWaves(
  claim: Claim,
  courier: Courier,
  hasTime: () => boolean,
): Promise<boolean> {
  let { sent, unsent } = claim.delivery;
  for (const wave of chunk(unsent, WAVE_SIZE)) {
    const reached = await sendWave(claim, courier, wave);
    sent = [...sent, ...reached];
    // Failures go to the back, so that slow ones cannot use up every attempt's time.
    unsent = [...difference(unsent, wave), ...difference(wave, reached)];
    await claim.record({ sent, unsent });
    if (!hasTime()) break;
  }
  return unsent.length === 0;
}

/** Safe to call at any time, and twice at once. Starts no further wave after `stopAt`. */
export async function attemptDelivery(
  services: Services,
  ref: DocumentReference,
  stopAt: Instant,
): Promise<void> {
  const { now } = services;
  const claim = await claimDelivery(ref, now());
  if (!claim) return;
  const { delivery } = claim;

  if (now() >= delivery.createdAt + GIVE_UP_AFTER) {
    logger.error(`Delivery ${claim.id} was abandoned`, { unsent: delivery.unsent.length });
    return finish(claim, 'abandoned');
  }

  const courier = await courierFor(services, delivery);
  if (!courier) return finish(claim, 'skipped');

  const reachedAll = await sendInWaves(claim, courier, () => now() < stopAt);
  if (reachedAll) return finish(claim, 'sent');
  return claim.record({ dueAt: now() + backOff(delivery.attempts) });
}
