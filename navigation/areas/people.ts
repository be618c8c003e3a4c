import { AddContactsScreen } from '@/screens/people/contacts';
import { PersonEditorScreen } from '@/screens/people/editor';
import { InviteScreen } from '@/screens/people/invite';
import { JoinRequestsScreen } from '@/screens/people/invite/JoinRequestsScreen';
import { NewCodeScreen } from '@/screens/people/leaving/NewCodeScreen';
import { SelectPeopleScreen } from '@/screens/people/roster/SelectPeopleScreen';
import { TravellerScreen } from '@/screens/people/traveller';
import { JoinTripScreen } from '@/screens/trips/JoinTripScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type PeopleRoutes = {
  JoinTrip: { code?: string } | undefined;
  Traveller: InTrip<{ memberId: string }>;
  PersonEditor: InTrip<{ memberId?: string; replacesId?: string }>;
  AddContacts: InTrip;
  SelectPeople: InTrip<{ filter?: string; query?: string; memberId?: string }>;
  Invite: InTrip;
  NewCode: InTrip;
  JoinRequests: InTrip;
};

export const peopleScreens: ScreenTable<PeopleRoutes> = {
  JoinTrip: [JoinTripScreen, 'signedIn', 'join/:code?'],
  Traveller: [TravellerScreen, 'members', 'trips/:tripId/people/:memberId'],
  PersonEditor: [PersonEditorScreen, 'admins', 'trips/:tripId/edit-person'],
  AddContacts: [AddContactsScreen, 'admins', 'trips/:tripId/add-contacts'],
  SelectPeople: [SelectPeopleScreen, 'admins', 'trips/:tripId/select-people'],
  Invite: [InviteScreen, 'admins', 'trips/:tripId/invite'],
  NewCode: [NewCodeScreen, 'admins', 'trips/:tripId/new-code'],
  JoinRequests: [JoinRequestsScreen, 'admins', 'trips/:tripId/requests'],
};
