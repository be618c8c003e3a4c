import { randomInt } from 'node:crypto';

import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { DAY } from '@/data/time/instant';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFE } from '@/data/trips/invite';

import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';

// These documents only lead from a code to a trip. The trip's own record says if it still holds.
export const INVITE_CODES = 'inviteCodes';

const randomCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');

export async function reserveInviteCode(
  { db, now }: Pick<Services, 'db' | 'now'>,
  tripId: string,
): Promise<string> {
  const entry = { tripId, expiresAt: Timestamp.fromMillis(now() + INVITE_LIFE + DAY) };
  for (;;) {
    const code = randomCode();
    if (await unlessBeaten(db.collection(INVITE_CODES).doc(code).create(entry))) return code;
  }
}

export async function tripIdOfCode(db: Firestore, code: string): Promise<string | undefined> {
  const entry = await db.collection(INVITE_CODES).doc(code).get();
  return entry.get('tripId') as string | undefined;
}
