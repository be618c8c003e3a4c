import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { followersOf } from '../sport/fixtures/fixtures';
import { tellOnce } from '../sport/fixtures/telling';
import { tripOf } from '../trips/trip';
import { announce } from '../updates/announcementCommands';
import { changeMessage, markChangeTold } from './changes';
import { itemGone } from './saving';

/** Tells just an item's people what changed, once, however many admins ask. */
export const tellOfChange = serverCommand({
  input: z.object({ itemId: recordIdSchema }),
  who: 'admin',
  decide(records, { itemId }, context) {
    const item = records.item[itemId];
    if (!item) return itemGone;
    const followers = followersOf(records, itemId);
    if (followers.length > 0) return tellOnce(records, [item, ...followers], context);

    const body = changeMessage(item, tripOf(records).timeZone);
    if (!body || !item.change || item.change.isTold) return {};

    const { put, alerts } = announce(
      records,
      { body, urgent: true, audience: item.audience },
      context,
      'plan',
    );
    return { put: [...put, markChangeTold(item)], alerts };
  },
});
