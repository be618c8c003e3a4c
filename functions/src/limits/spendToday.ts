import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { DAY } from '@/data/time/instant';

import type { Services } from '../services';
import { type Allowance, slotsOf, type Turn } from './takeTurn';

/**
 * For an allowance in the thousands that one person spends in lumps, so a transaction has few
 * rivals. Gives nothing if the amount does not fit in what is left of the UTC day.
 */
export async function spendToday(
  { db, now }: Pick<Services, 'db' | 'now'>,
  { name, limit }: Omit<Allowance, 'window'>,
  amount: number,
): Promise<Turn | undefined> {
  const day = Math.floor(now() / DAY);
  const counter = slotsOf(db, name).doc(String(day));
  const fits = await db.runTransaction(async (transaction) => {
    const spent =
      (((await transaction.get(counter)).get('spent') as number | undefined) ?? 0) + amount;
    if (spent > limit) return false;
    transaction.set(counter, { spent, expiresAt: Timestamp.fromMillis((day + 1) * DAY) });
    return true;
  });
  if (!fits) return undefined;
  return {
    giveBack: async () => void (await counter.update({ spent: FieldValue.increment(-amount) })),
  };
}
