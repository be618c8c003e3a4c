import { once } from 'node:events';
import {
  type ClientHttp2Session,
  type ClientHttp2Stream,
  connect,
  constants,
  createServer,
  type Http2Server,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { buffer } from 'node:stream/consumers';

import type { Queue } from '@/data/frame/queue';

const COMMIT_PATH = '/google.firestore.v1.Firestore/Commit';

/**
 * Matches a document that the app can listen to. Other commits bypass the queue, where a
 * transaction could deadlock with the one behind it.
 */
const LISTENED_DOCUMENT_NAME = /\/documents\/(invitations|trips|users)\//;

type Call = {
  upstream: ClientHttp2Session;
  stream: ServerHttp2Stream;
  headers: IncomingHttpHeaders;
};

/** Proxies the response. The caller writes the request body to the returned stream. */
function forwardCall({ upstream, stream, headers }: Call): ClientHttp2Stream {
  const upstreamStream = upstream.request(headers);
  upstreamStream.on('response', (responseHeaders) => {
    if (stream.closed) return;
    const isTrailersOnly = 'grpc-status' in responseHeaders;
    stream.respond(responseHeaders, {
      endStream: isTrailersOnly,
      waitForTrailers: !isTrailersOnly,
    });
    upstreamStream.pipe(stream);
  });
  upstreamStream.on('trailers', (trailers) => {
    stream.once('wantTrailers', () => stream.sendTrailers(trailers));
  });
  upstreamStream.on('error', (error) => stream.destroy(error));
  stream.on('close', () => upstreamStream.close(constants.NGHTTP2_CANCEL));
  return upstreamStream;
}

async function handleCall(call: Call, enqueue: Queue): Promise<void> {
  if (call.headers[':path'] !== COMMIT_PATH) {
    call.stream.pipe(forwardCall(call));
    return;
  }

  const body = await buffer(call.stream.iterator({ destroyOnReturn: false }));
  async function sendCommit(): Promise<void> {
    if (call.stream.closed) return;
    await once(forwardCall(call).end(body), 'close');
  }
  await (LISTENED_DOCUMENT_NAME.test(body.toString('latin1')) ? enqueue(sendCommit) : sendCommit());
}

/** Serves the Admin SDK. */
export function createGrpcProxy(emulatorUrl: string, enqueue: Queue): Http2Server {
  return createServer().on('session', (session) => {
    const upstream = connect(emulatorUrl).on('error', () => session.destroy());
    upstream.on('close', () => session.close());
    session.on('close', () => upstream.destroy());
    session.on('stream', (stream, headers) => {
      stream.on('error', () => stream.destroy());
      handleCall({ upstream, stream, headers }, enqueue).catch((error) => stream.destroy(error));
    });
  });
}
