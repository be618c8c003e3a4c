import type { AppStore } from '../store';
import { until } from '../until';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/**
 * Gives a wait that grows with each failure, and that a sign of a connection cuts short. Ask for it
 * before the attempt, so that a sign which comes during the attempt counts.
 */
export function backOff(store: AppStore, signal: AbortSignal): (failures: number) => Promise<void> {
  const { nudges } = store.getState().sync;
  return (failures) => {
    const atMost = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
    return until(store, ({ sync }) => sync.nudges !== nudges, { signal, atMost });
  };
}
