import { filterAsync } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { AlertTopic, NotificationKind } from '@/data/account/topics';
import { paths } from '@/data/frame/paths';

export async function mutedBy(db: Firestore, uid: string): Promise<NotificationKind[]> {
  const choices = await db.doc(paths.notifications(uid)).get();
  return (choices.get('muted') ?? []) as NotificationKind[];
}

export const listeningTo = (db: Firestore, topic: AlertTopic, uids: string[]): Promise<string[]> =>
  filterAsync(uids, async (uid) => !(await mutedBy(db, uid)).includes(topic));
