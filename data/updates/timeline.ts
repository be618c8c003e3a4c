import { orderBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import type { Headcount, Update } from './records';

type UpdateTables = Pick<TripRecords, 'announcement' | 'headcount' | 'notice'>;

/** Newest first. A notice that the phone has only foreseen waits until the server confirms it. */
export function timelineOf({ announcement, headcount, notice }: UpdateTables): Update[] {
  const updates: Update[] = [
    ...Object.values(announcement),
    ...Object.values(headcount),
    ...Object.values(notice).filter(({ seq }) => seq !== undefined),
  ];
  return orderBy(updates, ['position', 'id'], ['desc', 'desc']);
}

export const isOpenCount = (update: Update): update is Headcount =>
  update.kind === 'headcount' && update.closedAt === null;

/** Nobody needs to read their own update, or a count that has closed. */
export const isUnread = (update: Update, memberId: string, seenUpTo: number): boolean =>
  update.position > seenUpTo &&
  update.createdBy !== memberId &&
  (update.kind !== 'headcount' || update.closedAt === null);
