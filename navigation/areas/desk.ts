import { UnsentChangesScreen } from '@/screens/desk/UnsentChangesScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type DeskRoutes = { UnsentChanges: InTrip };

export const deskScreens: ScreenTable<DeskRoutes> = {
  // Not only for members: it also shows what was unsent when a trip was lost.
  UnsentChanges: [UnsentChangesScreen, 'signedIn', 'trips/:tripId/unsent'],
};
