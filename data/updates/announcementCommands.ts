import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { EVERYONE } from '../frame/keys';
import { requiredText } from '../text/schemas';
import { tripOf } from '../trips/trip';
import { postedBy } from './posted';
import { recipientsOf } from './recipients';
import type { Announcement } from './records';

export const MAX_ANNOUNCEMENT_LENGTH = 1000;

export const announcementSchema = z.object({
  body: requiredText(MAX_ANNOUNCEMENT_LENGTH, 'Write what you want to say'),
  urgent: z.boolean(),
});

const post = serverCommand({
  input: announcementSchema,
  who: 'admin',
  decide(records, { body, urgent }, context) {
    const announcement: Announcement = {
      kind: 'announcement',
      ...postedBy(context),
      audience: [EVERYONE],
      body,
      urgent,
    };
    const memberIds = recipientsOf(announcement, records.member).map(({ id }) => id);
    const alert = { memberIds, title: `Urgent: ${tripOf(records).name}`, body, urgent };
    return { put: [announcement], alerts: urgent ? [alert] : [] };
  },
});

export const announcementCommands = { 'announcement.post': post };
