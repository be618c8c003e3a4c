import * as logger from 'firebase-functions/logger';

import type { AlertTopic } from '@/data/account/topics';

import { listeningTo } from '../account/muted';
import { inTime } from '../providers/inTime';
import type { Services } from '../services';

/**
 * Returns the `uids` that have a registered device and have not muted `topic`. Returns none if the
 * push provider is not configured, fails or times out, so that the caller sends e-mail instead.
 */
export async function filterPushRecipients(
  services: Pick<Services, 'db' | 'push'>,
  uids: string[],
  topic: AlertTopic,
): Promise<string[]> {
  const push = await services.push();
  if (!push) return [];
  const subscribedUids = await listeningTo(services.db, topic, uids);
  try {
    return await inTime(() => push.filterRegisteredUsers(subscribedUids));
  } catch (error) {
    logger.warn(`PushSender.filterRegisteredUsers failed for topic "${topic}"`, error);
    return [];
  }
}
