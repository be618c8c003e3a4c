import type { Side } from '@/data/flights/records';
import type { Day } from '@/data/time/day';
import { CreateTripScreen } from '@/screens/trips/trip-form/CreateTripScreen';
import { EditTripScreen } from '@/screens/trips/trip-form/EditTripScreen';
import { TripHomeScreen } from '@/screens/trips/trip-home';
import { TripListScreen } from '@/screens/trips/trip-list';

import type { InTrip, ScreenTable } from '../screenTable';

type TripSection = 'itinerary' | 'people' | 'flights' | 'updates' | 'map';

export type TripsRoutes = {
  Trips: undefined;
  CreateTrip: undefined;
  TripHome: InTrip<{ section?: TripSection; day?: Day; flights?: 'legs' | Side | 'none' }>;
  EditTrip: InTrip;
};

export const tripsScreens: ScreenTable<TripsRoutes> = {
  Trips: [TripListScreen, 'signedIn', ''],
  CreateTrip: [CreateTripScreen, 'signedIn', 'new-trip'],
  TripHome: [TripHomeScreen, 'members', 'trips/:tripId'],
  EditTrip: [EditTripScreen, 'admins', 'trips/:tripId/edit'],
};
