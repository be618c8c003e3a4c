import { invariant } from 'es-toolkit';

import type { Order } from '@/data/frame/commands';
import { catchUp, type Copy, emptyCopy } from '@/data/frame/copy';
import { groupKey } from '@/data/frame/keys';
import { paths } from '@/data/frame/paths';
import { groupsOf } from '@/data/groups/groups';
import { listAudienceMembers } from '@/data/people/audience';
import { DAY, HOUR, MINUTE } from '@/data/time/instant';
import { seenIn } from '@/data/updates/seen';
import { timelineOf } from '@/data/updates/timeline';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import type { Services } from '@/functions/src/services';

import { announcing } from './plan';
import { answerAs, earlier, runAs, type StagedMember, type StagedTrip } from './stage';

/** A morning's announcements and counts, ending with the coach of the group's second member half loaded. */
export async function stageMatchMorning(
  services: Services,
  { tripId, owner }: StagedTrip,
  group: StagedMember[],
): Promise<void> {
  const [coadmin, guest] = group;
  invariant(coadmin && guest, 'The group starts with its co-admin and a guest');
  const read = async (): Promise<Copy> =>
    catchUp(emptyCopy, await firestoreLedger(services).documentsAfter(tripId, 0));
  const run = async (ago: number, as: StagedMember, order: Order): Promise<string> =>
    (await runAs(earlier(services, ago), tripId, as, [order])).join();

  async function readSoFar(readers: StagedMember[]): Promise<void> {
    const [seen, batch] = [seenIn(timelineOf((await read()).records)), services.db.batch()];
    for (const { uid, memberId } of readers)
      batch.set(services.db.doc(paths.seen(tripId, uid)), { memberId, ...seen });
    await batch.commit();
  }

  const announcementId = await run(
    DAY,
    owner,
    announcing('Lost, or running late? Ring our desk on +44 20 7946 0900 at any hour.'),
  );
  await run(DAY, owner, { name: 'announcement.pin', input: { announcementId, isPinned: true } });
  await readSoFar(group.slice(0, -3));

  const briefing = {
    headcountId: await run(2 * HOUR, owner, {
      name: 'headcount.open',
      input: { label: 'Match-day briefing' },
    }),
  };
  await answerAs(earlier(services, 2 * HOUR), { tripId, ...briefing }, group, 'here');
  await run(115 * MINUTE, owner, { name: 'headcount.close', input: briefing });

  await run(
    90 * MINUTE,
    coadmin,
    announcing(
      'Tickets are named, so bring photo ID to the stadium. Showers are forecast from 16:00.',
    ),
  );
  await readSoFar(group.slice(2, 97));
  await run(HOUR, owner, {
    name: 'announcement.post',
    input: {
      body: 'Please settle any extras at the hotel desk before we leave.',
      urgent: false,
      sendAt: (Math.ceil(services.now() / HOUR) + 30) * HOUR,
    },
  });

  const { records } = await read();
  const audience = groupsOf(records, guest.memberId)
    .slice(0, 1)
    .map(({ id }) => groupKey(id));
  const aboard = new Set(listAudienceMembers(audience, records).map(({ id }) => id));
  const [away, ticked, ...others] = group
    .filter((member) => aboard.has(member.memberId) && member !== guest)
    .reverse();
  invariant(away && ticked, 'The guest’s coach has others on it');
  const headcountId = await run(4 * MINUTE, owner, {
    name: 'headcount.open',
    input: { label: 'Leaving the hotel', audience },
  });
  await answerAs(earlier(services, 3 * MINUTE), { tripId, headcountId }, others.slice(3), 'here');
  await answerAs(earlier(services, MINUTE), { tripId, headcountId }, [away], 'away');
  await run(MINUTE, coadmin, {
    name: 'headcount.mark',
    input: { headcountId, memberId: ticked.memberId, presence: 'here' },
  });
}
