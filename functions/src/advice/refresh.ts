import * as logger from 'firebase-functions/logger';

import type { SignedInUser } from '@/data/account/signIn';
import { adviceStaleAt } from '@/data/advice/cache';
import type { Guidance } from '@/data/advice/records';
import type { TripRecords } from '@/data/frame/records';
import { HOUR } from '@/data/time/instant';
import { tripOf } from '@/data/trips/trip';

import type { AdviceSource } from '../providers/advice';
import { refusal } from '../refusal';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { forDueTrips } from '../trips/dueTrips';
import { requireAccess } from '../trips/requireAccess';
import { unlessBeaten } from '../unlessBeaten';
import { fetchGuidance } from './fetchGuidance';

const RETRY_AFTER = HOUR;

/** Gives nothing for a slow, failing or malformed answer. */
async function askFor(source: AdviceSource, countryCode: string): Promise<Guidance | undefined> {
  try {
    return await fetchGuidance(source, countryCode);
  } catch (error) {
    logger.warn(`No travel advice for ${countryCode}`, error);
    return undefined;
  }
}

/** Says whether the trip now has a fresh copy. No command waits while the source is asked. */
async function refresh(services: Services, tripId: string, records: TripRecords): Promise<boolean> {
  if (services.now() < adviceStaleAt(records)) return true;

  const { countryCode } = tripOf(records);
  const source = await services.advice();
  const guidance = source && (await askFor(source, countryCode));
  if (guidance)
    await runnerFor(services).issue(tripId, {
      name: 'advice.store',
      input: { ...guidance, countryCode },
    });
  return guidance !== undefined;
}

export async function refreshAdvice(
  services: Services,
  tripId: string,
  { uid }: SignedInUser,
): Promise<null> {
  const records = await runnerFor(services).read(tripId);
  requireAccess(records, uid);
  if (await refresh(services, tripId, records)) return null;
  throw refusal('unavailable', 'Its source is not answering just now.');
}

export async function watchAdvice(services: Services): Promise<void> {
  if (!(await services.advice())) return;

  await forDueTrips(services, 'adviceDueAt', async ({ id, ref, updateTime }) => {
    if (await refresh(services, id, await runnerFor(services).read(id))) return;
    const later = { adviceDueAt: services.now() + RETRY_AFTER };
    await unlessBeaten(ref.update(later, { lastUpdateTime: updateTime }));
  });
}
