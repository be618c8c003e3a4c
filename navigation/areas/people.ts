import { InviteScreen } from '@/screens/people/InviteScreen';
import { TravellerScreen } from '@/screens/people/traveller';
import { JoinTripScreen } from '@/screens/trips/JoinTripScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type PeopleRoutes = {
  JoinTrip: undefined;
  Traveller: InTrip<{ memberId: string }>;
  Invite: InTrip;
};

export const peopleScreens: ScreenTable<PeopleRoutes> = {
  JoinTrip: [JoinTripScreen, 'signedIn', 'join'],
  Traveller: [TravellerScreen, 'members', 'trips/:tripId/people/:memberId'],
  Invite: [InviteScreen, 'admins', 'trips/:tripId/invite'],
};
