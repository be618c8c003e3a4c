import { timeout } from 'es-toolkit';
import { doc, type DocumentData, runTransaction } from 'firebase/firestore';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { SECOND } from '@/data/time/instant';

import { Refused } from './failure';
import type { Firebase } from './firebase';
import { checkConnection } from './reconnect';

const BASE_TIMEOUT_MS = 20 * SECOND;
/** About 40 kbit/s, the upload rate of a weak mobile signal. */
const MIN_UPLOAD_CHARACTERS_PER_SECOND = 5_000;

function ownErrorFor(error: unknown): unknown {
  // When a token cannot be refreshed the SDK calls without one, so that answer is not final.
  if (!(error instanceof FunctionsError) || error.code === 'functions/unauthenticated')
    return error;
  const isRefusal = (error.details as { refused?: boolean } | undefined)?.refused;
  // The SDK appends the HTTP status to the server's words.
  return isRefusal ? new Refused(error.message.replace(/ \[\d+]$/, '')) : error;
}

// `timeoutMs` covers the whole request. The SDK's timeout starts only after the token refresh.
async function awaitResponse<T>(
  { db }: Firebase,
  request: Promise<T>,
  timeoutMs: number,
): Promise<T> {
  try {
    return await Promise.race([request, timeout(timeoutMs)]);
  } catch (thrown) {
    const error = ownErrorFor(thrown);
    if (!(error instanceof Refused)) checkConnection(db);
    throw error;
  }
}

export async function callFunction<Output>(
  firebase: Firebase,
  name: string,
  input: unknown,
): Promise<Output> {
  const json = JSON.stringify(input);
  // The SDK serializes an undefined field as null, which fails schema validation.
  const payload: unknown = JSON.parse(json);
  const uploadSeconds = Math.floor(json.length / MIN_UPLOAD_CHARACTERS_PER_SECOND);
  const timeoutMs = BASE_TIMEOUT_MS + uploadSeconds * SECOND;

  const callable = httpsCallable<unknown, Output>(firebase.functions, name, { timeout: timeoutMs });
  const { data } = await awaitResponse(firebase, callable(payload), timeoutMs);
  return data;
}

/** Offline, a plain write would hang and then land late. A transaction fails instead. */
export const writeNow = (firebase: Firebase, path: string, data: DocumentData): Promise<void> =>
  awaitResponse(
    firebase,
    runTransaction(
      firebase.db,
      async (transaction) => void transaction.set(doc(firebase.db, path), data),
      {
        maxAttempts: 1,
      },
    ),
    BASE_TIMEOUT_MS,
  );
