import { mapValues, partition, union } from 'es-toolkit';

import type { Money } from '@/data/clients/money';
import type { AffiliationFields } from '@/data/clients/records';
import type { Order } from '@/data/frame/commands';
import { EVERYONE, type Key, packageKey } from '@/data/frame/keys';
import { packagesInOrder } from '@/data/packages/packages';
import { questionSchema } from '@/data/questions/schema';
import { usualQuestions } from '@/data/questions/words';
import { addDays, type Day } from '@/data/time/day';
import { tripOf } from '@/data/trips/trip';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import { arjun, inTurn } from './people';
import { runAs, type StagedTrip } from './stage';

const travelCompany = { travelCompany: 'Touchline Travel', helpline: '+442079460900' };

const firms: Record<string, [company: string, costCentre: string]> = {
  northgate: ['Northgate Partners', ''],
  lumen: ['Lumen SpA', 'Advisory'],
  vantagesteel: ['Vantage Steel', 'Corporate Finance'],
  kestrel: ['Kestrel KK', 'Markets'],
  okaforfoods: ['Okafor Foods', 'Corporate Finance'],
  forthlegal: ['Forth Legal', 'Advisory'],
};
const jobTitles = [
  'Finance Director',
  'Partner',
  'Treasurer',
  'Chief Executive',
  'General Counsel',
  'Head of Strategy',
];
const packagePrices: Record<string, Money> = {
  Platinum: 1850_00,
  Gold: 1295_00,
  Supporter: 849_50,
};

const askUsual = (name: string, dueOn: Day, audience: Key[] = [EVERYONE]): Order => ({
  name: 'question.ask',
  input: questionSchema.parse({ ...usualQuestions[name], dueOn, audience }),
});

const answersInTurn = (id: string, memberIds: string[], values: string[]): Order[] =>
  memberIds.map((memberId, index) => ({
    name: 'question.answer',
    input: { id, memberId, was: '', value: inTurn(values, index) },
  }));

/** Makes a trip Northgate's: companies from people's addresses, hosts, a register with three to approve, and questions. */
export async function stageCorporate(
  services: Services,
  { tripId, owner }: StagedTrip,
  memberIds: string[],
): Promise<void> {
  const run = (...orders: Order[]): Promise<string[]> => runAs(services, tripId, owner, orders);
  const records = await runnerFor(services).read(tripId);
  const addressOf = (id: string): string => records.contact[id]?.email ?? '';
  const everyone = union(memberIds, Object.keys(records.member));
  const [staff, guestIds] = partition(everyone, (id) => addressOf(id).includes('@northgate'));
  const hostIds = partition(staff, (id) => addressOf(id) === arjun.email)
    .flat()
    .slice(0, 14);
  const [official = '', approved = '', ...dear] = guestIds.slice(9, 13);
  const edit = (id: string, to: Partial<AffiliationFields>): Order => ({
    name: 'affiliation.edit',
    input: { id, from: {}, to },
  });
  const { startDate, endDate } = tripOf(records);

  const [menu = '', shirt = ''] = await run(
    askUsual('Menu', addDays(endDate, -1)),
    askUsual(
      'Shirt size',
      addDays(startDate, -2),
      packagesInOrder(records)
        .slice(0, 1)
        .map(({ id }) => packageKey(id)),
    ),
    {
      name: 'booking.edit',
      input: {
        from: {},
        to: {
          ...travelCompany,
          reference: 'TT-20417',
          clientType: 'corporate',
          organisation: 'Northgate Partners',
        },
      },
    },
    ...everyone.map((id, index) => {
      const [company = '', costCentre = ''] =
        firms[addressOf(id).replace(/.*@|\.example/g, '')] ?? [];
      const isVip = guestIds.indexOf(id) % 9 === 0;
      return edit(id, {
        company,
        costCentre,
        jobTitle: inTurn(jobTitles, index),
        isStaff: staff.includes(id),
        isVip,
      });
    }),
    {
      name: 'host.assign',
      input: {
        moves: guestIds
          .slice(0, -2)
          .map((memberId, index) => ({ memberId, hostId: inTurn(hostIds, index) })),
      },
    },
    {
      name: 'register.setTerms',
      input: {
        limit: 2000_00,
        prices: mapValues(records.package, ({ name }) => packagePrices[name] ?? null),
      },
    },
    edit(official, {
      company: 'City Port Authority',
      jobTitle: 'Harbour Commissioner',
      isOfficial: true,
    }),
    ...[approved, ...dear].map((id) => edit(id, { ownValue: 3200_00 })),
    {
      name: 'register.approve',
      input: {
        memberId: approved,
        value: 3200_00,
        approver: 'Ruth Adeyemi, Compliance',
        reason: 'Long-haul flights included. No tender is open with this client.',
      },
    },
  );
  await run(
    ...answersInTurn(
      menu,
      [owner.memberId, ...memberIds.slice(2, 98)],
      ['Meat', 'Fish', 'Meat', 'Vegetarian', 'Fish'],
    ),
    ...answersInTurn(
      shirt,
      [owner.memberId, ...memberIds.slice(3, 22)],
      ['M', 'L', 'S', 'L', 'XL'],
    ),
  );
}

/** A partner and two children with no accounts, in one traveller's care. Gives the whole party's ids. */
export async function stageFamily(
  services: Services,
  { tripId, owner }: StagedTrip,
  leadId: string,
  dueOn: Day,
): Promise<string[]> {
  const run = (...orders: Order[]): Promise<string[]> => runAs(services, tripId, owner, orders);
  const [shirt = '', , ...companionIds] = await run(
    askUsual('Shirt size', dueOn),
    { name: 'booking.edit', input: { from: {}, to: { ...travelCompany, reference: 'TT-20982' } } },
    ...['Tunde', 'Kemi', 'Dayo'].map((name, index): Order => ({
      name: 'party.place',
      input: { leadId, memberId: null, name: `${name} Bello`, isChild: index > 0 },
    })),
  );
  await run(
    ...answersInTurn(shirt, [owner.memberId, leadId], ['S', 'M']),
    askUsual('Access', dueOn),
  );
  return [leadId, ...companionIds];
}
