import { compact, range } from 'es-toolkit';

import { HOUR, MINUTE } from '@/data/time/instant';
import { restoreAllowance, takeTurn } from '@/functions/src/limits/takeTurn';

import { setUpServer } from './support/server';

const server = setUpServer();

const ALLOWANCE = { name: 'guesses/niamh', limit: 3, window: HOUR };

const take = async (count, allowance = ALLOWANCE) =>
  compact(await Promise.all(range(count).map(() => takeTurn(server.services, allowance))));

test('50 calls at once get exactly the limit, in the first window and the next', async () => {
  expect(await take(50)).toHaveLength(3);
  server.pass(HOUR);
  expect(await take(50)).toHaveLength(3);
});

test('calls at once that fit the limit all get a turn', async () => {
  expect(await take(10, { ...ALLOWANCE, limit: 10 })).toHaveLength(10);
});

test('each turn comes back one window after it was taken', async () => {
  await take(1);
  server.pass(20 * MINUTE);
  await take(2);

  server.pass(40 * MINUTE - 1);
  expect(await take(3)).toHaveLength(0);
  server.pass(1);
  expect(await take(3)).toHaveLength(1);
});

test('names are counted apart', async () => {
  await take(3);
  expect(await take(3, { ...ALLOWANCE, name: 'guesses/tom' })).toHaveLength(3);
});

test('giving a turn back frees one, however often it is given', async () => {
  const [turn] = await take(3);
  await turn.giveBack();
  expect(await take(3)).toHaveLength(1);
  await turn.giveBack();
  expect(await take(3)).toHaveLength(0);
});

test('a restored allowance is whole', async () => {
  await take(3);
  await restoreAllowance(server.services.db, ALLOWANCE);
  expect(await take(5)).toHaveLength(3);
});
