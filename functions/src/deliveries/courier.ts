import { linkTo, tripPath } from '@/data/desk/links';

import { listeningTo } from '../account/muted';
import type { Services } from '../services';
import { appUrl } from '../settings';
import type { StoredDelivery } from './storedDelivery';

/** Takes a message to one recipient, so that each succeeds or fails alone. */
export type Courier = (recipient: string) => Promise<void>;

/** Gives nothing where the message's channel has no provider. */
export async function courierFor(
  services: Services,
  { channel, topic, title, body, urgent, unsent, tripId, link }: StoredDelivery,
): Promise<Courier | undefined> {
  const path = tripPath(tripId, link ?? linkTo.home);
  if (channel === 'mail') {
    const address = appUrl.value().replace(/\/?$/, '/') + path;
    const text = link ? `${body}\n\nOpen in Awayside: ${address}` : body;
    const mail = await services.mail();
    return (to) => mail.send({ to, subject: title, text });
  }
  const push = await services.push();
  if (!push) return undefined;
  const willing = await listeningTo(services.db, topic, unsent);
  return async (uid) => {
    if (willing.includes(uid)) await push.send([uid], title, body, urgent, path);
  };
}
