import type { EditMarks } from '../frame/edit';
import type { Place } from '../map/place';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';

export const flightStatuses = [
  'unknown',
  'scheduled',
  'active',
  'landed',
  'cancelled',
  'diverted',
] as const;
export type FlightStatus = (typeof flightStatuses)[number];

/** The two journeys that everyone has to make. */
export const ways = ['in', 'home'] as const;
export type Way = (typeof ways)[number];

export const directions = [...ways, 'during'] as const;
export type Direction = (typeof directions)[number];

export const sides = ['departure', 'arrival'] as const;
export type Side = (typeof sides)[number];

/** All that showing a leg needs, so that only choosing an airport loads the list of them. */
export type Airport = { code: string; city: string; zone: string; place: Place };

export type FlightFacts = {
  origin: Airport | null;
  destination: Airport | null;
  depTerminal: string;
  arrTerminal: string;
  schedDep: Instant | null;
  estDep: Instant | null;
  schedArr: Instant | null;
  estArr: Instant | null;
  status: FlightStatus;
};

export type LegFields = FlightFacts & { number: string; date: Day; direction: Direction };

/** One take-off and landing, as the source tells it. */
export type Sector = FlightFacts & { operatedBy: string | null };

/** `isCurrent` goes false when a later call fails. */
export type FlightReport = {
  sector: Sector;
  /** The sector keeps the destination that was booked. */
  divertedTo: Airport | null;
  heardAt: Instant;
  isCurrent: boolean;
};

export type TransferRules = {
  seats: number;
  longestWait: number;
  /** From landing to the pick-up, or from setting off to take-off. */
  margin: number;
};

export type TransferTie = { itemId: string; side: Side; rules: TransferRules };

/** What people plan by, and so must hear about when it changes. */
export type Outlook = { state: 'flying' | 'cancelled' | 'diverted'; lateBy: number };

export type Leg = {
  kind: 'leg';
  id: string;
  number: string;
  /** The local date of departure. */
  date: Day;
  direction: Direction;
  travellerIds: string[];
  addedAt: Instant;
  typed: FlightFacts;
  edits: EditMarks<LegFields>;
  report: FlightReport | null;
  /** The facts that were typed after the source last changed its word on them. */
  overrides: (keyof FlightFacts)[];
  /** As of the last alert. */
  told: Outlook;
  /** A tie outlives its item, so that undoing a deletion brings both back. */
  transfers: TransferTie[];
};

/** Has its leg's id. Apart from the leg, so that a tick is sent only to admins. */
export type Met = { kind: 'met'; id: string } & Record<Side, string[]>;

/** Has its member's id. */
export type OwnWay = { kind: 'ownWay'; id: string; ways: Way[] };

export type FlightsRecord = Leg | Met | OwnWay;

export const noFlightsRecords = { leg: {}, met: {}, ownWay: {} };
