import { timeout } from 'es-toolkit';
import { doc, type DocumentData, runTransaction } from 'firebase/firestore';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { SECOND } from '@/data/time/instant';

import { Refused } from './failure';
import type { Firebase } from './firebase';
import { checkConnection } from './reconnect';

const TIME_LIMIT = 20 * SECOND;

function ownErrorFor(error: unknown): unknown {
  // When a token cannot be refreshed the SDK calls without one, so that answer is not final.
  if (!(error instanceof FunctionsError) || error.code === 'functions/unauthenticated')
    return error;
  const isRefusal = (error.details as { refused?: boolean } | undefined)?.refused;
  // The SDK appends the HTTP status to the server's words.
  return isRefusal ? new Refused(error.message.replace(/ \[\d+]$/, '')) : error;
}

// The limit covers the whole request, as the SDK's own starts only once it has refreshed its token.
async function answerTo<T>({ db }: Firebase, request: Promise<T>): Promise<T> {
  try {
    return await Promise.race([request, timeout(TIME_LIMIT)]);
  } catch (thrown) {
    const error = ownErrorFor(thrown);
    if (!(error instanceof Refused)) checkConnection(db);
    throw error;
  }
}

export async function call<Output>(
  firebase: Firebase,
  name: string,
  input: unknown,
): Promise<Output> {
  // The SDK would send an undefined field as null, which a schema takes for a wrong type.
  const sent: unknown = JSON.parse(JSON.stringify(input));
  const { data } = await answerTo(
    firebase,
    httpsCallable<unknown, Output>(firebase.functions, name)(sent),
  );
  return data;
}

/** Offline, a plain write would hang and then land late. A transaction fails instead. */
export const writeNow = (firebase: Firebase, path: string, data: DocumentData): Promise<void> =>
  answerTo(
    firebase,
    runTransaction(
      firebase.db,
      async (transaction) => void transaction.set(doc(firebase.db, path), data),
      {
        maxAttempts: 1,
      },
    ),
  );
