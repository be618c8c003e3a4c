import { once } from 'node:events';

import { range, shuffle } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function listenOnFreePort(server) {
  for (const port of shuffle(range(7350, 7400))) {
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
      return port;
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
    }
  }
  throw new Error('No port is free for the SMTP server');
}

/** A real SMTP server, which knows every mailbox but those named nobody. */
export async function startSmtpServer() {
  const seen = { mails: [], connections: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_, done) {
      seen.connections += 1;
      done(
        smtp.isDown
          ? Object.assign(new Error('Service not available'), { responseCode: 421 })
          : undefined,
      );
    },
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody@') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      seen.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  // A port in use or a dropped connection is also reported here, and would otherwise be thrown.
  server.on('error', () => {});

  const smtp = {
    seen,
    /** Hangs up on everyone, and keeps its port from other tests meanwhile. */
    isDown: false,
    url: `smtp://127.0.0.1:${await listenOnFreePort(server)}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
