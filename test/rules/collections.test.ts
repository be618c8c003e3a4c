import { collectionGroup, deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { dbOf, docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import {
  access,
  ADMINS,
  answer,
  EVERYONE,
  keyOf,
  LIVE_ACCOUNTS,
  marker,
  MEMBERS,
  ping,
  profile,
  record,
  SIGNED_IN,
  TRIP,
} from './support/world';

setUpRules();

const serverData = () => ({ seq: 1 });
const recordFor = (key) => () => record('note', 'one', [key]);
const OWN_ENTRY = { get: SIGNED_IN, list: ADMINS, create: MEMBERS, update: MEMBERS };
const ADMINS_READ = { get: ADMINS, list: ADMINS };
const NOBODY = {};

/** A path, in which {me} is whoever asks; valid data for that person; and who may do what. */
const DOCUMENTS = [
  ['users/{me}', profile, { get: LIVE_ACCOUNTS, create: LIVE_ACCOUNTS, update: LIVE_ACCOUNTS }],
  ['users/other', profile, NOBODY],
  [
    'users/{me}/settings/notifications',
    () => ({ muted: [] }),
    { get: SIGNED_IN, create: LIVE_ACCOUNTS, update: LIVE_ACCOUNTS },
  ],
  ['users/other/settings/notifications', () => ({ muted: [] }), NOBODY],
  ['users/{me}/trips/paris', (me) => access(me, 'owner'), { get: SIGNED_IN, list: SIGNED_IN }],
  ['users/other/trips/dublin', () => access('other', 'traveller'), NOBODY],
  [TRIP, serverData, NOBODY],
  [`${TRIP}/operations/one`, serverData, NOBODY],
  [`${TRIP}/log/1`, serverData, ADMINS_READ],
  [`${TRIP}/records/trip.trip`, recordFor('all'), { get: MEMBERS }],
  [`${TRIP}/records/note.admins`, recordFor('admins'), { get: ADMINS }],
  [`${TRIP}/records/note.{me}`, (me) => record('note', me, [keyOf(me)]), { get: MEMBERS }],
  [`${TRIP}/records/note.other`, recordFor(keyOf('other')), NOBODY],
  [`${TRIP}/seen/{me}`, marker, OWN_ENTRY],
  [`${TRIP}/seen/other`, marker, ADMINS_READ],
  [`${TRIP}/headcounts/coach`, serverData, NOBODY],
  [`${TRIP}/headcounts/coach/answers/{me}`, answer, OWN_ENTRY],
  [`${TRIP}/headcounts/coach/answers/other`, answer, ADMINS_READ],
  [
    `${TRIP}/pings/{me}`,
    ping,
    { get: MEMBERS, list: MEMBERS, create: MEMBERS, update: MEMBERS, delete: LIVE_ACCOUNTS },
  ],
  [`${TRIP}/pings/other`, ping, { get: MEMBERS, list: MEMBERS }],
  [`${TRIP}/unknown/{me}`, serverData, NOBODY],
  ['accounts/{me}', serverData, NOBODY],
  ['deletedAccounts/{me}', serverData, NOBODY],
  ['signIns/{me}/signInCodes/one', serverData, NOBODY],
  ['limits/{me}/turns/0', serverData, NOBODY],
  ['inviteCodes/K7M2QX', serverData, NOBODY],
  ['deliveries/one', serverData, NOBODY],
  ['unknown/{me}', serverData, NOBODY],
];

const REQUESTS = {
  get: (ref) => getDoc(ref),
  list: (ref) => getDocs(ref.parent),
  create: (ref, data) => setDoc(ref, data),
  update: (ref, data) => updateDoc(ref, data),
  delete: (ref) => deleteDoc(ref),
};

async function whoMay(request) {
  const allowed = [];
  for (const person of EVERYONE) {
    if ((await verdict(request(person))) === 'allowed') allowed.push(person);
  }
  return allowed;
}

describe.each(DOCUMENTS)('%s', (pattern, dataOf, permitted) => {
  const pathOf = (person) => pattern.replace('{me}', person);
  const cases = Object.keys(REQUESTS).map((action) => [action, permitted[action] ?? []]);

  test.each(cases)('%s is open to %j', async (action, expected) => {
    const before = (person) => [pathOf(person), action === 'create' ? null : dataOf(person)];
    await writeDocuments(Object.fromEntries(EVERYONE.map(before)));

    const request = (person) => REQUESTS[action](docAs(person, pathOf(person)), dataOf(person));
    expect(await whoMay(request)).toEqual(expected);
  });
});

const COLLECTION_IDS = [...new Set(DOCUMENTS.map(([pattern]) => pattern.split('/').at(-2)))];

test.each(COLLECTION_IDS)('nobody queries the collection group %s', async (id) => {
  expect(await whoMay((person) => getDocs(collectionGroup(dbOf(person), id)))).toEqual([]);
});
