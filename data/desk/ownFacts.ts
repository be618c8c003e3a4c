import { compact } from 'es-toolkit';

import type { Profile } from '../account/profile';
import { endOf, hasLanded, isBroken } from '../flights/facts';
import { journeysOf } from '../flights/journeys';
import type { Leg } from '../flights/records';
import type { TripRecords } from '../frame/records';
import { passOf } from '../passes/passes';
import type { Pass } from '../passes/records';
import { areaName, formatGate } from '../passes/words';
import type { Contact } from '../people/records';
import { roomsOf } from '../rooms/beds';
import { nightsOf } from '../rooms/nights';
import type { Room } from '../rooms/records';
import { fixtureAtHand } from '../sport/fixtures/matchDay';
import type { Day } from '../time/day';
import { DAY, type Instant } from '../time/instant';

/** Returns the first leg of `memberId` that has not landed. A cancelled leg counts until its date has passed. */
export const getNextLeg = (records: TripRecords, memberId: string, now: Instant): Leg | undefined =>
  journeysOf(records, memberId)
    .flat()
    .find((leg) => {
      const landsAt =
        (!isBroken(leg) && endOf(leg, 'arrival').at) || Date.parse(leg.date) + 2 * DAY;
      return !hasLanded(leg) && now < landsAt;
    });

/** Returns the room of `memberId` for the night of `today` or later, or else their last room. */
export function getNextRoom(records: TripRecords, memberId: string, today: Day): Room | undefined {
  const rooms = roomsOf(records, memberId);
  return (
    rooms.find(({ hotelId }) => today < nightsOf(records, memberId, hotelId).to) ?? rooms.at(-1)
  );
}

/** Returns a label for each detail that the organisers lack. `contact` may hold a number that they entered. */
export const listMissingDetails = (profile: Profile, contact: Contact | undefined): string[] =>
  compact([
    !profile.phoneE164 && !contact?.phoneE164 && 'your mobile number',
    !profile.emergencyPhoneE164 && 'an emergency contact',
  ]);

export const getNextPass = (
  records: TripRecords,
  memberId: string,
  now: Instant,
): Pass | undefined => passOf(records, fixtureAtHand(records, now)?.id ?? '', memberId);

/** Returns the gate of `pass`, or its seat or area if it has no gate. */
export function describeEntrance(pass: Pass): string {
  if (pass.gate) return formatGate(pass.gate);
  return pass.admission === 'seats' ? `Seat ${pass.number}` : areaName(pass);
}
