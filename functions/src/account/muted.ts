import type { Firestore } from 'firebase-admin/firestore';

import type { NotificationKind } from '@/data/account/topics';
import { paths } from '@/data/frame/paths';

export async function mutedBy(db: Firestore, uid: string): Promise<NotificationKind[]> {
  const choices = await db.doc(paths.notifications(uid)).get();
  return (choices.get('muted') ?? []) as NotificationKind[];
}
