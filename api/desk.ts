import { collection, getDocsFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import { LOG_PAGE, type LogEntry } from '@/data/desk/history/log';
import { paths } from '@/data/frame/paths';

import type { DeskBackend } from './backend';
import type { Firebase } from './firebase';

export const deskBackend = ({ db }: Firebase): DeskBackend => ({
  async fetchLog({ tripId, aboutId, beforeSeq = Number.MAX_SAFE_INTEGER }) {
    const page = query(
      collection(db, paths.log(tripId)),
      ...(aboutId ? [where('aboutIds', 'array-contains', aboutId)] : []),
      where('seq', '<', beforeSeq),
      orderBy('seq', 'desc'),
      limit(LOG_PAGE),
    );
    return (await getDocsFromServer(page)).docs.map((entry) => entry.data() as LogEntry);
  },
});
