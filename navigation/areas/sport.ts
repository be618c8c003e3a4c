import { FixtureScreen } from '@/screens/sport/fixture';
import type { FixtureSection } from '@/screens/sport/fixture/FixturePage';
import { MatchDayScreen } from '@/screens/sport/match-day';
import { CopyTripScreen } from '@/screens/trips/trip-form/CopyTripScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type SportRoutes = {
  Fixture: InTrip<{ fixtureId: string; section?: FixtureSection }>;
  MatchDay: InTrip<{ fixtureId: string }>;
  CopyTrip: InTrip;
};

export const sportScreens: ScreenTable<SportRoutes> = {
  Fixture: [FixtureScreen, 'members', 'trips/:tripId/fixtures/:fixtureId'],
  MatchDay: [MatchDayScreen, 'members', 'trips/:tripId/match-day/:fixtureId'],
  CopyTrip: [CopyTripScreen, 'admins', 'trips/:tripId/copy'],
};
