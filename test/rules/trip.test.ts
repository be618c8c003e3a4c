import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { paths } from '@/data/frame/paths';
import { listRecords } from '@/data/frame/records';
import { accessByUser } from '@/data/people/access';
import { pureTrip } from '@/test/support/pureTrip';
import { newId, SUPPLIER } from '@/test/support/samples';

import { dbOf, docAs, setUpRules, writeDocuments, verdict } from './support/rules';

// The rules, on the very documents that the commands write.
setUpRules();

const trip = pureTrip();
const [mira, tom, ola] = [trip.join('Mira', 'coadmin'), trip.join('Tom'), trip.join('Ola')];
const people = [trip.owner, mira, tom, ola];
const race = trip.addItem(SUPPLIER);
const lap = trip.addItem({ title: 'Hot lap', audience: [ola.key] });
const draft = trip.addItem({ title: 'Surprise', state: 'draft', audience: [tom.key] });

const pathOf = (kind, id) => paths.record('monaco', { kind, id });

beforeEach(() =>
  writeDocuments(
    Object.fromEntries([
      ...listRecords(trip.records).map((record) => [paths.record('monaco', record), record]),
      ...[...accessByUser(trip.records)].map(([uid, access]) => [
        paths.access(uid, 'monaco'),
        access,
      ]),
    ]),
  ),
);

test.each([
  ['an item for everyone', ['niamh', 'mira', 'tom', 'ola'], pathOf('item', race)],
  ['its supplier', ['niamh', 'mira'], pathOf('supplier', race)],
  ['an item for Ola', ['niamh', 'mira', 'ola'], pathOf('item', lap)],
  ['a draft for Tom', ['niamh', 'mira'], pathOf('item', draft)],
])('%s can be read by %j', async (_, readers, path) => {
  for (const { uid } of people) {
    expect([uid, await verdict(getDoc(docAs(uid, path)))]).toEqual([
      uid,
      readers.includes(uid) ? 'allowed' : 'refused',
    ]);
  }
});

test.each([
  ['kind', '==', 'supplier'],
  ['state', '==', 'draft'],
  ['audience', 'array-contains', tom.key],
  ['readers', 'array-contains', ola.key],
])('a traveller cannot get round that with a query on %s', async (...filter) => {
  const records = collection(dbOf('tom'), paths.records('monaco'));
  expect(await verdict(getDocs(query(records, where(...filter))))).toBe('refused');
});

test.each(people)(
  '$uid can write neither ownership nor what the owner decides',
  async ({ uid, id }) => {
    const at = (path) => docAs(uid, path);
    const writes = [
      updateDoc(at(pathOf('member', id)), { role: 'owner' }),
      updateDoc(at(pathOf('member', tom.id)), { role: 'owner' }),
      updateDoc(at(pathOf('member', trip.owner.id)), { uid }),
      setDoc(at(pathOf('member', newId())), { ...trip.records.member[id], role: 'owner' }),
      updateDoc(at(paths.access(uid, 'monaco')), { role: 'owner' }),
      deleteDoc(at(paths.access('niamh', 'monaco'))),
      updateDoc(at(pathOf('trip', 'trip')), { status: 'archived', deletedAt: 1 }),
      deleteDoc(at(pathOf('trip', 'trip'))),
    ];
    expect(await Promise.all(writes.map(verdict))).toEqual(writes.map(() => 'refused'));
  },
);
