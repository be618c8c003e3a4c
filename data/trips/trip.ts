import { invariant } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import type { Invite, Trip } from './records';

export const TRIP_REF = { kind: 'trip', id: 'trip' } as const;

export const findTrip = (records: TripRecords): Trip | undefined => records.trip[TRIP_REF.id];

export function tripOf(records: TripRecords): Trip {
  const trip = findTrip(records);
  invariant(trip, 'These records hold no trip');
  return trip;
}

/** Only admins hold it. */
export const inviteOf = (records: TripRecords): Invite | undefined => records.invite.invite;
