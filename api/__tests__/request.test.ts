import { delay, noop } from 'es-toolkit';
import { runTransaction } from 'firebase/firestore';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { Refused } from '../failure';
import { callFunction, writeNow } from '../request';

jest.mock('firebase/firestore');
jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));
jest.useFakeTimers();

function failureOf(...answer) {
  httpsCallable.mockReturnValue(() => Promise.reject(new FunctionsError(...answer)));
  return callFunction({}, 'joinTrip', {}).catch((error) => error);
}

test('a refusal arrives in the server’s own words', async () => {
  const failure = await failureOf('failed-precondition', 'Wrong code [400]', { refused: true });
  expect(failure).toBeInstanceOf(Refused);
  expect(failure.message).toBe('Wrong code');
});

test.each([
  ['internal', undefined],
  ['unauthenticated', { refused: true }],
])('an answer of %s is not final', async (code, details) => {
  expect(await failureOf(code, 'No', details)).not.toBeInstanceOf(Refused);
});

test('a call or a write that hangs fails after 20 seconds', async () => {
  httpsCallable.mockReturnValue(() => new Promise(noop));
  runTransaction.mockReturnValue(new Promise(noop));
  const ends = Promise.allSettled([
    callFunction({}, 'joinTrip', {}),
    writeNow({}, 'users/tom', {}),
  ]);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await ends).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

test('a 200 KB call succeeds when its response takes 50 seconds', async () => {
  httpsCallable.mockReturnValue(() => delay(50_000).then(() => ({ data: 'saved' })));
  const response = callFunction({}, 'runCommands', { rows: 'x'.repeat(200_000) });
  await jest.advanceTimersByTimeAsync(50_000);
  expect(await response).toBe('saved');
});

test('a 1 MB call raises the SDK timeout above its default of 70 seconds', async () => {
  httpsCallable.mockReturnValue(jest.fn().mockResolvedValue({}));
  await callFunction({}, 'runCommands', { rows: 'x'.repeat(1_000_000) });
  expect(httpsCallable).toHaveBeenLastCalledWith(undefined, 'runCommands', { timeout: 220_000 });
});

test('a field that is undefined is left out, as it is once an outbox has been saved', async () => {
  const send = jest.fn().mockResolvedValue({});
  httpsCallable.mockReturnValue(send);
  await callFunction({}, 'runCommands', { input: { seen: undefined, endAt: null } });
  expect(send.mock.lastCall).toStrictEqual([{ input: { endAt: null } }]);
});
