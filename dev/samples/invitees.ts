import type { Services } from '@/functions/src/services';

import { guests } from './people';
import { addPeople, bringIn, runAs, signUp, type StagedTrip } from './stage';

/** The loose ends of a large roster: guests without the app, one who declined, and one who asks in. */
export async function stageInvitees(services: Services, staged: StagedTrip): Promise<void> {
  const { tripId, owner } = staged;
  const [asker, ...invitees] = guests(6, 300);
  const [memberId = ''] = await addPeople(
    services,
    staged,
    invitees.map(({ displayName: name, ...details }, index) => ({
      ...details,
      name,
      notes: index === 1 ? 'Joins us from Milan on match day. Ring, do not text.' : '',
    })),
  );
  await runAs(services, tripId, owner, [
    { name: 'member.setRsvp', input: { memberId, rsvp: 'declined' } },
    { name: 'door.set', input: { admits: 'approved' } },
  ]);
  if (asker) await bringIn(services, tripId, [await signUp(services, asker)]);
}
