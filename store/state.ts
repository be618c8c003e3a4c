import { createAction } from '@reduxjs/toolkit';

import type { AppearanceChoice } from '@/data/account/appearance';
import type { Device } from '@/data/account/device';
import type { Profile } from '@/data/account/profile';
import type { NotificationKind } from '@/data/account/topics';
import type { CheckTimes } from '@/data/flights/watch';
import type { Description } from '@/data/frame/command';
import type { Copy } from '@/data/frame/copy';
import type { Key } from '@/data/frame/keys';
import type { Operation } from '@/data/frame/protocol';
import type { Access } from '@/data/people/access';
import type { Seen } from '@/data/updates/records';

/** A trip that the user has lost, kept until they have seen that. */
export type Departure = { tripId: string; name: string };

export type Account = {
  uid: string;
  email?: string;
  /** Null if the user has none yet, and missing until the server has said. */
  profile?: Profile | null;
  /** False until the server has listed the user's trips once, so none does not yet mean none. */
  hasListedTrips: boolean;
  departures: Departure[];
  /** The kinds of notification that are off, as the server has them and as this phone has yet to say. */
  muted?: NotificationKind[];
  mutedToSend?: NotificationKind[];
  /** This phone's own, as is `device`. */
  appearance?: AppearanceChoice;
  /** What was registered for pushes. Asking the phone again at sign-out would start them again. */
  device?: Device;
};

export type HeldTrip = {
  access: Access;
  copy: Copy;
  /** The keys that the copy was loaded with. Null while it holds at most the trip's own record. */
  copyKeys: Key[] | null;
  seen: Seen;
  /** A check that learns nothing changes no record, so its time is kept here. */
  flightsCheckedAt?: CheckTimes;
};

export type OutboxEntry = {
  tripId: string;
  operation: Operation;
  /** Its place in the queue, which comes from a counter and not the clock. */
  turn: number;
  description: Description;
  /** `accepted` waits for its changes to arrive. `refused` and `setAside` wait for the user. */
  status: 'waiting' | 'accepted' | 'refused' | 'setAside';
  visibleAt?: number;
  reason?: string;
  crashes: number;
  /** Its changes arrived before its answer did, so they must not be laid on top again. */
  hasLanded: boolean;
};

/** All that a phone keeps for one user between launches. */
export type Holdings = {
  account: Account;
  trips: Record<string, HeldTrip>;
  outbox: OutboxEntry[];
};

export const sessionOpened = createAction<Holdings>('session/opened');
export const sessionClosed = createAction('session/closed');

export const copyChanged = createAction<
  Pick<HeldTrip, 'copy' | 'copyKeys'> & { tripId: string; operationIds: string[] }
>('trip/copyChanged');

export const tripsListed = createAction<{ access: Record<string, Access>; lost: Departure[] }>(
  'trips/listed',
);
