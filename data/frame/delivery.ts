/** A message that must leave the app: a push to user ids, or an e-mail to addresses. */
export type Delivery = {
  channel: 'push' | 'mail';
  recipients: string[];
  title: string;
  body: string;
  urgent: boolean;
};
