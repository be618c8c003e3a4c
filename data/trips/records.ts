import type { EditMarks } from '../frame/edit';
import type { ItemFate } from '../itinerary/planMoves';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';
import type { Sport } from './sports';

export type TripStatus = 'planning' | 'active' | 'completed' | 'archived';

export type TripFields = {
  name: string;
  sport: Sport;
  eventName: string;
  city: string;
  countryCode: string;
  timeZone: string;
  startDate: Day;
  endDate: Day;
};

export type Trip = TripFields & {
  kind: 'trip';
  id: 'trip';
  status: TripStatus;
  createdAt: Instant;
  /** Set for the moment between its deletion and its erasure. */
  deletedAt: Instant | null;
  /** How far the plan has been moved along in all, and what the last new zone did to it. */
  daysMoved: number;
  zoneFate: ItemFate;
  edits: EditMarks<TripFields>;
};

export type Invite = {
  kind: 'invite';
  id: 'invite';
  code: string;
  expiresAt: Instant;
};

export type TripsRecord = Trip | Invite;

export const noTripsRecords = { trip: {}, invite: {} };
