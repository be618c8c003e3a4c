import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';

import { Refused } from '@/api/failure';
import { newOperationId } from '@/store/request';
import type { Thunk } from '@/store/store';

import { useAppDispatch } from './useStore';

/** A save to the outbox is over before the second tap of a pair comes down. */
const DOUBLE_TAP_MS = 500;

export type Problem = { message: string; field?: string; isRefusal?: true };

export type Send<Input, Result> = (input: Input, operationId: string) => Thunk<Promise<Result>>;

export type Attempt<Input> = {
  run: (input: Input) => Promise<void>;
  busy: boolean;
  problem: Problem | undefined;
  clear: () => void;
};

type Handlers<Input, Result> = {
  onDone?: (result: Result, input: Input) => void;
  onProblem?: (problem: Problem) => void;
};

type Try<Input> = {
  input: Input;
  id: string;
  tappedAt: number;
  state: 'inFlight' | 'done' | 'refused' | 'unanswered';
};

export const problemOf = (error: unknown): Problem =>
  error instanceof Refused
    ? { message: error.message, field: error.field, isRefusal: true }
    : { message: 'This needs a connection. Check your signal and try again.' };

/** Sends something once, however often it is tapped or tried again after a lost reply. */
export function useAttempt<Input = void, Result = void>(
  send: Send<Input, Result>,
  { onDone, onProblem }: Handlers<Input, Result> = {},
): Attempt<Input> {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const latest = useRef<Try<Input>>(undefined);

  // Async, so that a thunk that throws at once is a failure like any other.
  const sendTry = async ({ input, id }: Try<Input>): Promise<Result> => dispatch(send(input, id));

  async function run(input: Input): Promise<void> {
    const tappedAt = performance.now();
    const same = isEqual(latest.current?.input, input) ? latest.current : undefined;
    const isSecondTap = same?.state === 'done' && tappedAt - same.tappedAt < DOUBLE_TAP_MS;
    if (isSecondTap || latest.current?.state === 'inFlight') return;

    const id = same?.state === 'unanswered' ? same.id : dispatch(newOperationId());
    const thisTry: Try<Input> = { input, id, tappedAt, state: 'inFlight' };
    latest.current = thisTry;
    setBusy(true);
    setProblem(undefined);

    await sendTry(thisTry).then(
      (result) => {
        thisTry.state = 'done';
        setBusy(false);
        onDone?.(result, input);
      },
      (error: unknown) => {
        thisTry.state = error instanceof Refused ? 'refused' : 'unanswered';
        setBusy(false);
        setProblem(problemOf(error));
        onProblem?.(problemOf(error));
      },
    );
  }

  return { run, busy, problem, clear: () => setProblem(undefined) };
}
