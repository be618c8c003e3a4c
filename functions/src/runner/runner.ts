import { delay, random } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';

import type { SignedInUser } from '@/data/account/signIn';
import type { Order } from '@/data/frame/commands';
import { catchUp, type Copy, emptyCopy } from '@/data/frame/copy';
import { operationIdFrom } from '@/data/frame/ids';
import {
  clockError,
  type CommandCall,
  type Operation,
  type Outcome,
  type Verdict,
} from '@/data/frame/protocol';
import { createQueue, type Queue } from '@/data/frame/queue';
import { noRecords, type TripRecords } from '@/data/frame/records';
import { timedWork } from '@/data/frame/timedWork';
import type { Clock } from '@/data/time/instant';
import { findTrip } from '@/data/trips/trip';

import { createDeletedAccountError } from '../account/deletionMark';
import { decideCall } from './decideCall';
import type { CallState, Ledger } from './ledger';

const TRIPS_KEPT_WARM = 20;
const MAX_ATTEMPTS = 100;
const LONGEST_WAIT_MS = 150;

export type Runner = {
  /** Runs what a phone sent. */
  runCall(call: CommandCall, user: SignedInUser): Promise<Outcome[]>;
  /** Runs a command on the server's own authority, for a user if one is given. */
  issue(tripId: string, order: Order, as?: { user: SignedInUser; id?: string }): Promise<Verdict>;
  /** A trip's records as they stand, of which there are none if there is no such trip. */
  read(tripId: string): Promise<TripRecords>;
  /** True if the operation has already run, so that `issue` would only repeat its verdict. */
  hasReceipt(tripId: string, operationId: string): Promise<boolean>;
  runTimedWork(tripId: string): Promise<void>;
};

type WarmTrip = { copy: Copy; queue: Queue };
type Source = { user?: SignedInUser; isServer: boolean };

export function createRunner(ledger: Ledger, now: Clock): Runner {
  const warmTrips = new LRUCache<string, WarmTrip>({
    max: TRIPS_KEPT_WARM,
    memoMethod: () => ({ copy: emptyCopy, queue: createQueue() }),
  });

  /** Calls for one trip queue here, so that only other instances can take a number from them. */
  function inTurn<T>(tripId: string, work: (trip: WarmTrip) => Promise<T>): Promise<T> {
    const trip = warmTrips.memo(tripId);
    return trip.queue(() => work(trip));
  }

  async function syncCopy(
    tripId: string,
    trip: WarmTrip,
    { seq, createdAt }: CallState,
  ): Promise<void> {
    // An erased trip's id can come back, when its creation is sent once more.
    const isSameTrip = createdAt === findTrip(trip.copy.records)?.createdAt;
    if (!isSameTrip || seq < trip.copy.cursor) trip.copy = emptyCopy;
    if (seq > trip.copy.cursor) {
      trip.copy = catchUp(trip.copy, await ledger.documentsAfter(tripId, trip.copy.cursor));
    }
    // Erasing may already have taken the drops which say that everything else has gone.
    if (findTrip(trip.copy.records)?.deletedAt) {
      trip.copy = { ...trip.copy, records: { ...noRecords, trip: trip.copy.records.trip } };
    }
  }

  const run = (tripId: string, operations: Operation[], source: Source): Promise<Outcome[]> =>
    inTurn(tripId, async (trip) => {
      const ids = operations.map(({ id }) => id);
      // The server itself acts for a deleted account while it erases that account.
      const senderUid = source.isServer ? undefined : source.user?.uid;
      for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
        const callState = await ledger.readCallState(tripId, ids, senderUid);
        if (callState.isSenderDeleted) throw createDeletedAccountError();
        await syncCopy(tripId, trip, callState);
        const { outcomes, receipts, change } = await decideCall(operations, {
          stored: trip.copy,
          sender: { uid: source.user?.uid, isServer: source.isServer },
          outside: ledger.outside(tripId, source.user),
          now: now(),
          earlier: callState.receipts,
        });
        if (!change && receipts.size === 0) return outcomes;
        const result = await ledger.commit(tripId, receipts, change);
        if (result === 'unfit') return [{ status: 'crashed' }];
        if (result === 'stored') {
          trip.copy = catchUp(trip.copy, change?.documents ?? []);
          return outcomes;
        }
        await delay(random(Math.min(attempt * 20, LONGEST_WAIT_MS)));
      }
      throw new Error(`Trip ${tripId} was too busy to commit to`);
    });

  const issue: Runner['issue'] = async (tripId, { name, input }, as) => {
    const operation = { id: as?.id ?? operationIdFrom(randomUUID()), name, input, madeAt: now() };
    const [outcome] = await run(tripId, [operation], { user: as?.user, isServer: true });
    if (!outcome || outcome.status === 'crashed') throw new Error(`${name} crashed on ${tripId}`);
    return outcome;
  };

  const read: Runner['read'] = (tripId) =>
    inTurn(tripId, async (trip) => {
      await syncCopy(tripId, trip, await ledger.readCallState(tripId, []));
      return trip.copy.records;
    });

  async function runDue(tripId: string, records: TripRecords): Promise<void> {
    for (const order of timedWork(records)) {
      if (order.dueAt <= now()) await issue(tripId, order);
    }
  }

  return {
    issue,
    read,

    async runCall({ tripId, sentAt, operations }, user) {
      const error = clockError(sentAt, now());
      const onServerClock = operations.map((operation) => ({
        ...operation,
        madeAt: Math.min(operation.madeAt, sentAt) - error,
      }));
      const outcomes = await run(tripId, onServerClock, { user, isServer: false });
      // Work that the call made due need not wait for the tick, which is there if this fails.
      await runDue(tripId, warmTrips.memo(tripId).copy.records).catch(logger.error);
      return outcomes;
    },

    async hasReceipt(tripId, operationId) {
      const { receipts } = await ledger.readCallState(tripId, [operationId]);
      return receipts.has(operationId);
    },

    async runTimedWork(tripId) {
      await runDue(tripId, await read(tripId));
    },
  };
}
