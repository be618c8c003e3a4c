import type { Day } from '@/data/time/day';
import { ItemDetailScreen } from '@/screens/itinerary/item-detail';
import { ItemEditorScreen } from '@/screens/itinerary/item-editor';

import type { InTrip, ScreenTable } from '../screenTable';

export type ItineraryRoutes = {
  ItemDetail: InTrip<{ itemId: string }>;
  ItemEditor: InTrip<{ itemId?: string; copyOf?: string; day?: Day; then?: 'places' }>;
};

export const itineraryScreens: ScreenTable<ItineraryRoutes> = {
  ItemDetail: [ItemDetailScreen, 'members', 'trips/:tripId/items/:itemId'],
  ItemEditor: [ItemEditorScreen, 'admins', 'trips/:tripId/edit-item/:itemId?'],
};
