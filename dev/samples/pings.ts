import { Timestamp } from 'firebase-admin/firestore';

import { paths } from '@/data/frame/paths';
import type { Place } from '@/data/map/place';
import { MINUTE } from '@/data/time/instant';
import type { Services } from '@/functions/src/services';

import { runAs, type StagedMember } from './stage';

/** Turns someone's sharing on, and writes what their phone would. */
export async function pingAs(
  services: Services,
  tripId: string,
  member: StagedMember,
  place: Place,
  age = 0,
): Promise<void> {
  await runAs(services, tripId, member, [{ name: 'location.share', input: { isOn: true } }]);
  const at = Timestamp.fromMillis(services.now() - age);
  await services.db
    .collection(paths.pings(tripId))
    .doc(member.uid)
    .set({ memberId: member.memberId, ...place, accuracyM: 15, at });
}

/** Most are at one place, and every fourth has wandered off. */
export async function stagePings(
  services: Services,
  tripId: string,
  members: StagedMember[],
  { lat, lng }: Place,
): Promise<void> {
  for (const [index, member] of members.entries()) {
    const away = index % 4 === 0 ? 0.007 + index / 2000 : 0.0002;
    const place = {
      lat: lat + away * Math.sin(1.3 + index / 8),
      lng: lng + away * Math.cos(1.3 + index / 8),
    };
    await pingAs(services, tripId, member, place, (3 + index * 2) * MINUTE);
  }
}
