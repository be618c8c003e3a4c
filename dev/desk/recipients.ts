import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { Recipient } from './types';

const MOST_VALUES_IN_A_QUERY = 30;

async function lookUp(db: Firestore, uids: string[]): Promise<Recipient[]> {
  const [profiles, accounts] = await Promise.all([
    db.getAll(...uids.map((uid) => db.collection('users').doc(uid))),
    db.collection('accounts').where('uid', 'in', uids).get(),
  ]);
  return profiles.map((profile) => ({
    uid: profile.id,
    name: profile.get('displayName'),
    email: accounts.docs.find((account) => account.get('uid') === profile.id)?.get('email'),
  }));
}

export async function describeRecipients(db: Firestore, uids: string[]): Promise<Recipient[]> {
  const batches = chunk(uids, MOST_VALUES_IN_A_QUERY);
  return (await Promise.all(batches.map((batch) => lookUp(db, batch)))).flat();
}
