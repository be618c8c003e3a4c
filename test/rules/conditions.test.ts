import { deleteDoc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { access, answer, headcount, keyOf, marker, memberIdOf, ping, TRIP } from './support/world';

setUpRules();

const MARKER = `${TRIP}/seen/traveller`;
const ANSWER = `${TRIP}/headcounts/coach/answers/traveller`;
const PING = `${TRIP}/pings/traveller`;

const mine = (path) => docAs('traveller', path);

test.each([MARKER, ANSWER])('its user can read %s before it exists', async (path) => {
  expect((await getDoc(mine(path))).exists()).toBe(false);
});

test.each([
  [{ upTo: 6 }, 'allowed'],
  [{ upTo: 5 }, 'allowed'],
  [{ upTo: 4 }, 'refused'],
  [{ ids: ['a1', 'b2'] }, 'allowed'],
  [{ ids: ['b2'] }, 'refused'],
])('moving a read marker from 5 and a1 to %j is %s', async (change, expected) => {
  await writeDocuments({ [MARKER]: marker('traveller') });
  expect(await verdict(setDoc(mine(MARKER), { ...marker('traveller'), ...change }))).toBe(expected);
});

describe.each([
  ['a first answer', null],
  ['a changed answer', { ...answer('traveller'), answer: 'away' }],
])('%s to a headcount', (_, earlier) => {
  test.each([
    ['of everyone', 'allowed', headcount()],
    ['that names them', 'allowed', headcount({ audience: ['group:golf', keyOf('traveller')] })],
    ['of other people', 'refused', headcount({ audience: ['group:golf', keyOf('other')] })],
    ['that has closed', 'refused', headcount({ closedAt: 1 })],
    [
      'that they started',
      'refused',
      headcount({ counterIds: ['host', 'traveller'].map(memberIdOf) }),
    ],
    ['that is a roll call', 'refused', headcount({ isRollCall: true })],
    ['that does not exist', 'refused', null],
  ])('%s is %s', async (_, expected, asked) => {
    await writeDocuments({ [`${TRIP}/records/headcount.coach`]: asked, [ANSWER]: earlier });
    expect(await verdict(setDoc(mine(ANSWER), answer('traveller')))).toBe(expected);
  });
});

describe.each(['traveller', 'coadmin'])('a %s who has stopped sharing their location', (role) => {
  beforeEach(() =>
    writeDocuments({
      'users/traveller/trips/dublin': { ...access('traveller', role), sharesLocation: false },
      [PING]: ping('traveller'),
      [`${TRIP}/pings/owner`]: ping('owner'),
    }),
  );

  test('sees no one', async () => {
    expect(await verdict(getDoc(mine(`${TRIP}/pings/owner`)))).toBe('refused');
    expect(await verdict(getDocs(mine(PING).parent))).toBe('refused');
  });

  test('can take their position away, but not send another', async () => {
    expect(await verdict(setDoc(mine(PING), ping('traveller')))).toBe('refused');
    expect(await verdict(deleteDoc(mine(PING)))).toBe('allowed');
    expect(await verdict(setDoc(mine(PING), ping('traveller')))).toBe('refused');
  });
});
