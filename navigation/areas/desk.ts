import { FindScreen } from '@/screens/desk/FindScreen';
import { HistoryScreen } from '@/screens/desk/history';
import { NeedsYouScreen } from '@/screens/desk/needs-you';
import { UnsentChangesScreen } from '@/screens/desk/UnsentChangesScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type DeskRoutes = {
  NeedsYou: InTrip;
  Find: InTrip;
  /** `aboutId` is a person or an item. */
  History: InTrip<{ aboutId?: string }>;
  UnsentChanges: InTrip;
};

export const deskScreens: ScreenTable<DeskRoutes> = {
  NeedsYou: [NeedsYouScreen, 'admins', 'trips/:tripId/needs-you'],
  Find: [FindScreen, 'admins', 'trips/:tripId/find'],
  History: [HistoryScreen, 'admins', 'trips/:tripId/history/:aboutId?'],
  // Not only for members: it also shows what was unsent when a trip was lost.
  UnsentChanges: [UnsentChangesScreen, 'signedIn', 'trips/:tripId/unsent'],
};
