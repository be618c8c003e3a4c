import type { FlightStatus } from '../flights/records';
import type { EditMarks } from '../frame/edit';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';
import type { Headcount, Sighting } from '../updates/records';
import type { Currency, Money } from './money';

export const clientTypes = ['private', 'corporate'] as const;
export const privacies = ['open', 'discreet'] as const;

export type Privacy = (typeof privacies)[number];

export type BookingFields = {
  clientType: (typeof clientTypes)[number];
  organisation: string;
  travelCompany: string;
  reference: string;
  helpline: string;
};

/** Whose trip it is, who it was booked with, and how private it is. */
export type Booking = BookingFields & {
  kind: 'booking';
  id: 'booking';
  privacy: Privacy;
  edits: EditMarks<BookingFields>;
};

export type AffiliationFields = {
  isStaff: boolean;
  company: string;
  jobTitle: string;
  costCentre: string;
  isVip: boolean;
  isOfficial: boolean;
  /** Stands in place of what their packages add up to. */
  ownValue: Money | null;
};

/** What admins know of someone on a corporate trip. It has their member id. */
export type Affiliation = AffiliationFields & {
  kind: 'affiliation';
  id: string;
  edits: EditMarks<AffiliationFields>;
};

/** It has the guest's member id. */
export type Hosting = { kind: 'hosting'; id: string; hostId: string };

export type GuestBrief = Pick<AffiliationFields, 'company' | 'jobTitle' | 'isVip'> & {
  memberId: string;
  landing: {
    flight: string;
    status: FlightStatus;
    day: Day;
    at: Instant | null;
    zone: string;
  } | null;
  /** The newest running count that they are in, with the admins' last mark on them. */
  count: (Pick<Headcount, 'id' | 'label' | 'isRollCall'> & { mark: Sighting | null }) | null;
  lastCountedAt: Instant | null;
};

/** A host's share of records that also speak of other people. It has the host's member id. */
export type Briefing = { kind: 'briefing'; id: string; guests: GuestBrief[] };

export type RegisterTerms = {
  kind: 'registerTerms';
  id: 'registerTerms';
  currency: Currency;
  limit: Money | null;
  /** What one place is worth, by package id. */
  prices: Record<string, Money | null>;
};

export type Grant = {
  /** Who gave it, often someone who is not on the trip. */
  approver: string;
  reason: string;
  recordedBy: string;
  at: Instant;
  value: Money;
  currency: Currency;
  coversOfficial: boolean;
};

/** A guest's approvals, oldest first, with their member id. A substitute inherits it emptied. */
export type Approval = { kind: 'approval'; id: string; grants: Grant[] };

export type ClientsRecord = Booking | Affiliation | Hosting | Briefing | RegisterTerms | Approval;

export const noClientsRecords = {
  booking: {},
  affiliation: {},
  hosting: {},
  briefing: {},
  registerTerms: {},
  approval: {},
};
