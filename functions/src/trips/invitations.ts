import type { SignedInUser } from '@/data/account/signIn';
import { paths } from '@/data/frame/paths';
import type { StoredInvitation } from '@/data/joining/invitations';
import type { InviteCall } from '@/data/joining/mails';
import { MAX_MEMBERS } from '@/data/people/members';
import { countOf } from '@/data/text/plural';

import { spendToday } from '../limits/spendToday';
import { refusal } from '../refusal';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { appUrl } from '../settings';

/** Enough to invite a full trip and remind all of it three times. */
export const INVITATIONS_PER_DAY = 4 * MAX_MEMBERS;

export async function sendInvitations(
  services: Services,
  { operationId: id, tripId, memberIds }: InviteCall,
  user: SignedInUser,
): Promise<{ visibleAt: number }> {
  const allowance = { name: `invitations:${user.email}`, limit: INVITATIONS_PER_DAY };
  const spent = await spendToday(services, allowance, memberIds.length);
  if (!spent) {
    throw refusal(
      'resource-exhausted',
      `You can send ${countOf(INVITATIONS_PER_DAY, 'invitation')} a day. Share the link, or try tomorrow.`,
    );
  }

  const order = { name: 'invitation.send', input: { memberIds, appUrl: appUrl.value() } } as const;
  const verdict = await runnerFor(services).issue(tripId, order, { user, id });
  if (verdict.status === 'done') return { visibleAt: verdict.visibleAt };
  await spent.giveBack();
  throw refusal('failed-precondition', verdict.refusal);
}

/** Takes back all of a user's requests to join. It needs their profile to be there still. */
export async function withdrawRequests(services: Services, user: SignedInUser): Promise<void> {
  const { docs } = await services.db
    .collection(paths.invitations)
    .where('email', '==', user.email)
    .get();
  const order = { name: 'joinRequest.withdraw', input: {} } as const;
  await Promise.all(
    docs
      .map((document) => document.data() as StoredInvitation)
      .filter(({ hasAsked }) => hasAsked)
      .map(({ tripId }) => runnerFor(services).issue(tripId, order, { user })),
  );
}
