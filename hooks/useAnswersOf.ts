import { useCallback } from 'react';

import type { AnswerRef } from '@/api/backend';
import type { Answer } from '@/data/updates/records';

import { type Live, useLive, type Watch } from './useLive';
import { useTrip } from './useTrip';

/** What some people have answered, each in one count. The rules allow it to their lead and their host. */
export function useAnswersOf(wanted: AnswerRef[]): Live<Answer[]> {
  const { tripId } = useTrip();
  // As text, so that the same people in a new list start no new listener.
  const text = JSON.stringify(wanted);
  const watch = useCallback<Watch<Answer[]>>(
    (backend, listener) =>
      backend.watchAnswersOf(tripId, JSON.parse(text) as AnswerRef[], listener),
    [tripId, text],
  );
  return useLive(wanted.length > 0 ? watch : undefined);
}
