import { type CallableFunction, type CallableRequest, onCall } from 'firebase-functions/https';
import type { ZodType } from 'zod';

import { type SignedInUser, VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';
import { lengthOf, MAX_CALL_LENGTH, TOO_LARGE, TOO_MANY_CALLS } from '@/data/frame/protocol';

import { createDeletedAccountError, isDeleted } from './account/deletionMark';
import { callCounter } from './limits/callsPerMinute';
import { refusal } from './refusal';
import type { Services } from './services';

export type Callable<Output> = CallableFunction<unknown, Promise<Output>>;

/** Turns away what is too large or too frequent before anything is read. */
function withinLimits<Output>(
  handler: (request: CallableRequest<unknown>) => Promise<Output>,
): Callable<Output> {
  const mayCall = callCounter();
  return onCall(async (request) => {
    if (request.auth && !mayCall(request.auth.uid))
      throw refusal('resource-exhausted', TOO_MANY_CALLS);
    if (lengthOf(request.data) > MAX_CALL_LENGTH) throw refusal('invalid-argument', TOO_LARGE);
    return handler(request);
  });
}

function validInput<Input>(schema: ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw refusal('invalid-argument', result.error.issues[0]?.message ?? 'Check what you entered');
}

function getTokenUser({ auth }: CallableRequest): SignedInUser {
  const email: unknown = auth?.token[VERIFIED_EMAIL_CLAIM];
  if (!auth || typeof email !== 'string') throw refusal('unauthenticated', 'Sign in to carry on.');
  return { uid: auth.uid, email };
}

export function publicCallable<Input, Output>(
  schema: ZodType<Input>,
  handler: (input: Input, request: CallableRequest<unknown>) => Promise<Output>,
): Callable<Output> {
  return withinLimits((request) => handler(validInput(schema, request.data), request));
}

/** Requires only a sign-in token, which stays valid for up to an hour after its account is deleted. */
export function createTokenCallable<Input, Output>(
  schema: ZodType<Input>,
  handler: (input: Input, user: SignedInUser) => Promise<Output>,
): Callable<Output> {
  return withinLimits((request) => {
    const user = getTokenUser(request);
    return handler(validInput(schema, request.data), user);
  });
}

export function createSignedInCallable<Input, Output>(
  { db }: Services,
  schema: ZodType<Input>,
  handler: (input: Input, user: SignedInUser) => Promise<Output>,
): Callable<Output> {
  return createTokenCallable(schema, async (input, user) => {
    if (await isDeleted(db, user.uid)) throw createDeletedAccountError();
    return handler(input, user);
  });
}
