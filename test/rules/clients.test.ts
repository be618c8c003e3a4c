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

import { clientsTrip } from '../support/clientsTrip';
import { allowedAmong, getRecordPath, storeTrip } from './support/realTrip';
import { dbOf, docAs, setUpRules } from './support/rules';
import { answer, TRIP } from './support/world';

setUpRules();

const trip = clientsTrip();
const [mira, tom, hana] = ['Mira', 'Tom', 'Hana'].map((name) => trip.join(name));
const [leo, ava] = ['Leo', 'Ava'].map((name) => trip.addToParty(mira, name, true));
trip.makeCorporate();
trip.affiliate(hana, { isStaff: true });
trip.affiliate(mira, { isOfficial: true });
trip.host(hana, mira);
trip.setTerms({ limit: 100 });
trip.approve(mira);
trip.answer(mira, trip.ask().id, leo, 'S');
const count = trip.send('headcount.open', {
  label: 'Coach',
  audience: [mira.key, tom.key, leo.key],
});

const ANSWERS = `${TRIP}/headcounts/${count.id}/answers`;
const answerOf = ({ id }) => ({ ...answer(), memberId: id });
const about = (person, path, people) =>
  getDocs(
    query(
      collection(dbOf(person), path),
      where(
        'memberId',
        'in',
        people.map(({ id }) => id),
      ),
    ),
  );

beforeEach(() => storeTrip(trip, { sharesLocation: true }));

const thoseAllowed = (request) => allowedAmong(['niamh', 'mira', 'tom', 'hana'], request);

test.each([
  ['booking', ['niamh', 'mira', 'tom', 'hana']],
  ['hosting', ['niamh', 'mira', 'hana']],
  ['briefing', ['niamh', 'hana']],
  ['companion', ['niamh', 'mira']],
  ['questionAnswer', ['niamh', 'mira']],
  ['affiliation', ['niamh']],
  ['registerTerms', ['niamh']],
  ['approval', ['niamh']],
])('a stored %s is read by %j, and written by no phone', async (kind, readers) => {
  const [stored] = Object.values(trip.records[kind]);
  const own = { ...stored, id: tom.id, readers: [tom.key] };
  const at = (person, each = stored) => docAs(person, getRecordPath(each));

  expect(await thoseAllowed((person) => getDoc(at(person)))).toEqual(readers);
  expect(await thoseAllowed((person) => setDoc(at(person, own), own))).toEqual([]);
  expect(await thoseAllowed((person) => setDoc(at(person), own))).toEqual([]);
  expect(await thoseAllowed((person) => deleteDoc(at(person)))).toEqual([]);
});

test.each([{ guestIds: [tom.id] }, { wards: { [tom.id]: ['all'] } }, { seesPings: true }])(
  'nobody can give themself %j',
  async (role) => {
    expect(
      await thoseAllowed((person) => updateDoc(docAs(person, `users/${person}/${TRIP}`), role)),
    ).toEqual([]);
  },
);

const getHeadcountReaders = (recipientId) =>
  thoseAllowed((person) =>
    getDoc(docAs(person, getRecordPath({ kind: 'headcount', id: count.id, recipientId }))),
  );

test('only admins read a headcount whose audience lists members', async () => {
  expect(await getHeadcountReaders()).toEqual(['niamh']);
});

test('only its recipient reads a redacted copy', async () => {
  expect(await getHeadcountReaders(mira.id)).toEqual(['mira']);
});

test('a lead answers for one of their party who is asked, in a document of their own', async () => {
  const answering = (member, idFor = (person) => `${person}.${member.id}`) =>
    thoseAllowed((person) =>
      setDoc(docAs(person, `${ANSWERS}/${idFor(person)}`), answerOf(member)),
    );

  expect(await answering(leo)).toEqual(['mira']);
  expect(await answering(leo, () => `mira.${leo.id}`)).toEqual(['mira']);
  expect(await answering(leo, () => 'tom')).toEqual([]);
  expect(await answering(ava)).toEqual([]);
  expect(await answering(tom)).toEqual([]);
});

test('answers reach a person’s lead and host, and no other traveller', async () => {
  const reading = (...people) => thoseAllowed((person) => about(person, ANSWERS, people));
  expect(await reading(mira)).toEqual(['niamh', 'mira', 'hana']);
  expect(await reading(mira, leo)).toEqual(['niamh', 'mira']);
  expect(await reading(mira, tom)).toEqual(['niamh']);
});

test('on a discreet trip a ping reaches only its sender and admins who share theirs', async () => {
  const everyones = (person) => getDocs(collection(dbOf(person), `${TRIP}/pings`));
  expect(await thoseAllowed(everyones)).toEqual(['niamh']);
  expect(await thoseAllowed((person) => about(person, `${TRIP}/pings`, [mira]))).toEqual([
    'niamh',
    'mira',
  ]);

  await storeTrip(trip);
  expect(await thoseAllowed(everyones)).toEqual([]);
});
