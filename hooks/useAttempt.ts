import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';

import { Refused } from '@/api/failure';
import { newOperationId } from '@/store/request';
import type { Thunk } from '@/store/store';

import { useAppDispatch } from './useStore';

export type Problem = { message: string; field?: string };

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

export const problemOf = (error: unknown): Problem =>
  error instanceof Refused
    ? { message: error.message, field: error.field }
    : { message: 'This needs a connection. Check your signal and try again.' };

/** Sends something once, however often it is tapped or tried again after a lost reply. */
export function useAttempt<Input = void, Result = void>(
  send: Send<Input, Result>,
  { onDone, onProblem }: Handlers<Input, Result> = {},
): Attempt<Input> {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const unanswered = useRef<{ input: Input; id: string; isInFlight: boolean }>(undefined);

  async function run(input: Input): Promise<void> {
    const last = unanswered.current;
    if (last?.isInFlight) return;
    const id = last && isEqual(last.input, input) ? last.id : dispatch(newOperationId());
    unanswered.current = { input, id, isInFlight: true };
    setBusy(true);
    setProblem(undefined);

    await dispatch(send(input, id)).then(
      (result) => {
        unanswered.current = undefined;
        setBusy(false);
        onDone?.(result, input);
      },
      (error: unknown) => {
        unanswered.current =
          error instanceof Refused ? undefined : { input, id, isInFlight: false };
        setBusy(false);
        setProblem(problemOf(error));
        onProblem?.(problemOf(error));
      },
    );
  }

  return { run, busy, problem, clear: () => setProblem(undefined) };
}
