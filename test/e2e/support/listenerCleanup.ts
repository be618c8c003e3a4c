import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

// The emulator keeps an unloaded page's listeners and reruns them on every write, even after the
// WebChannel session is terminated. Only `removeTarget` messages end them.

type ListenSession = { targetIds: Set<number>; messageCount: number; url?: URL };

function recordMessages(session: ListenSession, body: URLSearchParams) {
  session.messageCount = Number(body.get('ofs')) + Number(body.get('count'));
  for (const [name, json] of body) {
    if (!name.endsWith('__data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(json);
    if (addTarget) session.targetIds.add(addTarget.targetId);
    else session.targetIds.delete(removeTarget);
  }
}

async function removeTargets({ targetIds, messageCount, url }: ListenSession) {
  if (!url) return;
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  for (const [index, removeTarget] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
  // A session that has already ended can reject the request, which only costs time.
  await fetch(url, { method: 'POST', body })
    .then((response) => response.text())
    .catch(noop);
}

/** Removes `page`'s listeners after each reload. The returned function removes the current ones. */
export function startListenerCleanup(page: Page) {
  let session: ListenSession = { targetIds: new Set(), messageCount: 0 };

  function endSession() {
    const endedSession = session;
    session = { targetIds: new Set(), messageCount: 0 };
    return removeTargets(endedSession);
  }

  page.on('request', (request) => {
    const body = request.url().includes('/Listen/channel?') && request.postData();
    if (!body) return;
    const url = new URL(request.url());
    // Only the first request of a new session has no SID.
    if (url.searchParams.has('SID')) session.url = url;
    else void endSession();
    recordMessages(session, new URLSearchParams(body));
  });
  return endSession;
}
