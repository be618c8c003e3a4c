import { timeout } from 'es-toolkit';
import { doc, type DocumentData, runTransaction } from 'firebase/firestore';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { SECOND } from '@/data/time/instant';

import { Refused } from './failure';
import type { Firebase } from './firebase';

const TIME_LIMIT = 20 * SECOND;

// Around the whole request, as the SDK's own limit starts only once it has refreshed its token.
const inTime = <T>(request: Promise<T>): Promise<T> => Promise.race([request, timeout(TIME_LIMIT)]);

function ownErrorFor(error: unknown): unknown {
  // When a token cannot be refreshed the SDK calls without one, so that answer is not final.
  if (!(error instanceof FunctionsError) || error.code === 'functions/unauthenticated')
    return error;
  const isRefusal = (error.details as { refused?: boolean } | undefined)?.refused;
  // The SDK appends the HTTP status to the server's words.
  return isRefusal ? new Refused(error.message.replace(/ \[\d+]$/, '')) : error;
}

export async function call<Output>(
  { functions }: Firebase,
  name: string,
  input: unknown,
): Promise<Output> {
  try {
    const { data } = await inTime(httpsCallable<unknown, Output>(functions, name)(input));
    return data;
  } catch (error) {
    throw ownErrorFor(error);
  }
}

/** Offline, a plain write would hang and then land late. A transaction fails instead. */
export const writeNow = ({ db }: Firebase, path: string, data: DocumentData): Promise<void> =>
  inTime(
    runTransaction(db, async (transaction) => void transaction.set(doc(db, path), data), {
      maxAttempts: 1,
    }),
  );
