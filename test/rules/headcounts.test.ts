import { getDoc, getDocs, setDoc } from 'firebase/firestore';

import { docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { ADMINS, answer, EVERYONE, MEMBERS, record, TRIP } from './support/world';

setUpRules();

const ROLL = `${TRIP}/records/closedRoll.coach`;

beforeEach(() =>
  writeDocuments({
    [ROLL]: record('closedRoll', 'coach', [], { lines: [] }),
    [`${TRIP}/records/notice.private`]: record('notice', 'private', ['member:m-other']),
  }),
);

test.each(EVERYONE)(
  'a closed roll is for admins to fetch, and nobody to write: %s',
  async (person) => {
    const roll = docAs(person, ROLL);
    expect(await verdict(getDoc(roll))).toBe(ADMINS.includes(person) ? 'allowed' : 'refused');
    expect(await verdict(setDoc(roll, { lines: [] }))).toBe('refused');
  },
);

test('that opens no other record to an admin', async () => {
  expect(await verdict(getDoc(docAs('owner', `${TRIP}/records/notice.private`)))).toBe('refused');
  expect(await verdict(getDocs(docAs('owner', ROLL).parent))).toBe('refused');
});

test.each(MEMBERS)('a %s answers as themself, and for nobody else', async (person) => {
  const answering = (uid, as) =>
    verdict(setDoc(docAs(person, `${TRIP}/headcounts/coach/answers/${uid}`), answer(as)));
  expect(await answering(person, person)).toBe('allowed');
  expect(await answering(person, 'other')).toBe('refused');
  expect(await answering('other', 'other')).toBe('refused');
  expect(await answering('other', person)).toBe('refused');
});
