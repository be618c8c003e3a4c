import { createServer, type Server } from 'node:net';

import { createQueue } from '@/data/frame/queue';

import { createGrpcProxy } from './grpcProxy';
import { createHttpProxy } from './httpProxy';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';

/**
 * Returns a proxy that passes commits and new listeners to the Firestore emulator one at a time.
 *
 * Unlike Firestore, the emulator does not order them. A query that starts during a commit can miss
 * it, and concurrent commits can be reported out of order, so that the SDK discards one as outdated.
 */
export function createFirestoreProxy(emulatorUrl: string): Server {
  const enqueue = createQueue();
  const grpcProxy = createGrpcProxy(emulatorUrl, enqueue);
  const httpProxy = createHttpProxy(emulatorUrl, enqueue);

  // Serves both protocols on one port, as the emulator does.
  return createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    socket.once('data', (firstChunk) => {
      socket.pause().unshift(firstChunk);
      if (firstChunk.includes(HTTP2_PREFACE)) grpcProxy.emit('connection', socket);
      else httpProxy.emit('connection', socket.resume());
    });
  });
}
