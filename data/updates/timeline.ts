import { orderBy, uniqBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import type { Headcount, Update } from './records';

type UpdateTables = Pick<TripRecords, 'announcement' | 'headcount' | 'notice'>;

/** Newest first. News that the phone has only foreseen waits until the server confirms it. */
export function timelineOf({ announcement, headcount, notice }: UpdateTables): Update[] {
  // A lead holds a flight's news once for each of their party who is on it.
  const notices = uniqBy(Object.values(notice), (each) =>
    each.topic === 'flight' ? [each.position, each.title, each.detail].join() : each.id,
  );
  const news = [...Object.values(announcement), ...notices];
  const updates: Update[] = [
    ...news.filter(({ seq }) => seq !== undefined),
    ...Object.values(headcount),
  ];
  // A roll call that is still in the outbox has no position yet.
  return orderBy(
    updates,
    [({ position }) => position || Infinity, 'createdAt', 'id'],
    ['desc', 'desc', 'desc'],
  );
}

export const isOpenCount = (update: Update): update is Headcount =>
  update.kind === 'headcount' && update.closedAt === null;
