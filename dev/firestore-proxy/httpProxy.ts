import { EventEmitter, on, once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { noop } from 'es-toolkit';

import type { Queue } from '@/data/frame/queue';
import { SECOND } from '@/data/time/instant';

import { forwardRequest } from '../stack/forwardRequest';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/** Releases the queue if a client disconnects before its target's result has been sent. */
const TARGET_TIMEOUT_MS = 3 * SECOND;

type ListenRequest = { addTarget?: { targetId: number } };

/** The emulator adds a request's targets in order, so only the last one must be awaited. */
function getLastAddedTargetId(webChannelBody: string): number | undefined {
  return [...new URLSearchParams(webChannelBody)]
    .filter(([name]) => name.endsWith('__data__'))
    .flatMap(([, json]) => (JSON.parse(json) as ListenRequest).addTarget?.targetId ?? [])
    .at(-1);
}

/** Resolves once a `chunk` event of `listenResponses` reports the target as current or refused. */
async function waitForTarget(listenResponses: EventEmitter, targetId: number): Promise<void> {
  const target = `,\\s*"targetIds":\\s*\\[${targetId}]`;
  const resultPattern = new RegExp(`"ADD"${target}.*"CURRENT"${target}|"REMOVE"${target}`, 's');
  const signal = AbortSignal.timeout(TARGET_TIMEOUT_MS);

  let receivedText = '';
  for await (const [chunk] of on(listenResponses, 'chunk', { signal })) {
    receivedText += String(chunk);
    if (resultPattern.test(receivedText)) return;
  }
}

/** Serves the app's SDK, which commits over REST and listens over WebChannel. */
export function createHttpProxy(emulatorUrl: string, enqueue: Queue): Server {
  const listenResponses = new EventEmitter();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = `${emulatorUrl}${request.url}`;
    const { pathname } = new URL(url);
    const body = await text(request);
    const isCommit = request.method === 'POST' && pathname.endsWith(':commit');
    const targetId = pathname === LISTEN_PATH ? getLastAddedTargetId(body) : undefined;

    async function sendRequest(): Promise<void> {
      if (response.destroyed) return;
      const upstreamRequest = forwardRequest(url, request, response).end(body);
      if (pathname === LISTEN_PATH) {
        upstreamRequest.on('response', (upstreamResponse) =>
          upstreamResponse.on('data', (chunk) => listenResponses.emit('chunk', chunk)),
        );
      }
      if (isCommit) await once(response, 'close');
      if (targetId) await waitForTarget(listenResponses, targetId).catch(noop);
    }
    await (isCommit || targetId ? enqueue(sendRequest) : sendRequest());
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
}
