import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { Person, Profile } from '@/data/account/profile';
import type { Order } from '@/data/frame/commands';
import { idsFrom, operationIdFrom } from '@/data/frame/ids';
import { paths } from '@/data/frame/paths';
import { MAX_OPERATIONS_PER_CALL } from '@/data/frame/protocol';
import { noDetails, type PersonDetails } from '@/data/people/details';
import type { Instant } from '@/data/time/instant';
import type { TripFields } from '@/data/trips/records';
import type { Reply } from '@/data/updates/records';
import type { Runner } from '@/functions/src/runner/runner';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';
import { accountFor } from '@/functions/src/sign-in/accounts';

// Sets a scene through the real commands, for the sample trips, the tests and the bench.

export type Newcomer = Pick<Person, 'email' | 'displayName'> & Partial<Profile>;
export type StagedMember = Person & { memberId: string };
export type StagedTrip = { tripId: string; owner: StagedMember };

const newId = (): string => operationIdFrom(randomUUID());

export async function signUp(services: Services, { email, ...given }: Newcomer): Promise<Person> {
  const user = await accountFor(services, email);
  const blanks = { phoneE164: '', dietary: '', emergencyName: '', emergencyPhoneE164: '' };
  const profile: Profile = { ...blanks, ...given };
  await services.db.doc(paths.profile(user.uid)).set(profile);
  return { ...user, ...profile };
}

/** Returns each order's operation id, which is also the id of the record it creates. Throws on a refusal. */
export async function runOrders(
  runner: Runner,
  sentAt: Instant,
  tripId: string,
  user: Person,
  orders: Order[],
): Promise<string[]> {
  const all = orders.map((order) => ({ ...order, id: newId(), madeAt: sentAt }));
  for (const operations of chunk(all, MAX_OPERATIONS_PER_CALL)) {
    const call = { tripId, sentAt, operations };
    const outcomes = await runner.runCall(call, { uid: user.uid, email: user.email });
    const failed = outcomes.find(({ status }) => status !== 'done');
    if (failed) throw new Error(`A staged command was not done: ${JSON.stringify(failed)}`);
  }
  return all.map(({ id }) => id);
}

export const runAs = (
  services: Services,
  tripId: string,
  user: Person,
  orders: Order[],
): Promise<string[]> => runOrders(runnerFor(services), services.now(), tripId, user, orders);

export async function stageTrip(
  services: Services,
  owner: Person,
  input: TripFields,
): Promise<StagedTrip> {
  const tripId = newId();
  const [memberId = ''] = await runAs(services, tripId, owner, [{ name: 'trip.create', input }]);
  return { tripId, owner: { ...owner, memberId } };
}

export async function inviteCodeOf({ db }: Services, tripId: string): Promise<string> {
  const invite = await db.doc(paths.record(tripId, { kind: 'invite', id: 'invite' })).get();
  return invite.get('code') as string;
}

export async function bringIn(
  services: Services,
  tripId: string,
  people: Person[],
): Promise<StagedMember[]> {
  const code = await inviteCodeOf(services, tripId);
  return Promise.all(
    people.map(async (person) => {
      const memberId = newId();
      // `joinTrip` would add five Firestore requests per person, for its rate limit and lookups.
      const verdict = await runnerFor(services).issue(
        tripId,
        { name: 'member.join', input: { code } },
        { user: { uid: person.uid, email: person.email }, id: memberId },
      );
      if (verdict.status === 'refused') {
        throw new Error(`member.join was refused for ${person.email}: ${verdict.refusal}`);
      }
      return { ...person, memberId };
    }),
  );
}

/** Puts people who have no account on the roster, and gives their member ids. */
export async function addPeople(
  services: Services,
  { tripId, owner }: StagedTrip,
  people: (Pick<PersonDetails, 'name'> & Partial<PersonDetails>)[],
): Promise<string[]> {
  const input = { people: people.map((given) => ({ ...noDetails, ...given })) };
  const [operationId = ''] = await runAs(services, tripId, owner, [{ name: 'member.add', input }]);
  return people.map(idsFrom(operationId));
}

/** Writes what each of their phones would. */
export async function answerAs(
  { db, now }: Services,
  { tripId, headcountId }: { tripId: string; headcountId: string },
  members: StagedMember[],
  answer: Reply,
): Promise<void> {
  const batch = db.batch();
  const answers = db.collection(paths.answers(tripId, headcountId));
  for (const { uid, memberId } of members) {
    batch.set(answers.doc(uid), { memberId, answer, at: Timestamp.fromMillis(now()) });
  }
  await batch.commit();
}

/** The same services, with their clock set back. */
export const earlier = (services: Services, by: number): Services => ({
  ...services,
  now: () => services.now() - by,
});
