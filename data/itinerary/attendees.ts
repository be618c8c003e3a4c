import { isDiscreet } from '../clients/booking';
import { isMemberKey } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { isForEveryone, knowsAllIn } from '../people/audience';
import { isAdmin } from '../people/members';
import type { Member } from '../people/records';
import type { Item } from './records';

/** Whether `records`, as synced to `viewer`, identify the members of `item.audience`. */
export function canListAttendees(item: Item, records: TripRecords, viewer: Member): boolean {
  const { audience, isAudienceRedacted } = item;
  if (isAudienceRedacted || !knowsAllIn(audience, records)) return false;
  // On a discreet trip, a traveller has only their own group and package memberships.
  const hasAllMemberships = isAdmin(viewer.role) || !isDiscreet(records);
  return hasAllMemberships || isForEveryone(audience) || audience.every(isMemberKey);
}
