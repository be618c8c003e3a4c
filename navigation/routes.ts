import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Day } from '@/data/time/day';

export type TripSection = 'itinerary' | 'people' | 'updates';

type InTrip<Params = unknown> = { tripId: string } & Params;

export type Routes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Trips: undefined;
  EditProfile: undefined;
  CreateTrip: undefined;
  JoinTrip: undefined;
  UnsentChanges: InTrip;
  TripHome: InTrip<{ section?: TripSection; day?: Day }>;
  EditTrip: InTrip;
  ItemDetail: InTrip<{ itemId: string }>;
  ItemEditor: InTrip<{ itemId?: string; copyOf?: string; day?: Day }>;
  Traveller: InTrip<{ memberId: string }>;
  Invite: InTrip;
  Announce: InTrip;
  Headcount: InTrip<{ headcountId: string }>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with the library's own
    interface RootParamList extends Routes {}
  }
}
