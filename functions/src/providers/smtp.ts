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
      await transport.sendMail({
        from,
        // A plain string would be read as a list of addresses.
        to: { name: '', address: to },
        // Mail apps decode whatever follows "=?" in a header.
        subject: subject.replaceAll('=?', '= ?'),
        text,
      });
    },
  };
}
