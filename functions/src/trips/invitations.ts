import type { SignedInUser } from '@/data/account/signIn';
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
