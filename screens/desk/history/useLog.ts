import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { LOG_PAGE, type LogEntry, type LogQuery } from '@/data/desk/history/log';
import { useAttempt } from '@/hooks/useAttempt';
import { useTrip } from '@/hooks/useTrip';
import { request } from '@/store/request';

type PagedLog = {
  entries: LogEntry[];
  hasMore: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  loadMore: () => void;
};

/** The log is never synced, so it is read a page at a time, newest first. */
export function useLog(aboutId: string | undefined): PagedLog {
  const { tripId } = useTrip();
  const [pages, setPages] = useState<LogEntry[][]>([]);
  const entries = useMemo(() => pages.flat(), [pages]);
  const { run, busy, problem } = useAttempt(
    (query: LogQuery) => request((backend) => backend.fetchLog(query)),
    {
      onDone: (page) => setPages((earlier) => [...earlier, page]),
    },
  );
  const loadMore = (): void => void run({ tripId, aboutId, beforeSeq: entries.at(-1)?.seq });
  const loadFirst = useEffectEvent(loadMore);
  useEffect(() => loadFirst(), []);

  return {
    entries,
    hasMore: pages.at(-1)?.length === LOG_PAGE,
    isLoading: busy || (pages.length === 0 && !problem),
    hasFailed: problem !== undefined,
    loadMore,
  };
}
