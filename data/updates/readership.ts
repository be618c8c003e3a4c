import { partition } from 'es-toolkit';

import type { Roster } from '../people/access';
import type { Member } from '../people/records';
import { hasTheApp, recipientsOf } from './recipients';
import type { Announcement, ReadMarker } from './records';
import { hasRead } from './seen';

export type Readership = { read: Member[]; unread: Member[]; offApp: Member[]; total: number };

export function readershipOf(
  announcement: Announcement,
  roster: Roster,
  markers: ReadMarker[],
): Readership {
  const readers = new Set(
    markers.filter((marker) => hasRead(marker, announcement)).map(({ memberId }) => memberId),
  );
  const recipients = recipientsOf(announcement, roster);
  const [read, others] = partition(recipients, ({ id }) => readers.has(id));
  const [unread, offApp] = partition(others, hasTheApp);
  return { read, unread, offApp, total: recipients.length };
}

export const describeReadership = ({ read, total }: Readership): string =>
  `Read by ${read.length} of ${total}`;
