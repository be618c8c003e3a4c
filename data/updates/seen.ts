import { isSubset, union } from 'es-toolkit';

import { isForEveryone } from '../people/audience';
import type { Seen, Update } from './records';

export const nothingSeen: Seen = { upTo: 0, ids: [] };

/** How far someone must have read to know an update as it stands. */
const newsPosition = (update: Update): number =>
  (update.kind === 'announcement' && update.correctedIn) || update.position;

/** Joining its group, say, brings someone an announcement that is older than others they have read. */
const canArriveLate = (update: Update): boolean =>
  update.kind === 'announcement' && !isForEveryone(update.audience);

export const seenIn = (updates: Update[]): Seen => ({
  upTo: Math.max(0, ...updates.map(newsPosition)),
  ids: updates.filter(canArriveLate).map(({ id }) => id),
});

export const covers = (seen: Seen, other: Seen): boolean =>
  seen.upTo >= other.upTo && isSubset(seen.ids, other.ids);

export const seenInEither = (seen: Seen, other: Seen): Seen => ({
  upTo: Math.max(seen.upTo, other.upTo),
  ids: union(seen.ids, other.ids),
});

export const hasRead = ({ upTo, ids }: Seen, update: Update): boolean =>
  upTo >= newsPosition(update) && (!canArriveLate(update) || ids.includes(update.id));

/** Nobody needs to read their own update, or a count that has closed. */
export const isUnread = (update: Update, memberId: string, seen: Seen): boolean =>
  !hasRead(seen, update) &&
  (update.kind === 'headcount'
    ? update.closedAt === null && !update.counterIds.includes(memberId)
    : update.createdBy !== memberId);
