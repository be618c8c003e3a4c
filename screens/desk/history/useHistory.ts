import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { LOG_PAGE, type LogEntry, type LogQuery } from '@/data/desk/history/log';
import { buildHistory, type HistoryRow, narrowedTo } from '@/data/desk/history/story';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { request } from '@/store/request';
import { tryAgainNow } from '@/store/sync/connection';

type PagedHistory = {
  rows: HistoryRow[];
  hasMore: boolean;
  hasFailed: boolean;
  loadMore: () => void;
  retryLoad: () => void;
};

/** The log is never synced, so it is fetched one page at a time, newest first. */
export function useHistory(aboutId: string | undefined): PagedHistory {
  const { tripId, records } = useTrip();
  const dispatch = useAppDispatch();
  const retrySignalCount = useAppState(({ sync }) => sync.nudges);
  const [pages, setPages] = useState<LogEntry[][]>([]);
  const rows = useMemo(
    () => buildHistory(narrowedTo(aboutId, pages.flat()), records),
    [aboutId, pages, records],
  );
  const { run, problem } = useAttempt(
    (query: LogQuery) => request((backend) => backend.fetchLog(query)),
    { onDone: (page) => setPages((loaded) => [...loaded, page]) },
  );
  const lastPage = pages.at(-1);
  const hasMore = !lastPage || lastPage.length === LOG_PAGE;

  function loadMore(): void {
    if (hasMore) void run({ tripId, aboutId, beforeSeq: lastPage?.at(-1)?.seq });
  }

  // An empty list never calls `onEndReached`, and a page can consist of hidden commands only.
  const loadWhileEmpty = useEffectEvent(() => {
    if (rows.length === 0) loadMore();
  });
  useEffect(() => loadWhileEmpty(), [pages]);

  // `retrySignalCount` increments on `tryAgainNow` and whenever the connection is restored.
  const reloadIfFailed = useEffectEvent(() => {
    if (problem) loadMore();
  });
  useEffect(() => reloadIfFailed(), [retrySignalCount]);

  return {
    rows,
    hasMore,
    hasFailed: problem !== undefined,
    loadMore,
    retryLoad: () => dispatch(tryAgainNow()),
  };
}
