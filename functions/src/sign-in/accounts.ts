import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { emailSchema, type SignedInUser, VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';
import type { Instant } from '@/data/time/instant';

import { hashedId } from '../hashedId';
import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';

type Account = SignedInUser & { createdAt: Instant };

/**
 * Finds or makes the account of an address. Firebase Auth's own e-mail field plays no part, since
 * anyone can put any address there.
 */
export async function accountFor(
  { db, now }: Pick<Services, 'db' | 'now'>,
  address: string,
): Promise<SignedInUser> {
  const email = emailSchema.parse(address);
  const ref = db.collection('accounts').doc(hashedId(email));
  const fresh: Account = { uid: randomUUID(), email, createdAt: now() };

  const created = await unlessBeaten(ref.create(fresh));
  const { uid } = created ? fresh : ((await ref.get()).data() as Account);
  return { uid, email };
}

export async function accountWithId(
  db: Services['db'],
  uid: string,
): Promise<QueryDocumentSnapshot | undefined> {
  const { docs } = await db.collection('accounts').where('uid', '==', uid).get();
  return docs[0];
}

/** A token for `signInWithCustomToken`. Its claim stays in every ID token of that sign-in. */
export const tokenFor = ({ auth }: Pick<Services, 'auth'>, user: SignedInUser): Promise<string> =>
  auth.createCustomToken(user.uid, { [VERIFIED_EMAIL_CLAIM]: user.email });
