import { randomUUID } from 'node:crypto';

import { addDays } from '@/data/time/day';
import { dayAt } from '@/data/time/zoned';
import type { TripFields } from '@/data/trips/records';
import { ordersFor, type Planned } from '@/dev/samples/plan';
import { bringIn, runAs, signUp, stageTrip } from '@/dev/samples/stage';
import type { Services } from '@/functions/src/services';

import { scheduleTripDeletion } from './tripCleanup';

/** Data stays from test to test, so nobody's address is used twice. */
export const newAddress = (name: string) =>
  `${name.split(' ')[0]!.toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;

export const someone = (services: Services, displayName: string) =>
  signUp(services, {
    email: newAddress(displayName),
    displayName,
    phoneE164: '+442079460123',
    emergencyName: `Next of kin of ${displayName}`,
    emergencyPhoneE164: '+442079460999',
  });

export const dayFromNow = (days: number) => addDays(dayAt(Date.now(), 'Europe/Rome'), days);

type Cast = { coadmins?: string[]; travellers?: string[]; plan?: Planned[] } & Partial<TripFields>;

/** Amara Bello's four days in Rome, ten days from now unless told otherwise. */
export async function setScene(
  services: Services,
  { coadmins = [], travellers = [], plan = [], ...given }: Cast = {},
) {
  const trip: TripFields = {
    name: 'Rome Rugby Weekend',
    sport: 'rugby',
    eventName: 'Six Nations',
    city: 'Rome',
    countryCode: 'IT',
    timeZone: 'Europe/Rome',
    startDate: dayFromNow(10),
    endDate: dayFromNow(13),
    ...given,
  };
  const { tripId, owner } = await stageTrip(services, await someone(services, 'Amara Bello'), trip);
  scheduleTripDeletion(tripId);
  const joining = async (names: string[]) =>
    bringIn(services, tripId, await Promise.all(names.map((name) => someone(services, name))));

  const cast = { coadmins: await joining(coadmins), travellers: await joining(travellers) };
  await runAs(
    services,
    tripId,
    owner,
    cast.coadmins.map(({ memberId }) => ({
      name: 'member.setRole',
      input: { memberId, role: 'coadmin' },
    })),
  );
  const itemIds = await runAs(services, tripId, owner, ordersFor(trip, plan));
  return { tripId, trip, owner, itemIds, ...cast };
}
