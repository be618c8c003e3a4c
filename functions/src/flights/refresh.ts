import { chunk, memoize, pick } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { SignedInUser } from '@/data/account/signIn';
import type { Leg } from '@/data/flights/records';
import {
  type CheckTimes,
  FRESH_IN_BACKGROUND,
  FRESH_ON_OPENING,
  nextCheckAt,
  openWatches,
  type RefreshCall,
} from '@/data/flights/watch';
import { opens } from '@/data/frame/keys';
import { readersOf } from '@/data/frame/kinds';

import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { forDueTrips } from '../trips/dueTrips';
import { requireAccess } from '../trips/requireAccess';
import { unlessBeaten } from '../unlessBeaten';
import { askSource } from './askSource';
import { claimChecks } from './claimChecks';

const FLIGHTS_AT_ONCE = 40;

async function refresh(
  services: Services,
  tripId: string,
  legs: Leg[],
  freshFor: number,
): Promise<CheckTimes> {
  if (legs.length === 0) return {};
  const source = await services.flights();
  const { claimed, checked } = await claimChecks(services, tripId, legs, freshFor);
  // Two sectors of one flight share a call.
  const ask = memoize(async (leg: Leg) => (source ? askSource(source, leg) : []), {
    getCacheKey: ({ number, date }) => `${number} ${date}`,
  });
  for (const some of chunk(claimed, FLIGHTS_AT_ONCE)) {
    const answers = await Promise.all(
      some.map(async (leg) => ({
        ...pick(leg, ['number', 'date']),
        legId: leg.id,
        sectors: await ask(leg),
      })),
    );
    await runnerFor(services).issue(tripId, { name: 'leg.report', input: { answers } });
  }
  return checked;
}

/** For someone who has just opened these legs. It speaks only of those that they may read. */
export async function refreshOnOpening(
  services: Services,
  { tripId, legIds }: RefreshCall,
  { uid }: SignedInUser,
): Promise<CheckTimes> {
  const records = await runnerFor(services).read(tripId);
  const access = requireAccess(records, uid);
  const opened = new Set(legIds);
  const legs = openWatches(records, services.now())
    .map(({ leg }) => leg)
    .filter((leg) => opened.has(leg.id) && opens(access.keys, readersOf(leg, records)));
  return refresh(services, tripId, legs, FRESH_ON_OPENING);
}

async function watchTrip(
  services: Services,
  { id, ref, updateTime }: QueryDocumentSnapshot,
): Promise<void> {
  const [records, now] = [await runnerFor(services).read(id), services.now()];
  const legs = openWatches(records, now).flatMap(({ leg, from }) => (from <= now ? leg : []));
  const checked = await refresh(services, id, legs, FRESH_IN_BACKGROUND);
  // A commit since then has set its own time, which the next tick puts right.
  await unlessBeaten(
    ref.update(
      { flightsDueAt: nextCheckAt(records, now, checked) },
      { lastUpdateTime: updateTime },
    ),
  );
}

const TRIPS_AT_ONCE = 20;

/** Apart from other timed work, which therefore never waits for the source. */
export const watchFlights = (services: Services): Promise<void> =>
  forDueTrips(services, 'flightsDueAt', (trip) => watchTrip(services, trip), TRIPS_AT_ONCE);
