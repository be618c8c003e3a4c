import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@/functions/src/providers/mail';

import { onShutdown } from '../process/shutdown';
import { LOOPBACK } from './layout';

/** A mail server that hands each message to `deliver`, and passes none on. */
export async function startSmtp(port: number, deliver: (mail: Mail) => void): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done): void => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          deliver({ to: address, subject, text: text.trim() });
        }
        done();
      }, done);
    },
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  // A function worker that is ended drops its connection, which is no reason to crash.
  server.on('error', () => {});
  onShutdown(() => new Promise<void>((closed) => server.close(closed)));
}
