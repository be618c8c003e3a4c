import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { TripRecords } from '@/data/frame/records';
import type { Member } from '@/data/people/records';
import type { Trip } from '@/data/trips/records';

export type OpenTrip = {
  tripId: string;
  trip: Trip;
  records: TripRecords;
  me: Member;
  amAdmin: boolean;
  /** An admin of a trip that is not archived. */
  canEdit: boolean;
  /** `me` is a traveller whom an admin is viewing the trip as, so nothing may act for them. */
  isViewingAs: boolean;
};

export const OpenTripContext = createContext<OpenTrip | undefined>(undefined);

/** The trip that this screen belongs to, loaded and with the user's waiting changes on top. */
export function useTrip(): OpenTrip {
  const open = useContext(OpenTripContext);
  invariant(open, 'This screen must sit inside a TripGate');
  return open;
}
