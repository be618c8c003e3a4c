import { compact, flatMapAsync, groupBy, pick } from 'es-toolkit';
import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { recordsAbout } from '@/data/account/ownRecords';
import type { SignedInUser } from '@/data/account/signIn';
import { affiliationOf, hostOf } from '@/data/clients/hosts';
import { paths } from '@/data/frame/paths';
import { partyOf } from '@/data/parties/parties';
import { memberWithAccount } from '@/data/people/members';
import { tripOf } from '@/data/trips/trip';

import { runnerFor } from '../runner/runnerFor';
import type { Services } from '../services';
import { mutedBy } from './muted';

const BOOKKEEPING = ['readers', 'seq', 'edits', 'position', 'sortIndex'];

function readable(name: string, value: unknown): unknown {
  if (BOOKKEEPING.includes(name)) return undefined;
  if (value instanceof Timestamp) return value.toDate().toISOString();
  return typeof value === 'number' && /^at$|At$/.test(name) ? new Date(value).toISOString() : value;
}

const dataAt = async ({ db }: Services, path: string): Promise<DocumentData | null> =>
  (await db.doc(path).get()).data() ?? null;

async function heldOnTrip(services: Services, tripId: string, uid: string): Promise<object[]> {
  const records = await runnerFor(services).read(tripId);
  const member = memberWithAccount(records, uid);
  if (!member) return [];

  const answers = await Promise.all(
    Object.values(records.headcount).map(async ({ id, label }) => {
      const answer = await dataAt(services, `${paths.answers(tripId, id)}/${uid}`);
      return answer && { headcount: label, ...answer };
    }),
  );
  return [
    {
      ...pick(tripOf(records), ['name', 'city', 'startDate', 'endDate']),
      ...pick(affiliationOf(records, member.id), ['company', 'jobTitle']),
      host: hostOf(records, member.id)?.name,
      party: partyOf(records, member.id).map(({ name }) => name),
      records: groupBy(recordsAbout(member, records), ({ kind }) => kind),
      headcountAnswers: compact(answers),
      updatesRead: await dataAt(services, paths.seen(tripId, uid)),
      lastSharedLocation: await dataAt(services, `${paths.pings(tripId)}/${uid}`),
    },
  ];
}

/** The trips that hold their address before they are on them. */
async function invitationsTo({ db }: Services, email: string): Promise<object[]> {
  const { docs } = await db.collection(paths.invitations).where('email', '==', email).get();
  return docs.map((invitation) => invitation.data());
}

export async function exportAccount(
  services: Services,
  { uid, email }: SignedInUser,
): Promise<string> {
  const { docs } = await services.db.collection(paths.accessList(uid)).select().get();
  const held = {
    exportedAt: services.now(),
    email,
    profile: await dataAt(services, paths.profile(uid)),
    notificationsTurnedOff: await mutedBy(services.db, uid),
    invitations: await invitationsTo(services, email),
    trips: await flatMapAsync(docs, ({ id }) => heldOnTrip(services, id, uid), { concurrency: 4 }),
  };
  return JSON.stringify(held, readable, 2);
}
