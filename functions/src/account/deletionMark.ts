import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { refusal } from '../refusal';

export const DELETED_ACCOUNTS = 'deletedAccounts';

/** A token outlives its account by up to an hour, so rules and callables look for this mark. */
export const deletionMark = (db: Firestore, uid: string): DocumentReference =>
  db.collection(DELETED_ACCOUNTS).doc(uid);

export const isDeleted = async (db: Firestore, uid: string): Promise<boolean> =>
  (await deletionMark(db, uid).get()).exists;

export const createDeletedAccountError = (): Error =>
  refusal('unauthenticated', 'This account has been deleted.');
