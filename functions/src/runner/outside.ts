import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Profile } from '@/data/account/profile';
import type { SignedInUser } from '@/data/account/signIn';
import type { Outside } from '@/data/frame/command';
import { catchUp, emptyCopy, type RecordDocument } from '@/data/frame/copy';
import { paths } from '@/data/frame/paths';
import type { Access } from '@/data/people/access';
import { isAdmin } from '@/data/people/members';
import type { Answer, ReadMarker } from '@/data/updates/records';

import { filterPushRecipients } from '../devices/pushRecipients';
import type { Services } from '../services';
import { eraseTrip } from '../trips/eraseTrip';
import { reserveInviteCode } from '../trips/inviteCodes';

const profileOf = async (db: Firestore, uid: string): Promise<Profile | undefined> =>
  (await db.doc(paths.profile(uid)).get()).data() as Profile | undefined;

export const outsideOf = (
  services: Pick<Services, 'db' | 'now' | 'push'>,
  tripId: string,
  user: SignedInUser | undefined,
): Outside => ({
  async caller() {
    if (!user) return undefined;
    const profile = await profileOf(services.db, user.uid);
    return profile && { ...profile, ...user };
  },

  profile: (uid) => profileOf(services.db, uid),

  unusedInviteCode: () => reserveInviteCode(services, tripId),

  eraseTrip: () => eraseTrip(services.db, tripId),

  pushable: (uids, topic) => filterPushRecipients(services, uids, topic),

  async tripRunByCaller(otherId) {
    const access =
      user &&
      ((await services.db.doc(paths.access(user.uid, otherId)).get()).data() as Access | undefined);
    if (!access || !isAdmin(access.role)) return undefined;
    const { docs } = await services.db.collection(paths.records(otherId)).get();
    return catchUp(
      emptyCopy,
      docs.map((record) => record.data() as RecordDocument),
    ).records;
  },

  async readMarkers() {
    const { docs } = await services.db.collection(paths.readMarkers(tripId)).get();
    return docs.map((marker) => marker.data() as ReadMarker);
  },

  async answers(headcountId) {
    const { docs } = await services.db.collection(paths.answers(tripId, headcountId)).get();
    return docs.map((answer) => ({
      ...(answer.data() as Answer),
      at: (answer.get('at') as Timestamp).toMillis(),
    }));
  },
});
