import { partition } from 'es-toolkit';

import { carerIdOf, type Parties } from '../parties/parties';
import type { Roster } from '../people/access';
import type { Member } from '../people/records';
import { hasTheApp, recipientsOf } from './recipients';
import type { Announcement, ReadMarker } from './records';
import { hasRead } from './seen';

export type Readership = { read: Member[]; unread: Member[]; offApp: Member[]; total: number };

/** A companion with no account has the read status of their party's lead. */
export function getReadership(
  announcement: Announcement,
  records: Roster & Parties,
  markers: ReadMarker[],
): Readership {
  const readerIds = new Set([
    announcement.createdBy,
    ...markers.filter((marker) => hasRead(marker, announcement)).map(({ memberId }) => memberId),
  ]);
  const getReader = (member: Member): Member =>
    records.member[carerIdOf(records, member.id) ?? member.id] ?? member;
  const recipients = recipientsOf(announcement, records);
  const [read, others] = partition(recipients, (member) => readerIds.has(getReader(member).id));
  const [unread, offApp] = partition(others, (member) => hasTheApp(getReader(member)));
  return { read, unread, offApp, total: recipients.length };
}

export const describeReadership = ({ read, total }: Readership): string =>
  `Read by ${read.length} of ${total}`;
