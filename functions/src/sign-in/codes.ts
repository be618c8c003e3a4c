import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { type CollectionReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { type CodeAttempt, SIGN_IN_CODE_LENGTH } from '@/data/account/signIn';

import { hashedId } from '../hashedId';
import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';
import { CODE_LIFETIME } from './allowances';

/** A slow first mail can arrive after its reader has asked again, and its code should work. */
const MAX_LIVE_CODES = 3;

export type LiveCode = { id: string; hash: Buffer };

const codesOf = (db: Firestore, email: string): CollectionReference =>
  db.collection('signIns').doc(hashedId(email)).collection('signInCodes');

const keyedHash = ({ signInSecret }: Services, { email, code }: CodeAttempt): Buffer =>
  createHmac('sha256', signInSecret()).update(`${email}:${code}`).digest();

export const randomCode = (): string =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

export async function storeCode(services: Services, email: string, code: string): Promise<void> {
  await codesOf(services.db, email).add({
    hash: keyedHash(services, { email, code }),
    expiresAt: Timestamp.fromMillis(services.now() + CODE_LIFETIME),
  });
}

export async function liveCodes({ db, now }: Services, email: string): Promise<LiveCode[]> {
  const { docs } = await codesOf(db, email)
    .where('expiresAt', '>', Timestamp.fromMillis(now()))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_LIVE_CODES)
    .get();
  return docs.map((doc) => ({ id: doc.id, hash: doc.get('hash') as Buffer }));
}

export const matches = (services: Services, attempt: CodeAttempt, { hash }: LiveCode): boolean =>
  timingSafeEqual(hash, keyedHash(services, attempt));

/** Ends all of an address's codes. False if another call has just used this one. */
export async function spendCode(db: Firestore, email: string, code: LiveCode): Promise<boolean> {
  const codes = codesOf(db, email);
  const batch = db.batch().delete(codes.doc(code.id), { exists: true });
  for (const other of (await codes.get()).docs) {
    if (other.id !== code.id) batch.delete(other.ref);
  }
  return (await unlessBeaten(batch.commit())) !== undefined;
}
