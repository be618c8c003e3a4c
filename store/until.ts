import type { Store } from '@reduxjs/toolkit';

type Limits = { signal?: AbortSignal; atMost?: number };

/** Resolves once the state passes the test, the time is up or the signal aborts. */
export function until<State>(
  store: Store<State>,
  test: (state: State) => boolean,
  { signal, atMost }: Limits,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = atMost === undefined ? undefined : setTimeout(finish, atMost);
    const unsubscribe = store.subscribe(check);
    signal?.addEventListener('abort', finish);
    check();

    function check(): void {
      if (signal?.aborted || test(store.getState())) finish();
    }
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}
