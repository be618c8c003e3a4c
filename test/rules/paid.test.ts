import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { packageKey } from '@/data/frame/keys';
import { HOUR } from '@/data/time/instant';

import { hospitalityTrip } from '../support/hospitalityTrip';
import { allowedAmong, getRecordPath, storeTrip } from './support/realTrip';
import { docAs, setUpRules } from './support/rules';
import { TRIP } from './support/world';

setUpRules();

const trip = hospitalityTrip();
const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
const packageId = trip.addPackage('Platinum', 2, [mira]);
trip.hold({ seats: 'Row A, seats 1-2', packageId });
trip.seatEveryone();
trip.claim(trip.addExperience({ places: 1 }), mira);
const surpriseId = trip.addExperience({ places: 1, revealsBefore: HOUR }, { state: 'draft' });

const first = (kind) => Object.values(trip.records[kind])[0];

beforeEach(() => storeTrip(trip));

const thoseAllowed = (request) => allowedAmong(['niamh', 'mira', 'tom'], request);

describe.each([
  ['package', ['niamh', 'mira']],
  ['holding', ['niamh', 'mira']],
  ['allotment', ['niamh']],
  ['pass', ['niamh', 'mira']],
  ['experience', ['niamh', 'mira', 'tom']],
  ['claim', ['niamh', 'mira']],
])('a stored %s', (kind, readers) => {
  const stored = first(kind);

  test(`is read by ${readers}`, async () => {
    expect(await thoseAllowed((person) => getDoc(docAs(person, getRecordPath(stored))))).toEqual(
      readers,
    );
  });

  test('cannot be made, changed or deleted from a phone, even the owner’s', async () => {
    const own = { ...stored, id: tom.id, memberId: tom.id, readers: [tom.key] };
    expect(await thoseAllowed((person) => setDoc(docAs(person, getRecordPath(own)), own))).toEqual(
      [],
    );
    expect(
      await thoseAllowed((person) =>
        updateDoc(docAs(person, getRecordPath(stored)), { memberId: tom.id }),
      ),
    ).toEqual([]);
    expect(await thoseAllowed((person) => deleteDoc(docAs(person, getRecordPath(stored))))).toEqual(
      [],
    );
  });
});

test('nobody can add a package’s key to their own', async () => {
  const keys = ['all', packageKey(packageId)];
  expect(
    await thoseAllowed((person) => updateDoc(docAs(person, `users/${person}/${TRIP}`), { keys })),
  ).toEqual([]);
});

test.each(['item', 'experience'])(
  'a surprise’s %s is closed to travellers who know its id',
  async (kind) => {
    expect(
      await thoseAllowed((person) =>
        getDoc(docAs(person, getRecordPath({ kind, id: surpriseId }))),
      ),
    ).toEqual(['niamh']);
  },
);
