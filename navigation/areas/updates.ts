import type { Key } from '@/data/frame/keys';
import { AnnounceScreen } from '@/screens/updates/announce';
import { AnnouncementScreen } from '@/screens/updates/announcement';
import { HeadcountScreen } from '@/screens/updates/headcount';

import type { InTrip, ScreenTable } from '../screenTable';

export type UpdatesRoutes = {
  Announce: InTrip<{ audience?: Key[]; text?: string }>;
  Announcement: InTrip<{ announcementId: string }>;
  Headcount: InTrip<{ headcountId: string }>;
};

export const updatesScreens: ScreenTable<UpdatesRoutes> = {
  Announce: [AnnounceScreen, 'admins', 'trips/:tripId/announce'],
  Announcement: [AnnouncementScreen, 'admins', 'trips/:tripId/announcements/:announcementId'],
  Headcount: [HeadcountScreen, 'admins', 'trips/:tripId/headcounts/:headcountId'],
};
