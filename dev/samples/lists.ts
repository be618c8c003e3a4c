import type { Order } from '@/data/frame/commands';
import { catchUp, emptyCopy } from '@/data/frame/copy';
import { imprintOf } from '@/data/lists/sent/imprint';
import { tripLists } from '@/data/lists/tables/lists';
import { addDays } from '@/data/time/day';
import { tripOf } from '@/data/trips/trip';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import type { Services } from '@/functions/src/services';

import { needing } from './rooms';
import { runAs, type StagedTrip } from './stage';

/** The suppliers have their lists, and since then two guests have decided to stay on. */
export async function stageSentLists(
  services: Services,
  { tripId, owner }: StagedTrip,
  stayingIds: string[],
): Promise<void> {
  const { records } = catchUp(emptyCopy, await firestoreLedger(services).documentsAfter(tripId, 0));
  const sent = tripLists(records).filter(({ type }) =>
    ['rooming', 'coaches', 'dietary'].includes(type),
  );
  await runAs(services, tripId, owner, [
    ...sent.map(({ id, table }): Order => ({
      name: 'list.markSent',
      input: { id, ...imprintOf(table(), records) },
    })),
    ...stayingIds.map((id) => needing(id, { departure: addDays(tripOf(records).endDate, 1) })),
  ]);
}
