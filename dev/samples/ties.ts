import { invariant } from 'es-toolkit';

import type { Order } from '@/data/frame/commands';
import type { Item } from '@/data/itinerary/records';
import { fixturesOf } from '@/data/sport/fixtures/fixtures';
import type { Day } from '@/data/time/day';
import { dayAt } from '@/data/time/zoned';
import { tripOf } from '@/data/trips/trip';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import { runAs, type StagedTrip } from './stage';

/** Ties each item with one of these titles to the fixture on its day. */
export async function stageTies(
  services: Services,
  { tripId, owner }: StagedTrip,
  titles: string[],
): Promise<void> {
  const records = await runnerFor(services).read(tripId);
  const dayOf = ({ startAt }: Item): Day => dayAt(startAt, tripOf(records).timeZone);
  const orders = Object.values(records.item)
    .filter(({ title }) => titles.includes(title))
    .map((item): Order => {
      const fixtureId = fixturesOf(records).find((fixture) => dayOf(fixture) === dayOf(item))?.id;
      invariant(fixtureId, `${item.title} has no fixture on its day`);
      return {
        name: 'item.edit',
        input: { itemId: item.id, from: { fixtureId: null }, to: { fixtureId } },
      };
    });
  await runAs(services, tripId, owner, orders);
}
