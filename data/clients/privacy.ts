import { compact, intersection, union } from 'es-toolkit';

import { ADMINS, EVERYONE, type Key, memberKey } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { carerIdOf, isChild, partyOf } from '../parties/parties';
import { isAdmin } from '../people/members';
import type { Contact } from '../people/records';
import { sleepersIn } from '../rooms/beds';
import type { Bed } from '../rooms/records';
import { isDiscreet } from './booking';
import { guestsHostedBy, hostOf } from './hosts';

// Who holds what of a person. `withCarers` then adds the lead of anyone who has no account.

/** Empty for a host with no account in a party, or `withCarers` would give its lead the host's access. */
export const getHostReaders = (records: TripRecords, hostId: string): Key[] =>
  carerIdOf(records, hostId) ? [] : [memberKey(hostId)];

export const getHostKeys = (records: TripRecords, guestId: string): Key[] =>
  compact([hostOf(records, guestId)]).flatMap(({ id }) => getHostReaders(records, id));

/** Whether this person's details are kept from the group, even once they have joined. */
export const isShielded = (records: TripRecords, id: string): boolean =>
  isDiscreet(records) || isChild(records, id);

const isKnownToAll = (records: TripRecords, id: string): boolean =>
  records.member[id]?.rsvp === 'joined' && !isShielded(records, id);

/** For what a host has no need of. */
export const groupOrSelf = ({ id }: { id: string }, records: TripRecords): Key[] =>
  isKnownToAll(records, id) ? [EVERYONE] : [ADMINS, memberKey(id)];

export const groupOrSelfAndHost = ({ id }: { id: string }, records: TripRecords): Key[] =>
  isKnownToAll(records, id) ? [EVERYONE] : [ADMINS, memberKey(id), ...getHostKeys(records, id)];

/** Anyone can reach the organisers, and a guest their host. */
export function contactReaders({ id }: Contact, records: TripRecords): Key[] {
  if (isKnownToAll(records, id) || isAdmin(records.member[id]?.role ?? 'traveller'))
    return [EVERYONE];
  const guests = guestsHostedBy(records, id).map((guest) => memberKey(guest.id));
  return [...groupOrSelfAndHost({ id }, records), ...guests];
}

/** People know who they share with, though a child is known only to their own party. */
export function bedReaders({ memberId: id, roomId }: Bed, records: TripRecords): Key[] {
  if (isKnownToAll(records, id)) return [EVERYONE];
  const sleepers = sleepersIn(records, roomId);
  const mates = isChild(records, id) ? intersection(sleepers, partyOf(records, id)) : sleepers;
  return union(
    groupOrSelfAndHost({ id }, records),
    mates.map((mate) => memberKey(mate.id)),
  );
}
