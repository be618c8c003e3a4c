import { collection, getDocs, query, setDoc, where } from 'firebase/firestore';

import { dbOf, docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { EVERYONE, LIVE_ACCOUNTS } from './support/world';

setUpRules();

beforeEach(() => writeDocuments({ 'invitations/dublin.one': { email: 'stranger@example.com' } }));

const list = (person, ...filters) =>
  getDocs(query(collection(dbOf(person), 'invitations'), ...filters));
const addressedTo = (person) => where('email', '==', `${person}@example.com`);

test.each(EVERYONE)(
  '%s lists their own invitations only with a live, verified account',
  async (person) => {
    expect(await verdict(list(person, addressedTo(person)))).toBe(
      LIVE_ACCOUNTS.includes(person) ? 'allowed' : 'refused',
    );
  },
);

test('nobody learns whether another address is on a roster, not even the trip’s owner', async () => {
  expect((await list('stranger', addressedTo('stranger'))).size).toBe(1);
  for (const filters of [[], [addressedTo('stranger')], [addressedTo('nobody')]]) {
    expect(await verdict(list('owner', ...filters))).toBe('refused');
  }
});

test('nobody invites themselves', async () => {
  const own = setDoc(docAs('stranger', 'invitations/monza.one'), { email: 'stranger@example.com' });
  expect(await verdict(own)).toBe('refused');
});
