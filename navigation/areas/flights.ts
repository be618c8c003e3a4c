import type { Direction, Side } from '@/data/flights/records';
import { LegScreen } from '@/screens/flights/leg';
import { LegEditorScreen } from '@/screens/flights/leg-editor';
import { PlanTransfersScreen } from '@/screens/flights/PlanTransfersScreen';
import { RebookScreen } from '@/screens/flights/rebook';

import type { InTrip, ScreenTable } from '../screenTable';

type Chosen = { memberIds?: string[] };

export type FlightsRoutes = {
  Leg: InTrip<{ legId: string }>;
  /** With `rebooking`, the id of the leg that people are leaving, it goes back to Rebook. */
  LegEditor: InTrip<Chosen & { legId?: string; direction?: Direction; rebooking?: string }>;
  Rebook: InTrip<Chosen & { legId: string; toLegId?: string }>;
  PlanTransfers: InTrip<Chosen & { side: Side }>;
};

export const flightsScreens: ScreenTable<FlightsRoutes> = {
  Leg: [LegScreen, 'members', 'trips/:tripId/flights/:legId'],
  LegEditor: [LegEditorScreen, 'admins', 'trips/:tripId/edit-flight/:legId?'],
  Rebook: [RebookScreen, 'admins', 'trips/:tripId/flights/:legId/rebook'],
  PlanTransfers: [PlanTransfersScreen, 'admins', 'trips/:tripId/transfers/:side'],
};
