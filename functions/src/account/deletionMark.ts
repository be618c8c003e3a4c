import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export const DELETED_ACCOUNTS = 'deletedAccounts';

/** A token outlives its account by up to an hour, so rules and callables look for this mark. */
export const deletionMark = (db: Firestore, uid: string): DocumentReference =>
  db.collection(DELETED_ACCOUNTS).doc(uid);

export const isDeleted = async (db: Firestore, uid: string): Promise<boolean> =>
  (await deletionMark(db, uid).get()).exists;
