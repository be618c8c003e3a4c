import type { TripRecords } from '@/data/frame/records';
import { type Access, accessByUser } from '@/data/people/access';

import { refusal } from '../refusal';

/** Returns the access of `uid` to the trip, or throws `permission-denied` if they have none. */
export function requireAccess(records: TripRecords, uid: string): Access {
  const access = accessByUser(records).get(uid);
  if (!access) throw refusal('permission-denied', 'You are not on this trip');
  return access;
}
