import { chunk, countBy, range, uniq } from 'es-toolkit';

import { DAY, MINUTE, SECOND } from '@/data/time/instant';
import { accountFor } from '@/functions/src/sign-in/accounts';
import { requestCode } from '@/functions/src/sign-in/requestCode';
import { verifyCode } from '@/functions/src/sign-in/verifyCode';

import { refused } from './support/call';
import { setUpServer } from './support/server';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const EMAIL = 'niamh@example.com';

const SIGNED_IN = 'signed in';
const WRONG = 'That code is not right. Check it and try again.';
const EXPIRED = 'That code has expired. Ask for a new one.';
const USED_UP = 'Too many tries. Ask for a new code.';
const LOCKED = 'Too many wrong codes. Try again in 24 hours.';

const codesSentTo = (email) =>
  server.mails.filter(({ to }) => to === email).map(({ subject }) => subject.slice(0, 6));

async function askForCode(email = EMAIL) {
  await requestCode(server.services, { email });
  return codesSentTo(email).at(-1);
}

const enter = (code, email = EMAIL) =>
  verifyCode(server.services, { email, code }).then(
    () => SIGNED_IN,
    ({ message }) => message,
  );

const enterAtOnce = async (count, code) =>
  countBy(await Promise.all(range(count).map(() => enter(code))), String);

const wrongCode = () =>
  range(100_000, 100_100)
    .map(String)
    .find((code) => !codesSentTo(EMAIL).includes(code));

describe('a code', () => {
  test('leads the subject of its mail', async () => {
    const code = await askForCode();
    expect(server.mails).toEqual([
      {
        to: EMAIL,
        subject: expect.stringMatching(/^\d{6} is your Awayside code$/),
        text: expect.stringContaining(code),
      },
    ]);
  });

  test('is stored only as a hash, which needs the secret', async () => {
    const code = await askForCode();
    const { docs } = await server.services.db.collectionGroup('signInCodes').get();
    expect(docs.map((doc) => Object.keys(doc.data()).sort())).toEqual([['expiresAt', 'hash']]);

    server.services.signInSecret = () => 'another secret';
    expect(await enter(code)).toBe(WRONG);
  });

  test('works once', async () => {
    const code = await askForCode();
    expect([await enter(code), await enter(code)]).toEqual([SIGNED_IN, EXPIRED]);
  });

  test('works once when right attempts race', async () => {
    expect(await enterAtOnce(5, await askForCode())).toEqual({ [SIGNED_IN]: 1, [EXPIRED]: 4 });
  });

  test.each([
    [10 * MINUTE - 1, SIGNED_IN],
    [10 * MINUTE, EXPIRED],
  ])('after %i ms: %s', async (age, expected) => {
    const code = await askForCode();
    server.pass(age);
    expect(await enter(code)).toBe(expected);
  });

  test('opens no other address', async () => {
    expect(await enter(await askForCode(), 'tom@example.com')).toBe(EXPIRED);
  });

  test('that arrives after the next was asked for still works, and ends the next', async () => {
    const slow = await askForCode();
    server.pass(MINUTE);
    const next = await askForCode();
    expect([await enter(slow), await enter(next)]).toEqual([SIGNED_IN, EXPIRED]);
  });

  test('gives way to three newer ones', async () => {
    const codes = [];
    while (codes.length < 4) {
      codes.push(await askForCode());
      server.pass(SECOND);
    }
    expect([await enter(codes[0]), await enter(codes[1])]).toEqual([WRONG, SIGNED_IN]);
  });
});

describe('guessing', () => {
  test.each([
    [4, SIGNED_IN],
    [5, USED_UP],
  ])('the right code after %i wrong ones: %s', async (count, expected) => {
    const code = await askForCode();
    await enterAtOnce(count, wrongCode());
    expect(await enter(code)).toBe(expected);
  });

  test('of 40 attempts at once, five are compared, and a new code starts afresh', async () => {
    const first = await askForCode();
    expect(await enterAtOnce(40, wrongCode())).toEqual({ [WRONG]: 5, [USED_UP]: 35 });

    const second = await askForCode();
    expect([await enter(first), await enter(second)]).toEqual([WRONG, SIGNED_IN]);
  });

  test('new codes give 15 wrong guesses a day in all', async () => {
    while (server.mails.length < 3) {
      await askForCode();
      expect(await enterAtOnce(5, wrongCode())).toEqual({ [WRONG]: 5 });
    }
    server.pass(DAY - 1);
    const code = await askForCode();
    expect([await enter(wrongCode()), await enter(code)]).toEqual([LOCKED, LOCKED]);

    server.pass(1);
    expect(await enter(code)).toBe(SIGNED_IN);
  });

  test('signing in uses up no allowance', async () => {
    while (server.mails.length < 16) expect(await enter(await askForCode())).toBe(SIGNED_IN);
  });
});

describe('asking', () => {
  test('sends one address five mails in 15 minutes', async () => {
    await Promise.allSettled(range(20).map(() => askForCode()));
    expect(server.mails).toHaveLength(5);
    await expect(askForCode()).rejects.toMatchObject(refused('resource-exhausted', '15 minutes'));

    server.pass(15 * MINUTE);
    expect(await enter(await askForCode())).toBe(SIGNED_IN);
  });

  test('while mail is down is refused, costs nothing and leaves nothing to guess', async () => {
    const mail = async () => ({ send: () => Promise.reject(new Error('ECONNREFUSED')) });
    for (let count = 0; count < 6; count += 1) {
      await expect(
        requestCode({ ...server.services, mail }, { email: EMAIL }),
      ).rejects.toMatchObject(refused('unavailable', 'could not send'));
    }
    expect(await enter(wrongCode())).toBe(EXPIRED);
    expect(await enter(await askForCode())).toBe(SIGNED_IN);
  });

  test.each([
    ['a known', EMAIL],
    ['an unknown', 'tom@example.com'],
  ])('gets the same replies for %s address', async (_, withAccount) => {
    await accountFor(server.services, withAccount);
    expect(await enter(wrongCode())).toBe(EXPIRED);
    expect(await requestCode(server.services, { email: EMAIL })).toBeNull();
    expect(await enter(wrongCode())).toBe(WRONG);
  });
});

describe('an account', () => {
  test('is one for an address, however it is typed and however many ask at once', async () => {
    const typed = [EMAIL, 'Niamh@Example.COM', ' niamh @example.com\n', '\u200bniamh@example.com'];
    const users = await Promise.all(typed.map((address) => accountFor(server.services, address)));
    expect(users).toEqual(typed.map(() => ({ uid: users[0].uid, email: EMAIL })));
  });

  test('does not go to a Firebase user who merely carries the address', async () => {
    const other = await server.services.auth.createUser({ email: EMAIL, emailVerified: true });
    expect((await accountFor(server.services, EMAIL)).uid).not.toBe(other.uid);
  });
});

test('500 guests sign in within one minute, each to their own account', async () => {
  const outcomes = [];
  const signIn = async (email) => outcomes.push(await enter(await askForCode(email), email));
  for (const coach of chunk(range(500), 50)) {
    await Promise.all(coach.map((number) => signIn(`guest${number}@example.com`)));
  }
  expect(countBy(outcomes, String)).toEqual({ [SIGNED_IN]: 500 });

  const { docs: accounts } = await server.services.db.collection('accounts').get();
  expect(uniq(accounts.map((account) => account.get('uid')))).toHaveLength(500);
  expect(uniq(server.mails.map(({ subject }) => subject)).length).toBeGreaterThan(490);
}, 180_000);
