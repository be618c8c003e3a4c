import { compact, uniq } from 'es-toolkit';
import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Identity } from '@/data/account/commands';
import type { Profile } from '@/data/account/profile';
import { paths } from '@/data/frame/paths';
import { MINUTE } from '@/data/time/instant';

import { DELIVERIES } from '../deliveries/storedDelivery';
import { refusal } from '../refusal';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { accountWithId } from '../sign-in/accounts';
import { DELETED_ACCOUNTS, deletionMark, isDeleted } from './deletionMark';
import { scrubDeliveries, scrubRefusals } from './scrub';

/** Longer than any call runs, so whatever began before the mark has landed by then. */
const SECOND_SWEEP_AFTER = 2 * MINUTE;

type RelatedTrip = { tripId: string; wasAdmin: boolean };

const getParentTripIds = (documents: QueryDocumentSnapshot[]): string[] =>
  compact(documents.map(({ ref }) => ref.parent.parent?.id));

/** Lists the trips that `uid` is on or has ever sent an operation to, and those that store `email`. */
async function listRelatedTrips(db: Firestore, { uid, email }: Identity): Promise<RelatedTrip[]> {
  const [memberships, receipts, emailRecords] = await Promise.all([
    db.collection(paths.accessList(uid)).select().get(),
    db.collectionGroup('operations').where('uid', '==', uid).select('wasAdmin').get(),
    email === ''
      ? undefined
      : db.collectionGroup('records').where('email', '==', email).select().get(),
  ]);
  const tripIds = uniq([
    ...memberships.docs.map(({ id }) => id),
    ...getParentTripIds(receipts.docs),
    ...getParentTripIds(emailRecords?.docs ?? []),
  ]);
  const adminTripIds = getParentTripIds(receipts.docs.filter((receipt) => receipt.get('wasAdmin')));
  return tripIds.map((tripId) => ({ tripId, wasAdmin: adminTripIds.includes(tripId) }));
}

/** Safe to run again from any point, since what says who they were goes last, in one batch. */
export async function eraseAccount(services: Services, uid: string): Promise<void> {
  const { db } = services;
  const [profile, account] = await Promise.all([
    db.doc(paths.profile(uid)).get(),
    accountWithId(db, uid),
  ]);
  const { displayName: name = '', phoneE164 = '' }: Partial<Profile> = profile.data() ?? {};
  const identity = { uid, email: String(account?.get('email') ?? ''), name, phoneE164 };
  const deliveries = db.collection(DELIVERIES);

  for (const { tripId, wasAdmin } of await listRelatedTrips(db, identity)) {
    await runnerFor(services).issue(
      tripId,
      { name: 'account.erase', input: { ...identity, wasAdmin } },
      { user: identity },
    );
    await scrubRefusals(db, tripId);
    await scrubDeliveries(deliveries.where('tripId', '==', tripId), identity);
  }
  // For mail from a trip that invited them and then took them off its roster.
  for (const recipients of ['unsent', 'sent']) {
    await scrubDeliveries(deliveries.where(recipients, 'array-contains', identity.email), identity);
  }

  await (await services.push())?.forget(uid);
  await services.auth.deleteUsers([uid]);
  const batch = db
    .batch()
    .delete(db.doc(paths.notifications(uid)))
    .delete(profile.ref);
  if (account) batch.delete(account.ref);
  await batch.commit();
}

export async function deleteAccount(services: Services, uid: string): Promise<null> {
  const { db, now } = services;
  const owned = await db.collection(paths.accessList(uid)).where('role', '==', 'owner').get();
  if (!owned.empty && !(await isDeleted(db, uid))) {
    throw refusal('failed-precondition', 'Transfer or delete the trips that you own first.');
  }

  await deletionMark(db, uid).set({ deletedAt: now(), dueAt: now() + SECOND_SWEEP_AFTER });
  await eraseAccount(services, uid);
  return null;
}

/** Goes over each deletion once more, which also finishes one that was cut off. */
export async function finishDeletions(services: Services): Promise<void> {
  const { docs: due } = await services.db
    .collection(DELETED_ACCOUNTS)
    .where('dueAt', '<=', services.now())
    .get();

  for (const { id, ref } of due) {
    await eraseAccount(services, id)
      .then(() => ref.update({ dueAt: FieldValue.delete() }))
      .catch((error: unknown) => logger.error(`Account ${id} is not yet erased`, error));
  }
}
