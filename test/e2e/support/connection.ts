import { once } from 'node:events';
import {
  type ClientRequest,
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

import { forwardRequest } from '@/dev/stack/forwardRequest';
import { LOOPBACK, type Stack } from '@/dev/stack/layout';

export const isFirebase = (stack: Stack, url: string) =>
  (['auth', 'firestore', 'functions'] as const).some((part) =>
    url.startsWith(`${stack.url(part)}/`),
  );

/** Sees each request as it is passed on, before any of its body has been. */
export type Observer = (request: IncomingMessage, onward: ClientRequest) => void;

/**
 * One phone's connection, as a proxy that reaches the stack and nothing else. Playwright's own
 * routing stops only new requests, and a listener's open stream would go on bringing changes.
 */
export async function openConnection(stack: Stack, observe?: Observer) {
  const firebaseReplies = new Set<ServerResponse>();
  let connected = true;

  const proxy = createServer((request, response) => {
    const { url = '' } = request;
    if (connected && isFirebase(stack, url)) firebaseReplies.add(response);
    else if (!url.startsWith(`${stack.url('app')}/`)) return void response.destroy();

    response.on('close', () => firebaseReplies.delete(response));
    const upstreamRequest = forwardRequest(url, request, response);
    observe?.(request, upstreamRequest);
    request.pipe(upstreamRequest);
  }).listen(0, LOOPBACK);
  await once(proxy, 'listening');

  return {
    proxyUrl: `http://${LOOPBACK}:${(proxy.address() as AddressInfo).port}`,
    cutOff() {
      connected = false;
      for (const response of firebaseReplies) response.destroy();
    },
    reconnect() {
      connected = true;
    },
    close: () => proxy.close().closeAllConnections(),
  };
}
