import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { commandCallSchema, type Outcome } from '@/data/frame/protocol';
import { inviteCallSchema } from '@/data/joining/mails';
import { joinCallSchema, type Joined } from '@/data/trips/invite';

import { type Callable, createSignedInCallable, createTokenCallable } from '../callable';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { tick } from '../tick';
import { carryProfile } from './carryProfile';
import { sendInvitations } from './invitations';
import { joinTrip } from './joinTrip';
import { sendItineraries } from './mailMembers';

const PROFILE = 'users/{uid}';

export type TripEndpoints = {
  runCommands: Callable<Outcome[]>;
  joinTrip: Callable<Joined>;
  sendInvitations: Callable<{ visibleAt: number }>;
  sendItineraries: Callable<{ visibleAt: number }>;
  carryProfile: ReturnType<typeof onDocumentUpdated<typeof PROFILE>>;
  tickEachMinute: ScheduleFunction;
};

export const tripEndpoints = (services: Services): TripEndpoints => ({
  // The runner reads the deletion mark with the trip, which saves a round trip on every edit.
  runCommands: createTokenCallable(commandCallSchema, (call, user) =>
    runnerFor(services).runCall(call, user),
  ),
  joinTrip: createSignedInCallable(services, joinCallSchema, (call, user) =>
    joinTrip(services, call, user),
  ),
  sendInvitations: createSignedInCallable(services, inviteCallSchema, (call, user) =>
    sendInvitations(services, call, user),
  ),
  sendItineraries: createSignedInCallable(services, inviteCallSchema, (call, user) =>
    sendItineraries(services, call, user),
  ),
  carryProfile: onDocumentUpdated<typeof PROFILE>(
    { document: PROFILE, retry: true },
    ({ params }) => carryProfile(services, params.uid),
  ),
  tickEachMinute: onSchedule({ schedule: '* * * * *', timeoutSeconds: 120 }, () => tick(services)),
});
