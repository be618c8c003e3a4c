import { z } from 'zod';

import { operationIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { DAY, type Instant } from '../time/instant';
import { isEnd } from '../trips/status';
import { findTrip } from '../trips/trip';
import type { Advice } from './records';

const ADVICE_LIFE = DAY;

export const adviceCallSchema = z.object({ tripId: operationIdSchema });

/** Gives nothing for a copy from before the trip's country was changed. */
export function currentAdvice(records: TripRecords): Advice | undefined {
  const { advice } = records.advice;
  return advice?.countryCode === findTrip(records)?.countryCode ? advice : undefined;
}

export function adviceStaleAt(records: TripRecords): Instant {
  const advice = currentAdvice(records);
  return advice ? advice.fetchedAt + ADVICE_LIFE : 0;
}

/** The server looks by itself until the trip is over. */
export function nextAdviceCheck(records: TripRecords): Instant | null {
  const trip = findTrip(records);
  return trip && !isEnd(trip.status) ? adviceStaleAt(records) : null;
}
