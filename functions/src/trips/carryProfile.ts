import { paths } from '@/data/frame/paths';

import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { accountWithId } from '../sign-in/accounts';

/** The command reads the profile afresh, so triggers that repeat or overtake do no harm. */
export async function carryProfile(services: Services, uid: string): Promise<void> {
  const { db } = services;
  const [trips, account] = await Promise.all([
    db.collection(paths.accessList(uid)).select().get(),
    accountWithId(db, uid),
  ]);
  const email = account?.get('email') as string | undefined;
  if (email === undefined) return;

  const order = { name: 'member.carryProfile', input: {} } as const;
  await Promise.all(
    trips.docs.map(({ id }) => runnerFor(services).issue(id, order, { user: { uid, email } })),
  );
}
