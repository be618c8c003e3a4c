import { compact, flatMapAsync, groupBy, pick, sortBy } from 'es-toolkit';
import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { recordsAbout } from '@/data/account/ownRecords';
import type { SignedInUser } from '@/data/account/signIn';
import { affiliationOf, hostOf } from '@/data/clients/hosts';
import type { LogEntry } from '@/data/desk/history/log';
import { paths } from '@/data/frame/paths';
import type { TripRecords } from '@/data/frame/records';
import { ownerMark, ownerOf } from '@/data/lists/sent/imprint';
import { tripLists } from '@/data/lists/tables/lists';
import { partyOf } from '@/data/parties/parties';
import { findMemberByUid } from '@/data/people/members';
import { tripOf } from '@/data/trips/trip';

import { DELIVERIES, type StoredDelivery } from '../deliveries/storedDelivery';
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

/** Omits what each operation named, since that can be a record that `memberId` may no longer read. */
async function listChangesMade(
  { db }: Services,
  tripId: string,
  memberId: string,
): Promise<object[]> {
  const { docs } = await db.collection(paths.log(tripId)).orderBy('seq').select('operations').get();
  return docs
    .flatMap((entry) => entry.get('operations') as LogEntry['operations'])
    .filter(({ by }) => by === memberId)
    .map(({ name, madeAt }) => ({ action: name, madeAt }));
}

/** The sent lists that have a line for `memberId`, except the admin-only hospitality register. */
function listSentLists(records: TripRecords, memberId: string): object[] {
  return tripLists(records).flatMap(({ id, type }) => {
    const sentList = records.sentList[id];
    if (!sentList || type === 'register') return [];
    const hasLine = sentList.lines.map(ownerOf).includes(ownerMark(memberId));
    return hasLine ? [{ type, sentAt: sentList.sentAt }] : [];
  });
}

async function exportTrip(services: Services, tripId: string, uid: string): Promise<object[]> {
  const records = await runnerFor(services).read(tripId);
  const member = findMemberByUid(records, uid);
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
      sentLists: listSentLists(records, member.id),
      changesMade: await listChangesMade(services, tripId, member.id),
    },
  ];
}

/** The trips that hold their address before they are on them. */
async function invitationsTo({ db }: Services, email: string): Promise<object[]> {
  const { docs } = await db.collection(paths.invitations).where('email', '==', email).get();
  return docs.map((invitation) => invitation.data());
}

/** The `leaver` and `joinRequest` records for `email`, which exist on trips that the user is not on. */
async function listNonMemberRecords({ db }: Services, email: string): Promise<object[]> {
  const { docs } = await db.collectionGroup('records').where('email', '==', email).get();
  return docs
    .map((record) => record.data())
    .filter(({ kind }) => kind === 'leaver' || kind === 'joinRequest');
}

/** The stored pushes and e-mails addressed to the user, without their other recipients. */
async function listMessages({ db }: Services, { uid, email }: SignedInUser): Promise<object[]> {
  const deliveries = await flatMapAsync(['sent', 'unsent'], async (field) => {
    const query = db.collection(DELIVERIES).where(field, 'array-contains-any', [uid, email]);
    return (await query.get()).docs.map((delivery) => delivery.data() as StoredDelivery);
  });
  return sortBy(deliveries, ['createdAt']).map((delivery) =>
    pick(delivery, ['channel', 'title', 'body', 'createdAt']),
  );
}

export async function exportAccount(
  services: Services,
  { uid, email }: SignedInUser,
): Promise<string> {
  const { docs } = await services.db.collection(paths.accessList(uid)).select().get();
  const accountData = {
    exportedAt: services.now(),
    email,
    profile: await dataAt(services, paths.profile(uid)),
    notificationsTurnedOff: await mutedBy(services.db, uid),
    invitations: await invitationsTo(services, email),
    recordsOnOtherTrips: await listNonMemberRecords(services, email),
    messages: await listMessages(services, { uid, email }),
    trips: await flatMapAsync(docs, ({ id }) => exportTrip(services, id, uid), { concurrency: 4 }),
  };
  return JSON.stringify(accountData, readable, 2);
}
