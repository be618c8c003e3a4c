import { inRange } from 'es-toolkit';
import { z } from 'zod';

import { type Instant, instantSchema, SECOND } from '../time/instant';
import { operationIdSchema } from './ids';
import type { Refusal } from './refusal';

export const MAX_OPERATIONS_PER_CALL = 50;

/** Sizes are in characters of JSON. An import of 500 people is about 250,000. */
export const lengthOf = (value: unknown): number => JSON.stringify(value ?? null).length;
export const MAX_CALL_LENGTH = 2_000_000;
/** What waits offline is one row of storage, and Android reads none over 2 MB. */
export const MAX_QUEUED_LENGTH = 300_000;

export const TOO_LARGE = 'That is too much to send at once. Do it in smaller parts.';
export const TOO_MANY_CALLS = 'That is a lot of requests at once. Try again in a minute.';

const operationSchema = z.object({
  id: operationIdSchema,
  name: z.string().max(64),
  input: z.unknown(),
  madeAt: instantSchema,
});

/** One use of a command. However often it is sent, it lands once. */
export type Operation = z.infer<typeof operationSchema>;

export const commandCallSchema = z.object({
  tripId: operationIdSchema,
  /** By the same clock as each `madeAt`, which lets the server correct them. */
  sentAt: instantSchema,
  operations: z
    .array(operationSchema)
    .min(1)
    .max(MAX_OPERATIONS_PER_CALL, `Send at most ${MAX_OPERATIONS_PER_CALL} changes at a time`),
});

export type CommandCall = z.infer<typeof commandCallSchema>;

/** `visibleAt` is the commit in which the sender will see it, or 0 if they can read none of it. */
export type Verdict = { status: 'done'; visibleAt: number } | ({ status: 'refused' } & Refusal);

/** In the order sent. The list ends at an operation that crashed, so that order is kept. */
export type Outcome = Verdict | { status: 'crashed' };

const LONGEST_JOURNEY = 30 * SECOND;

/** How fast a phone's clock is. A call that is a little late has only been slow to arrive. */
export const clockError = (sentAt: Instant, receivedAt: Instant): number =>
  inRange(receivedAt - sentAt, LONGEST_JOURNEY) ? 0 : sentAt - receivedAt;
