import { compact, union, uniq } from 'es-toolkit';

import type { AlertTopic } from '../account/topics';
import { topicLinks } from '../desk/links';
import { carerIdOf } from '../parties/parties';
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
  /** Where in the trip it leads. A message to someone who is not on the trip has none. */
  link?: string;
};

/** What is for someone with no account goes to their party's lead as well. */
export function deliveriesFor(
  { memberIds: named, ...alert }: Alert,
  records: TripRecords,
): Delivery[] {
  const memberIds = union(named, compact(named.map((id) => carerIdOf(records, id))));
  const uids = memberIds.map((id) => records.member[id]?.uid);
  const addresses = alert.urgent ? memberIds.map((id) => records.contact[id]?.email) : [];
  const message = { ...alert, link: alert.link ?? topicLinks[alert.topic] };
  const deliveries: Delivery[] = [
    { ...message, channel: 'push', recipients: compact(uids) },
    { ...message, channel: 'mail', recipients: uniq(compact(addresses)) },
  ];
  return deliveries.filter(({ recipients }) => recipients.length > 0);
}
