import { partition } from 'es-toolkit';

import type { Roster } from '../people/access';
import type { Member } from '../people/records';
import { hasTheApp, recipientsOf } from './recipients';
import type { Announcement, ReadMarker } from './records';
import { newsPosition } from './timeline';

export type Readership = { read: Member[]; unread: Member[]; offApp: Member[]; total: number };

export function readershipOf(
  announcement: Announcement,
  roster: Roster,
  markers: ReadMarker[],
): Readership {
  const position = newsPosition(announcement);
  const readers = new Set(
    markers.filter(({ upTo }) => upTo >= position).map(({ memberId }) => memberId),
  );
  const recipients = recipientsOf(announcement, roster);
  const [read, others] = partition(recipients, ({ id }) => readers.has(id));
  const [unread, offApp] = partition(others, hasTheApp);
  return { read, unread, offApp, total: recipients.length };
}

export const describeReadership = ({ read, total }: Readership): string =>
  `Read by ${read.length} of ${total}`;
