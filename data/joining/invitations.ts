import { groupBy, isEqual, sortBy, union } from 'es-toolkit';

import { bookingOf, organisationOf } from '../clients/booking';
import type { Privacy } from '../clients/records';
import { byTablesRead } from '../frame/byTablesRead';
import type { TripRecords } from '../frame/records';
import { isChild } from '../parties/parties';
import { byName } from '../people/members';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import type { TripFields } from '../trips/records';
import { tripFieldsOf } from '../trips/schema';
import { statusByClock } from '../trips/status';
import { tripOf } from '../trips/trip';
import { barsOf } from './door';

/** All that the owner of an address may know of a trip that they are not yet on. */
export type Invitation = {
  email: string;
  trip: TripFields;
  organiser: string;
  organisation: string;
  privacy: Privacy;
  /** The people on the roster who have this address and no account. */
  rows: Pick<Member, 'id' | 'name' | 'rsvp'>[];
  hasAsked: boolean;
};

export type StoredInvitation = Invitation & { tripId: string };

export type InvitationChange = { email: string; invitation: Invitation | undefined };

/** The adults' rows that each address can claim. A member's can claim none, nor that of someone removed. */
export function rowsByAddress(records: TripRecords): Map<string, Member[]> {
  const addressOf = ({ id }: Member): string =>
    (!isChild(records, id) && records.contact[id]?.email) || '';
  const barOn = barsOf(records);
  const sharers = Object.entries(
    groupBy(Object.values(records.member).filter(addressOf), addressOf),
  );
  return new Map(
    sharers.filter(([email, rows]) => rows.every(({ uid }) => uid === null) && !barOn(email)),
  );
}

export function invitationsByAddress(records: TripRecords): Map<string, Invitation> {
  const owner = Object.values(records.member).find(({ role }) => role === 'owner');
  if (!owner) return new Map();

  const trip = tripOf(records);
  const shared = {
    trip: tripFieldsOf(trip),
    organiser: owner.name,
    organisation: organisationOf(records),
    privacy: bookingOf(records).privacy,
  };
  const claimable =
    trip.status === 'archived' ? new Map<string, Member[]>() : rowsByAddress(records);
  const askers = new Set(Object.values(records.joinRequest).map(({ email }) => email));
  return new Map(
    [...claimable.keys(), ...askers].map((email) => {
      const rows = byName(claimable.get(email) ?? []).map(({ id, name, rsvp }) => ({
        id,
        name,
        rsvp,
      }));
      return [email, { ...shared, email, rows, hasAsked: askers.has(email) }];
    }),
  );
}

const getCachedInvitations = byTablesRead(invitationsByAddress);

export function invitationsBetween(stored: TripRecords, decided: TripRecords): InvitationChange[] {
  const [before, after] = [getCachedInvitations(stored), getCachedInvitations(decided)];
  return union([...before.keys()], [...after.keys()])
    .filter((email) => !isEqual(before.get(email), after.get(email)))
    .map((email) => ({ email, invitation: after.get(email) }));
}

const awaitsAnswer = ({ rows }: Invitation): boolean => rows.some(({ rsvp }) => rsvp === 'invited');

/** Those that Trips shows, the soonest first. */
export const openInvitations = (all: StoredInvitation[], now: Instant): StoredInvitation[] =>
  sortBy(
    all.filter(
      (each) =>
        each.hasAsked || (awaitsAnswer(each) && statusByClock(each.trip, now) !== 'completed'),
    ),
    [({ trip }) => trip.startDate],
  );
