import { range } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { dbOf, docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { access, keyOf, record, TRIP } from './support/world';

setUpRules();

const RECORDS = `${TRIP}/records`;
const TRAVELLER_ACCESS = 'users/traveller/trips/dublin';
const TRAVELLER_KEYS = access('traveller', 'traveller').keys;

const readableWith = (keys) => where('readers', 'array-contains-any', keys);
const ask = (person, ...filters) => getDocs(query(collection(dbOf(person), RECORDS), ...filters));
const idsOf = ({ docs }) => docs.map(({ id }) => id).sort();

beforeEach(() =>
  writeDocuments({
    [`${RECORDS}/trip.trip`]: record('trip', 'trip', ['all'], { seq: 1 }),
    [`${RECORDS}/invite.code`]: record('invite', 'code', ['admins']),
    [`${RECORDS}/diet.mine`]: record('diet', 'mine', ['admins', keyOf('traveller')]),
    [`${RECORDS}/diet.theirs`]: record('diet', 'theirs', ['admins', keyOf('other')]),
    [`${RECORDS}/drop.one`]: record('drop', 'one', [keyOf('traveller')], { seq: 4 }),
  }),
);

test('a traveller loads what their keys open, drops included', async () => {
  const found = await ask('traveller', readableWith(TRAVELLER_KEYS));
  expect(idsOf(found)).toEqual(['diet.mine', 'drop.one', 'headcount.coach', 'trip.trip']);
});

test('a traveller catches up from a cursor', async () => {
  const found = await ask('traveller', readableWith(TRAVELLER_KEYS), where('seq', '>', 3));
  expect(idsOf(found)).toEqual(['drop.one']);
});

describe.each([
  ['without a cursor', []],
  ['with a cursor', [where('seq', '>', 1)]],
])('a query %s', (_, cursor) => {
  test.each([
    ['owner', ['all', 'admins', keyOf('owner')], 'allowed'],
    ['coadmin', ['all', 'admins', keyOf('coadmin')], 'allowed'],
    ['owner', ['all', keyOf('traveller')], 'refused'],
    ['traveller', ['all'], 'allowed'],
    ['traveller', [...TRAVELLER_KEYS, 'admins'], 'refused'],
    ['traveller', [...TRAVELLER_KEYS, keyOf('other')], 'refused'],
    ['traveller', [...TRAVELLER_KEYS, 'group:golf'], 'refused'],
    ['removed', ['all', keyOf('removed')], 'refused'],
    ['stranger', ['all'], 'refused'],
    ['deleted', ['all'], 'refused'],
    ['unverified', ['all'], 'refused'],
    ['signed-out', ['all'], 'refused'],
  ])('by %s for %j is %s', async (person, keys, expected) => {
    expect(await verdict(ask(person, readableWith(keys), ...cursor))).toBe(expected);
  });

  test('must name its keys', async () => {
    expect(await verdict(ask('owner', ...cursor))).toBe('refused');
  });

  test('can name 30 keys', async () => {
    const keys = [...TRAVELLER_KEYS, ...range(28).map((number) => `group:${number}`)];
    await writeDocuments({ [TRAVELLER_ACCESS]: { ...access('traveller', 'traveller'), keys } });
    expect(await verdict(ask('traveller', readableWith(keys), ...cursor))).toBe('allowed');
  });
});

test('a key opens nothing across trips', async () => {
  const everywhere = query(collectionGroup(dbOf('owner'), 'records'), readableWith(['all']));
  expect(await verdict(getDocs(everywhere))).toBe('refused');
});

test('promotion and removal take effect on the next read', async () => {
  const read = (id) => verdict(getDoc(docAs('traveller', `${RECORDS}/${id}`)));
  expect(await read('invite.code')).toBe('refused');

  await writeDocuments({ [TRAVELLER_ACCESS]: access('traveller', 'coadmin') });
  expect(await read('invite.code')).toBe('allowed');

  await writeDocuments({ [TRAVELLER_ACCESS]: null });
  expect(await read('trip.trip')).toBe('refused');
});

test('a traveller cannot promote themselves', async () => {
  const promotion = updateDoc(docAs('traveller', TRAVELLER_ACCESS), access('traveller', 'owner'));
  expect(await verdict(promotion)).toBe('refused');
});
