import type { SignedInUser } from '@/data/account/signIn';
import type { Order } from '@/data/frame/commands';
import type { InviteCall } from '@/data/joining/mails';
import { MAX_MEMBERS } from '@/data/people/members';
import { countOf } from '@/data/text/plural';

import { spendToday } from '../limits/spendToday';
import { refundOnError } from '../limits/takeTurn';
import { refusal } from '../refusal';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';

/** Enough to write to everyone on a full trip four times. */
export const MAILS_PER_DAY = 4 * MAX_MEMBERS;

/** Runs `order`, which e-mails `memberIds`, and charges it to the daily allowance of `user`. */
export async function mailMembers(
  services: Services,
  { operationId: id, tripId, memberIds }: InviteCall,
  user: SignedInUser,
  { order, whenSpent }: { order: Order<'invitation.send' | 'itinerary.mail'>; whenSpent: string },
): Promise<{ visibleAt: number }> {
  const runner = runnerFor(services);
  // A retry after a lost response sends nothing.
  const mailCount = (await runner.hasReceipt(tripId, id)) ? 0 : memberIds.length;
  const allowance = { name: `mails:${user.email}`, limit: MAILS_PER_DAY };
  const charge = await spendToday(services, allowance, mailCount);
  if (!charge) throw refusal('resource-exhausted', whenSpent);

  const verdict = await refundOnError(charge, () => runner.issue(tripId, order, { user, id }));
  if (verdict.status === 'done') return { visibleAt: verdict.visibleAt };
  await charge.giveBack();
  throw refusal('failed-precondition', verdict.refusal);
}

export const sendItineraries = (
  services: Services,
  call: InviteCall,
  user: SignedInUser,
): Promise<{ visibleAt: number }> =>
  mailMembers(services, call, user, {
    order: { name: 'itinerary.mail', input: { memberIds: call.memberIds } },
    whenSpent: `You can send ${countOf(MAILS_PER_DAY, 'e-mail')} a day, invitations included. Share a PDF, or try tomorrow.`,
  });
