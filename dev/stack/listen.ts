import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import { Problem } from '../process/problem';
import { onShutdown } from '../process/shutdown';
import { LOOPBACK, type Stack } from './layout';

/** Serves HTTP on loopback until shutdown. */
export async function listen(handler: RequestListener, port: number): Promise<Server> {
  const server = createServer(handler).listen(port, LOOPBACK);
  await once(server, 'listening');
  onShutdown(() => server.close().closeAllConnections());
  return server;
}

export async function requireFreePorts({ ports }: Stack): Promise<void> {
  for (const [part, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new Problem(
        `Port ${port} (${part}) is taken. Stop what is using it, ` +
          `or move every port, as with AWAYSIDE_PORT=${ports.app + 100}.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
