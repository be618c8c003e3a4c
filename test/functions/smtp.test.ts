import { range } from 'es-toolkit';

import { createSmtpSender } from '@/functions/src/providers/smtp';

import { startSmtpServer } from './support/smtpServer';

const MAIL = { to: 'ana@example.com', subject: 'Coach moved', text: 'Use the side door.' };

let smtp;
let sender;

beforeEach(async () => {
  smtp = await startSmtpServer();
  sender = createSmtpSender(smtp.url, 'Awayside <trips@example.com>');
});
afterEach(() => smtp.stop());

test('what a user typed stays text', async () => {
  const text = '<b>Café</b> & bar 🏉\n.\nRCPT TO:<ben@example.com>\n';
  await sender.send({ ...MAIL, subject: 'Fáilte\r\nBcc: ben@example.com', text });

  const [mail] = smtp.seen.mails;
  expect(mail).toMatchObject({
    from: { value: [{ name: 'Awayside', address: 'trips@example.com' }] },
    recipients: [MAIL.to],
    subject: 'Fáilte Bcc: ben@example.com',
    text,
    html: false,
  });
  expect(mail.headers.has('bcc')).toBe(false);
});

test('a subject that looks encoded is not decoded', async () => {
  await sender.send({ ...MAIL, subject: '=?UTF-8?Q?Coach=0Amoved?=' });
  expect(smtp.seen.mails[0].subject).toContain('?UTF-8?Q?Coach=0Amoved?=');
});

test('an address is never read as a list', async () => {
  await expect(sender.send({ ...MAIL, to: 'ana@example.com, ben@example.com' })).rejects.toThrow();
  expect(smtp.seen.mails).toEqual([]);
});

test('an unknown mailbox fails alone', async () => {
  await expect(sender.send({ ...MAIL, to: 'nobody@example.com' })).rejects.toThrow(
    'No such mailbox',
  );
  await sender.send(MAIL);
  expect(smtp.seen.mails).toMatchObject([{ recipients: [MAIL.to] }]);
});

test('sending fails when the server is down', async () => {
  await smtp.stop();
  await expect(sender.send(MAIL)).rejects.toThrow('ECONNREFUSED');
});

test('500 mails share a few connections', async () => {
  await Promise.all(
    range(500).map((number) => sender.send({ ...MAIL, to: `guest${number}@example.com` })),
  );
  expect(smtp.seen.mails).toHaveLength(500);
  expect(smtp.seen.connections).toBeLessThanOrEqual(15);
});
