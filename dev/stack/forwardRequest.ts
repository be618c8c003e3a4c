import {
  type ClientRequest,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream';

import { noop } from 'es-toolkit';

/** Proxies `request` to `url`. The caller writes the body to the returned upstream request. */
export function forwardRequest(
  url: string,
  { method, headers }: IncomingMessage,
  response: ServerResponse,
): ClientRequest {
  // No connection reuse: the Firestore emulator closes its sockets without a `Connection: close`.
  const upstreamRequest = sendRequest(
    url,
    { method, headers, agent: false },
    (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers).flushHeaders();
      pipeline(upstreamResponse, response, noop);
    },
  );
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  return upstreamRequest;
}
