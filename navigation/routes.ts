import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { type AccountRoutes, accountScreens } from './areas/account';
import { type AdviceRoutes, adviceScreens } from './areas/advice';
import { type ClientsRoutes, clientsScreens } from './areas/clients';
import { type DeskRoutes, deskScreens } from './areas/desk';
import { type FlightsRoutes, flightsScreens } from './areas/flights';
import { type ItineraryRoutes, itineraryScreens } from './areas/itinerary';
import { type ListsRoutes, listsScreens } from './areas/lists';
import { type PassesRoutes, passesScreens } from './areas/passes';
import { type PeopleRoutes, peopleScreens } from './areas/people';
import { type RoomsRoutes, roomsScreens } from './areas/rooms';
import { type SportRoutes, sportScreens } from './areas/sport';
import { type TripsRoutes, tripsScreens } from './areas/trips';
import { type UpdatesRoutes, updatesScreens } from './areas/updates';
import type { ScreenTable } from './screenTable';

export type Routes = TripsRoutes &
  AccountRoutes &
  AdviceRoutes &
  ItineraryRoutes &
  SportRoutes &
  PeopleRoutes &
  RoomsRoutes &
  ClientsRoutes &
  PassesRoutes &
  FlightsRoutes &
  ListsRoutes &
  UpdatesRoutes &
  DeskRoutes;

/** A stack opens on its first screen, so Trips comes first. */
export const screens: ScreenTable<Routes> = {
  ...tripsScreens,
  ...accountScreens,
  ...adviceScreens,
  ...itineraryScreens,
  ...sportScreens,
  ...peopleScreens,
  ...roomsScreens,
  ...clientsScreens,
  ...passesScreens,
  ...flightsScreens,
  ...listsScreens,
  ...updatesScreens,
  ...deskScreens,
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with the library's own
    interface RootParamList extends Routes {}
  }
}
