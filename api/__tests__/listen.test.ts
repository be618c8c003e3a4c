import { onSnapshot, where } from 'firebase/firestore';

import { listenToQueryThrottled } from '../listen';
import { MAX_LISTENER_RESULT_SIZE, tripsBackend } from '../trips';

jest.mock('firebase/firestore');
jest.mock('firebase/functions');

function watchFrom(cursor) {
  const heard = [];
  tripsBackend({}).watchRecords('trip', ['all'], cursor, {
    onValue: (documents) => heard.push(documents.map(({ seq }) => seq)),
    onOffline: () => heard.push('offline'),
  });
  const [, , onNext] = onSnapshot.mock.lastCall;
  const snapshot = (seqs, metadata = { fromCache: false }) =>
    onNext({ metadata, docs: seqs.map((seq) => ({ get: () => seq, data: () => ({ seq }) })) });
  return { heard, snapshot };
}

test('a snapshot from the cache is not taken as the truth, and what it held still arrives', () => {
  const { heard, snapshot } = watchFrom(3);
  snapshot([4], { fromCache: true });
  snapshot([4, 4, 5]);
  expect(heard).toEqual(['offline', [4, 4, 5]]);
});

test('each record is passed on once', () => {
  const { heard, snapshot } = watchFrom(3);
  snapshot([4]);
  snapshot([4, 6]);
  expect(heard).toEqual([[4], [6]]);
});

describe('a records listener whose result exceeds MAX_LISTENER_RESULT_SIZE', () => {
  const docs = Array(MAX_LISTENER_RESULT_SIZE + 1).fill({ get: () => 9, data: () => ({ seq: 9 }) });
  let onValue, unsubscribeFirst, unsubscribeSecond, stopListening;

  beforeEach(() => {
    [onValue, unsubscribeFirst, unsubscribeSecond] = [jest.fn(), jest.fn(), jest.fn()];
    onSnapshot.mockReturnValueOnce(unsubscribeFirst).mockReturnValueOnce(unsubscribeSecond);
    stopListening = tripsBackend({}).watchRecords('trip', ['all'], 3, { onValue });
    const [, , onNext] = onSnapshot.mock.lastCall;
    onNext({ docs, metadata: { fromCache: false } });
  });

  test('delivers every document', () => {
    expect(onValue.mock.lastCall[0]).toHaveLength(docs.length);
  });

  test('restarts from the latest seq', () => {
    expect(unsubscribeFirst).toHaveBeenCalledTimes(1);
    expect(where).toHaveBeenLastCalledWith('seq', '>', 9);
  });

  test('unsubscribes the new query when stopped', () => {
    stopListening();
    expect(unsubscribeSecond).toHaveBeenCalledTimes(1);
  });
});

describe('a throttled listener, after a burst of three snapshots', () => {
  let events, stopListening, emitError;

  beforeEach(() => {
    jest.useFakeTimers();
    onSnapshot.mockReturnValue(jest.fn());
    events = [];
    const listener = { onValue: (size) => events.push(size), onError: () => events.push('error') };
    stopListening = listenToQueryThrottled({}, listener, ({ size }) => size);
    const [, , onNext, onError] = onSnapshot.mock.lastCall;
    emitError = onError;
    for (const size of [1, 2, 3]) onNext({ size, metadata: { fromCache: false } });
  });

  afterEach(() => jest.useRealTimers());

  test('delivers the first one immediately', () => {
    expect(events).toEqual([1]);
  });

  test('delivers only the last one when the interval ends', () => {
    jest.runAllTimers();
    expect(events).toEqual([1, 3]);
  });

  test('delivers the pending one before an error', () => {
    emitError(new Error('Unavailable'));
    jest.runAllTimers();
    expect(events).toEqual([1, 3, 'error']);
  });

  test('discards the pending one when stopped', () => {
    stopListening();
    jest.runAllTimers();
    expect(events).toEqual([1]);
  });
});
