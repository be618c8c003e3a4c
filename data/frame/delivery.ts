import { compact, uniq } from 'es-toolkit';

import type { AlertTopic } from '../account/topics';
import type { Alert } from './command';
import type { TripRecords } from './records';

/** A message that must leave the app: a push to user ids, or an e-mail to addresses. */
export type Delivery = {
  channel: 'push' | 'mail';
  topic: AlertTopic;
  recipients: string[];
  title: string;
  body: string;
  urgent: boolean;
};

export function deliveriesFor({ memberIds, ...message }: Alert, records: TripRecords): Delivery[] {
  const uids = memberIds.map((id) => records.member[id]?.uid);
  const addresses = message.urgent ? memberIds.map((id) => records.contact[id]?.email) : [];
  const deliveries: Delivery[] = [
    { ...message, channel: 'push', recipients: compact(uids) },
    { ...message, channel: 'mail', recipients: uniq(compact(addresses)) },
  ];
  return deliveries.filter(({ recipients }) => recipients.length > 0);
}
