import type { AppStore } from '../store';
import { until } from '../until';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** Waits longer after each failure, but no longer than the next sign of a connection. */
export function backOff(store: AppStore, failures: number, signal: AbortSignal): Promise<void> {
  const { nudges } = store.getState().sync;
  const atMost = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  return until(store, ({ sync }) => sync.nudges !== nudges, { signal, atMost });
}
