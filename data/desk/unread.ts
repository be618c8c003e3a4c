import { z } from 'zod';

import { serverCommand } from '../frame/command';
import type { TripRecords } from '../frame/records';
import type { TimedOrder } from '../frame/timedWork';
import { HOUR, type Instant, MINUTE } from '../time/instant';
import { getReadership } from '../updates/readership';
import type { Announcement, ReadMarker } from '../updates/records';
import { idsIn } from './concern';
import type { UnreadNote } from './records';

// Read markers are not records. So that phones know offline who has missed urgent news, the server notes it.

export const URGENT_FOR = 12 * HOUR;
const TIME_TO_READ = 10 * MINUTE;

/** A reminder is all that the app can do, so it ends the watch. */
export const newsToWatch = (records: TripRecords): Announcement[] =>
  Object.values(records.announcement).filter(({ id, urgent }) => urgent && !records.chase[id]);

export const unreadNotes = (
  records: TripRecords,
  markers: ReadMarker[],
  now: Instant,
): UnreadNote[] =>
  stillWatched(records).map((news) => ({
    kind: 'unread',
    id: news.id,
    memberIds: idsIn(getReadership(news, records, markers).unread),
    notedAt: now,
  }));

const lastNotedAt = ({ unread }: TripRecords, { id, createdAt }: Announcement): Instant =>
  unread[id]?.notedAt ?? createdAt;

const stillWatched = (records: TripRecords): Announcement[] =>
  newsToWatch(records).filter((news) => lastNotedAt(records, news) - news.createdAt < URGENT_FOR);

export const noteUnread = serverCommand({
  input: z.object({}),
  who: 'server',
  worksWhenArchived: true,
  gather: (outside) => outside.readMarkers(),
  decide(records, _input, { facts: markers, now }) {
    const watchedIds = idsIn(newsToWatch(records));
    return {
      put: unreadNotes(records, markers, now),
      remove: Object.values(records.unread).filter(({ id }) => !watchedIds.includes(id)),
    };
  },
});

/** Each wait is as long as the news was old at the last look. */
export function unreadToNote(records: TripRecords): TimedOrder[] {
  const times = stillWatched(records).map((news) => {
    const last = lastNotedAt(records, news);
    return last + Math.max(TIME_TO_READ, last - news.createdAt);
  });
  return times.length === 0 ? [] : [{ name: 'unread.note', input: {}, dueAt: Math.min(...times) }];
}
