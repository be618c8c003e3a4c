import { takeWhile, zipObject } from 'es-toolkit';

import { Refused } from '@/api/failure';
import {
  lengthOf,
  MAX_OPERATIONS_PER_CALL,
  MAX_QUEUED_LENGTH,
  type Operation,
  type Outcome,
  TOO_MANY_CALLS,
} from '@/data/frame/protocol';

import type { OutboxEntry } from '../state';
import type { Phone } from '../store';
import { backOff } from '../sync/backOff';
import { wakeListeners } from '../sync/connection';
import { until } from '../until';
import { answered } from './outboxSlice';

const isWaiting = ({ status }: OutboxEntry): boolean => status === 'waiting';

function thoseThatFit(operations: Operation[]): Operation[] {
  let room = MAX_QUEUED_LENGTH;
  return takeWhile(operations, ({ input }) => (room -= lengthOf(input)) >= 0);
}

/** Says whether the server dealt with the oldest waiting entries. */
async function sendOldest({ store, backend, now }: Phone): Promise<boolean> {
  const waiting = store.getState().outbox.filter(isWaiting);
  const [oldest] = waiting;
  if (!oldest) return true;

  // One that has crashed goes alone, so that the blame falls only where it belongs.
  const { tripId } = oldest;
  const operations = thoseThatFit(
    waiting
      .filter((entry) => entry.tripId === tripId)
      .slice(0, oldest.crashes > 0 ? 1 : MAX_OPERATIONS_PER_CALL)
      .map(({ operation }) => operation),
  );

  const outcomes = await backend
    .runCommands({ tripId, sentAt: now(), operations })
    .catch((error: unknown): Outcome[] =>
      error instanceof Refused && error.message !== TOO_MANY_CALLS ? [{ status: 'crashed' }] : [],
    );
  if (outcomes.length === 0) return false;

  const answeredIds = operations.slice(0, outcomes.length).map(({ id }) => id);
  const cursor = store.getState().trips[tripId]?.copy.cursor ?? Infinity;
  store.dispatch(answered({ cursor, outcomes: zipObject(answeredIds, outcomes) }));
  store.dispatch(wakeListeners());
  return outcomes.every(({ status }) => status !== 'crashed');
}

/** Sends the outbox in order for as long as the session lasts. */
export async function sendOutbox(phone: Phone, signal: AbortSignal): Promise<void> {
  let failures = 0;
  for (;;) {
    await until(phone.store, ({ outbox }) => outbox.some(isWaiting), { signal });
    if (signal.aborted) return;
    const wait = backOff(phone.store, signal);
    if (await sendOldest(phone)) failures = 0;
    else await wait(failures++);
  }
}
