import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { remove } from 'es-toolkit';

import type { Outcome } from '@/data/frame/protocol';

import { copyChanged, type OutboxEntry, sessionClosed, sessionOpened, tripsListed } from '../state';

const CRASHES_BEFORE_SETTING_ASIDE = 4;

type Answered = { cursor: number; outcomes: Record<string, Outcome> };

const hasArrived = ({ status, visibleAt = 0 }: OutboxEntry, cursor: number): boolean =>
  status === 'accepted' && visibleAt <= cursor;

function takeOutcome(entry: OutboxEntry, outcome: Outcome): void {
  if (outcome.status === 'done') {
    entry.status = 'accepted';
    entry.visibleAt = outcome.visibleAt;
  } else if (outcome.status === 'refused') {
    entry.status = 'refused';
    entry.reason = outcome.refusal;
  } else if (++entry.crashes >= CRASHES_BEFORE_SETTING_ASIDE) {
    entry.status = 'setAside';
    entry.reason = 'The server keeps failing on this change';
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    queued(outbox, { payload: entry }: PayloadAction<OutboxEntry>) {
      outbox.push(entry);
    },
    answered(outbox, { payload: { cursor, outcomes } }: PayloadAction<Answered>) {
      for (const entry of outbox) {
        const outcome = outcomes[entry.operation.id];
        if (outcome) takeOutcome(entry, outcome);
      }
      remove(outbox, (entry) => entry.operation.id in outcomes && hasArrived(entry, cursor));
    },
    retried(outbox, { payload: operationId }: PayloadAction<string>) {
      const entry = outbox.find(({ operation }) => operation.id === operationId);
      if (entry?.status === 'setAside') entry.status = 'waiting';
    },
    discarded: (outbox, { payload: operationId }: PayloadAction<string>) =>
      outbox.filter(({ operation }) => operation.id !== operationId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.outbox)
      .addCase(sessionClosed, () => [])
      .addCase(copyChanged, (outbox, { payload: { tripId, copy, operationIds } }) => {
        // A commit names only its last operation, but all that were queued before it are in too.
        const queue = outbox.filter(
          (entry) => entry.tripId === tripId && entry.status === 'waiting',
        );
        const last = queue.findLastIndex(({ operation }) => operationIds.includes(operation.id));
        for (const entry of queue.slice(0, last + 1)) entry.hasLanded = true;
        remove(outbox, (entry) => entry.tripId === tripId && hasArrived(entry, copy.cursor));
      })
      .addCase(tripsListed, (outbox, { payload: { access } }) => {
        remove(outbox, ({ tripId, status }) => !access[tripId] && status === 'accepted');
        for (const entry of outbox) {
          if (access[entry.tripId] || entry.status === 'refused') continue;
          takeOutcome(entry, { status: 'refused', refusal: 'You are no longer on this trip' });
        }
      }),
});

export const { queued, answered, retried, discarded } = outboxSlice.actions;
