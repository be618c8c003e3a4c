import { PlacesEditorScreen } from '@/screens/experiences/PlacesEditorScreen';
import { PlacesScreen } from '@/screens/experiences/PlacesScreen';
import { PackageEditorScreen } from '@/screens/packages/PackageEditorScreen';
import { PackageScreen } from '@/screens/packages/PackageScreen';
import { PackagesScreen } from '@/screens/packages/PackagesScreen';
import { ReferencesScreen } from '@/screens/passes/ReferencesScreen';
import { SeatEveryoneScreen } from '@/screens/passes/SeatEveryoneScreen';
import { SeatScreen } from '@/screens/passes/SeatScreen';
import { SeatsEditorScreen } from '@/screens/passes/SeatsEditorScreen';
import { SeatsScreen } from '@/screens/passes/SeatsScreen';

import type { InTrip, ScreenTable } from '../screenTable';

type AtFixture<Params = unknown> = InTrip<{ fixtureId: string } & Params>;
type AtSeat = InTrip<{ allotmentId: string; seat: string }>;

export type PassesRoutes = {
  Packages: InTrip;
  Package: InTrip<{ packageId: string }>;
  PackageEditor: InTrip<{ packageId?: string }>;
  /** `tier` is a package's id, or empty for the seats that are open to all. Without it, every seat shows. */
  Seats: AtFixture<{ tier?: string; filter?: string }>;
  SeatsEditor: AtFixture<{ allotmentId?: string; tier?: string }>;
  /** `people` narrows the proposal to some: member ids with commas between. */
  SeatEveryone: AtFixture<{ people?: string }>;
  Seat: AtSeat;
  TicketReferences: AtSeat;
  Places: InTrip<{ itemId: string }>;
  /** `step` is set for an item that has just been made, as a draft, to be given its places. */
  PlacesEditor: InTrip<{ itemId: string; step?: 'last' }>;
};

export const passesScreens: ScreenTable<PassesRoutes> = {
  Packages: [PackagesScreen, 'admins', 'trips/:tripId/packages'],
  Package: [PackageScreen, 'members', 'trips/:tripId/packages/:packageId'],
  PackageEditor: [PackageEditorScreen, 'admins', 'trips/:tripId/edit-package/:packageId?'],
  Seats: [SeatsScreen, 'admins', 'trips/:tripId/seats/:fixtureId'],
  SeatsEditor: [SeatsEditorScreen, 'admins', 'trips/:tripId/edit-seats/:fixtureId/:allotmentId?'],
  SeatEveryone: [SeatEveryoneScreen, 'admins', 'trips/:tripId/seat-everyone/:fixtureId'],
  Seat: [SeatScreen, 'admins', 'trips/:tripId/seat/:allotmentId/:seat'],
  TicketReferences: [
    ReferencesScreen,
    'admins',
    'trips/:tripId/seat/:allotmentId/:seat/references',
  ],
  Places: [PlacesScreen, 'admins', 'trips/:tripId/places/:itemId'],
  PlacesEditor: [PlacesEditorScreen, 'admins', 'trips/:tripId/edit-places/:itemId'],
};
