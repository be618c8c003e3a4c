import { onSnapshot } from 'firebase/firestore';

import { tripsBackend } from '../trips';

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
