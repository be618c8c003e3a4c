import { SECOND } from '@/data/time/instant';

export const SOURCE_TIME_LIMIT = 5 * SECOND;

/** Rejects once a source has taken too long, even one that ignores its signal. */
export function inTime<Answer>(ask: (signal: AbortSignal) => Promise<Answer>): Promise<Answer> {
  const signal = AbortSignal.timeout(SOURCE_TIME_LIMIT);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    ask(signal).then(resolve, reject);
  });
}
