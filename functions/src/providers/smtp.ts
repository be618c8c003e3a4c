import { createTransport } from 'nodemailer';

import { SECOND } from '@/data/time/instant';

import type { MailSender } from './mail';

export function createSmtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 10,
    // The defaults run to minutes, and someone is waiting for their sign-in code.
    dnsTimeout: 5 * SECOND,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });

  return {
    async send({ to, subject, text }): Promise<void> {
      // Given as a string, `to` would be read as a list of addresses.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
