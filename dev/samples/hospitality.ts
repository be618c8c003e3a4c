import { invariant } from 'es-toolkit';

import type { ExperienceFields } from '@/data/experiences/records';
import type { Order } from '@/data/frame/commands';
import { packageKey } from '@/data/frame/keys';
import type { TripRecords } from '@/data/frame/records';
import type { Item } from '@/data/itinerary/records';
import { toPackage } from '@/data/packages/giving';
import { allotmentFormOf, allotmentFormSchema } from '@/data/passes/form';
import { allotmentsOf, seatsIn } from '@/data/passes/passes';
import { proposeSeats } from '@/data/passes/proposal';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import { runAs, type StagedTrip } from './stage';

type TypedSeats = Partial<ReturnType<typeof allotmentFormOf>>;

type Hospitality = {
  /** Gives the package's id. */
  sell(name: string, bought: number, includes: string[], memberIds: string[]): Promise<string>;
  reserve(itemTitle: string, packageId: string): Promise<void>;
  /** Holds seats as the form would, seats these people, and gives every ticket a reference. */
  seat(fixtureTitle: string, held: TypedSeats[], memberIds: string[]): Promise<void>;
  /** Those past the last place wait, in the order given. */
  limit(itemTitle: string, terms: Partial<ExperienceFields>, memberIds?: string[]): Promise<void>;
};

export function hospitalityOn(services: Services, { tripId, owner }: StagedTrip): Hospitality {
  const run = (...orders: Order[]): Promise<string[]> => runAs(services, tripId, owner, orders);
  const read = (): Promise<TripRecords> => runnerFor(services).read(tripId);

  async function itemCalled(title: string): Promise<Item> {
    const item = Object.values((await read()).item).find((each) => each.title === title);
    invariant(item, `There is no ${title}`);
    return item;
  }

  return {
    async sell(name, bought, includes, memberIds) {
      const [id = ''] = await run({
        name: 'package.add',
        input: { name, bought, includes: includes.join('\n') },
      });
      await run({ name: 'package.give', input: { moves: toPackage(id, memberIds) } });
      return id;
    },

    async reserve(title, packageId) {
      const { id: itemId, audience } = await itemCalled(title);
      await run({
        name: 'item.edit',
        input: { itemId, from: { audience }, to: { audience: [packageKey(packageId)] } },
      });
    },

    async seat(title, held, memberIds) {
      const item = await itemCalled(title);
      const itemId = item.id;
      for (const typed of held) {
        await run({
          name: 'allotment.add',
          input: {
            itemId,
            ...allotmentFormSchema.parse({ ...allotmentFormOf(undefined), ...typed }),
          },
        });
      }
      const records = await read();
      await run(
        { name: 'pass.assign', input: { itemId, moves: proposeSeats(records, item, memberIds) } },
        ...allotmentsOf(records, itemId).map((allotment, index): Order => ({
          name: 'pass.setReferences',
          input: {
            allotmentId: allotment.id,
            number: allotment.first,
            references: seatsIn(allotment).map(
              ({ number }) => `SAMPLE-0${412 + index}-${88_300 + number}`,
            ),
          },
        })),
      );
    },

    async limit(title, to, memberIds) {
      const { id } = await itemCalled(title);
      await run({ name: 'experience.edit', input: { id, from: {}, to } });
      if (memberIds)
        await run({ name: 'place.give', input: { itemId: id, memberIds, mayWait: true } });
    },
  };
}
