export type Mail = { to: string; subject: string; text: string };

export interface MailSender {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
