import type { SignedInUser } from '@/data/account/signIn';
import type { StoredInvitation } from '@/data/joining/invitations';
import { HOUR } from '@/data/time/instant';
import { CODE_REFUSED, type JoinCall, type Joined } from '@/data/trips/invite';

import { refundOnError, takeTurn } from '../limits/takeTurn';
import { refusal } from '../refusal';
import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { invitationRef } from './invitationRef';
import { tripIdOfCode } from './inviteCodes';

const WRONG_CODES_PER_HOUR = 10;

export async function joinTrip(
  services: Services,
  { operationId: id, code }: JoinCall,
  user: SignedInUser,
): Promise<Joined> {
  const guess = await takeTurn(services, {
    name: `invite-guesses:${user.uid}`,
    limit: WRONG_CODES_PER_HOUR,
    window: HOUR,
  });
  if (!guess) throw refusal('resource-exhausted', 'Too many wrong codes. Try again in an hour.');

  const tripId = await refundOnError(guess, () => tripIdOfCode(services.db, code));
  if (tripId === undefined) throw refusal('failed-precondition', CODE_REFUSED);

  const order = { name: 'member.join', input: { code } } as const;
  const verdict = await refundOnError(guess, () =>
    runnerFor(services).issue(tripId, order, { user, id }),
  );
  const wasWrong = verdict.status === 'refused' && verdict.refusal === CODE_REFUSED;
  if (!wasWrong) await guess.giveBack();

  if (verdict.status === 'refused') throw refusal('failed-precondition', verdict.refusal);
  const invitation = await invitationRef(services.db, tripId, user.email).get();
  return {
    tripId,
    visibleAt: verdict.visibleAt,
    ...(invitation.exists && { invitation: invitation.data() as StoredInvitation }),
  };
}
