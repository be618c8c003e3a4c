import { AnnounceScreen } from '@/screens/updates/AnnounceScreen';
import { HeadcountScreen } from '@/screens/updates/headcount';

import type { InTrip, ScreenTable } from '../screenTable';

export type UpdatesRoutes = { Announce: InTrip; Headcount: InTrip<{ headcountId: string }> };

export const updatesScreens: ScreenTable<UpdatesRoutes> = {
  Announce: [AnnounceScreen, 'admins', 'trips/:tripId/announce'],
  Headcount: [HeadcountScreen, 'admins', 'trips/:tripId/headcounts/:headcountId'],
};
