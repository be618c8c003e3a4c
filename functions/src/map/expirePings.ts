import { PING_LIFE } from '@/data/map/pings';

import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';

/** Rules cannot hide a ping by its age without refusing a listener that has been open a while. */
export async function expirePings({ db, now }: Services): Promise<void> {
  const { docs: old } = await db
    .collectionGroup('pings')
    .where('at', '<=', new Date(now() - PING_LIFE))
    .select()
    .get();
  await Promise.all(
    old.map(({ ref, updateTime }) => unlessBeaten(ref.delete({ lastUpdateTime: updateTime }))),
  );
}
