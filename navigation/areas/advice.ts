import { AdviceScreen } from '@/screens/advice/AdviceScreen';

import type { InTrip, ScreenTable } from '../screenTable';

export type AdviceRoutes = { TravelAdvice: InTrip };

export const adviceScreens: ScreenTable<AdviceRoutes> = {
  TravelAdvice: [AdviceScreen, 'members', 'trips/:tripId/advice'],
};
