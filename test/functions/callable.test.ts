import { codeRequestSchema } from '@/data/account/signIn';
import { createSignedInCallable, publicCallable } from '@/functions/src/callable';

import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';

const server = setUpServer();

const NIAMH = { uid: 'u1', email: 'niamh@example.com' };
const INPUT = { email: ' Tom@Example.com', role: 'owner' };
const PARSED = { email: 'tom@example.com' };

const open = () => publicCallable(codeRequestSchema, async (input) => input);
const guarded = () =>
  createSignedInCallable(server.services, codeRequestSchema, async (input, user) => ({
    input,
    user,
  }));

test('a handler gets parsed input, and the user where one is needed', async () => {
  expect(await callAs(undefined, open(), INPUT)).toEqual(PARSED);
  expect(await callAs(NIAMH, guarded(), INPUT)).toEqual({ input: PARSED, user: NIAMH });
});

test.each([
  ['public', open],
  ['signed-in', guarded],
])('a %s callable refuses bad input in the words of its schema', async (_, callable) => {
  await expect(callAs(NIAMH, callable(), { email: 'tom' })).rejects.toMatchObject(
    refused('invalid-argument', 'Check your e-mail address'),
  );
  await expect(callAs(NIAMH, callable(), null)).rejects.toMatchObject(refused('invalid-argument'));
});

test.each([
  ['no token', undefined],
  ['a token without the claim', { uid: 'u1', token: { email: NIAMH.email, email_verified: true } }],
])('a signed-in callable refuses %s', async (_, auth) => {
  await expect(guarded().run({ data: INPUT, auth })).rejects.toMatchObject(
    refused('unauthenticated', 'Sign in'),
  );
});

test('a signed-in callable refuses a deleted account', async () => {
  await server.services.db.doc('deletedAccounts/u1').set({});
  await expect(callAs(NIAMH, guarded(), INPUT)).rejects.toMatchObject(
    refused('unauthenticated', 'deleted'),
  );
});
