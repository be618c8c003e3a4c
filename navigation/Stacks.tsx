import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppState } from '@/hooks/useStore';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SignInScreen } from '@/screens/account/sign-in';
import { UnsentChangesScreen } from '@/screens/desk/UnsentChangesScreen';
import { ItemEditorScreen } from '@/screens/itinerary/item-editor';
import { ItemDetailScreen } from '@/screens/itinerary/item-detail';
import { InviteScreen } from '@/screens/people/InviteScreen';
import { TravellerScreen } from '@/screens/people/traveller';
import { TripGate } from '@/screens/shared/TripGate';
import { CreateTripScreen } from '@/screens/trips/trip-form/CreateTripScreen';
import { EditTripScreen } from '@/screens/trips/trip-form/EditTripScreen';
import { JoinTripScreen } from '@/screens/trips/JoinTripScreen';
import { TripHomeScreen } from '@/screens/trips/trip-home';
import { TripListScreen } from '@/screens/trips/trip-list';
import { AnnounceScreen } from '@/screens/updates/AnnounceScreen';
import { HeadcountScreen } from '@/screens/updates/headcount';
import type { AppState } from '@/store/store';

import type { Routes } from './routes';

const { Navigator, Group, Screen } = createNativeStackNavigator<Routes>();

type LayoutProps = { route: { params?: { tripId?: string } }; children: ReactElement };

const forMembers = ({ route, children }: LayoutProps): ReactElement => (
  <TripGate tripId={route.params?.tripId ?? ''}>{children}</TripGate>
);

const forAdmins = ({ route, children }: LayoutProps): ReactElement => (
  <TripGate tripId={route.params?.tripId ?? ''} adminsOnly>
    {children}
  </TripGate>
);

const stacks = {
  signedOut: <Screen name="SignIn" component={SignInScreen} />,
  firstRun: <Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  signedIn: (
    <>
      <Screen name="Trips" component={TripListScreen} />
      <Screen name="EditProfile" component={EditProfileScreen} />
      <Screen name="CreateTrip" component={CreateTripScreen} />
      <Screen name="JoinTrip" component={JoinTripScreen} />
      <Screen name="UnsentChanges" component={UnsentChangesScreen} />
      <Group screenLayout={forMembers}>
        <Screen name="TripHome" component={TripHomeScreen} />
        <Screen name="ItemDetail" component={ItemDetailScreen} />
        <Screen name="Traveller" component={TravellerScreen} />
      </Group>
      <Group screenLayout={forAdmins}>
        <Screen name="EditTrip" component={EditTripScreen} />
        <Screen name="ItemEditor" component={ItemEditorScreen} />
        <Screen name="Invite" component={InviteScreen} />
        <Screen name="Announce" component={AnnounceScreen} />
        <Screen name="Headcount" component={HeadcountScreen} />
      </Group>
    </>
  ),
};

function selectStack({ session: { account } }: AppState): keyof typeof stacks {
  if (!account) return 'signedOut';
  return account.profile ? 'signedIn' : 'firstRun';
}

const ownHeaders = { headerShown: false };

export function Stacks(): ReactElement {
  return <Navigator screenOptions={ownHeaders}>{stacks[useAppState(selectStack)]}</Navigator>;
}
