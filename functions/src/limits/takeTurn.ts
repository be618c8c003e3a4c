import { range, shuffle } from 'es-toolkit';
import { type CollectionReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { hashedId } from '../hashedId';
import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';

/** At most `limit` turns under one name in any `window` milliseconds. */
export type Allowance = { name: string; limit: number; window: number };

export type Turn = { giveBack: () => Promise<void> };

type Slot = { expiresAt: Timestamp };

export const slotsOf = (db: Firestore, name: string): CollectionReference =>
  db.collection('limits').doc(hashedId(name)).collection('turns');

/**
 * Gives nothing when the allowance is used up. A turn is one of `limit` numbered documents, which
 * only one caller can win, so calls that arrive together need no transaction. Each call reads all
 * the turns taken, which suits limits in the tens.
 */
export async function takeTurn(
  { db, now }: Pick<Services, 'db' | 'now'>,
  { name, limit, window }: Allowance,
): Promise<Turn | undefined> {
  const slots = slotsOf(db, name);
  const { docs: taken } = await slots.get();
  const mine: Slot = { expiresAt: Timestamp.fromMillis(now() + window) };

  for (const number of shuffle(range(limit))) {
    const slot = slots.doc(String(number));
    const earlier = taken.find(({ id }) => id === slot.id);
    if (earlier && (earlier.data() as Slot).expiresAt.toMillis() > now()) continue;

    const won = await unlessBeaten(
      earlier ? slot.update(mine, { lastUpdateTime: earlier.updateTime }) : slot.create(mine),
    );
    if (!won) continue;

    return {
      async giveBack(): Promise<void> {
        await unlessBeaten(slot.delete({ lastUpdateTime: won.writeTime }));
      },
    };
  }
  return undefined;
}

/** Returns the result of `action`. If it throws, refunds `turn` and rethrows. */
export async function refundOnError<Result>(
  turn: Turn,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    await turn.giveBack();
    throw error;
  }
}

export async function restoreAllowance(db: Firestore, { name }: Allowance): Promise<void> {
  const { docs: taken } = await slotsOf(db, name).get();
  await Promise.all(taken.map(({ ref }) => ref.delete()));
}
