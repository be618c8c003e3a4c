import { ImportScreen } from '@/screens/lists/import';
import { ListScreen } from '@/screens/lists/list';
import { ListsScreen } from '@/screens/lists/ListsScreen';
import { ItinerariesScreen } from '@/screens/lists/personal/ItinerariesScreen';
import { PersonalItineraryScreen } from '@/screens/lists/personal/PersonalItineraryScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type ListsRoutes = {
  Lists: InTrip;
  List: InTrip<{ listId: string }>;
  ImportList: InTrip;
  Itineraries: InTrip;
  PersonalItinerary: InTrip<{ memberId: string }>;
};

export const listsScreens: ScreenTable<ListsRoutes> = {
  Lists: [ListsScreen, 'admins', 'trips/:tripId/lists'],
  List: [ListScreen, 'admins', 'trips/:tripId/lists/:listId'],
  ImportList: [ImportScreen, 'admins', 'trips/:tripId/import'],
  Itineraries: [ItinerariesScreen, 'admins', 'trips/:tripId/itineraries'],
  PersonalItinerary: [PersonalItineraryScreen, 'admins', 'trips/:tripId/itineraries/:memberId'],
};
