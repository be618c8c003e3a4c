import { z } from 'zod';

import type { AlertTopic } from '../account/topics';
import { type Alert, type Context, serverCommand } from '../frame/command';
import { EVERYONE } from '../frame/keys';
import type { TripRecords } from '../frame/records';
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

export function announce(
  records: TripRecords,
  message: Pick<Announcement, 'body' | 'urgent' | 'audience'>,
  context: Context,
  topic: AlertTopic = 'announcements',
): { put: Announcement[]; alerts: Alert[] } {
  const { body, urgent } = message;
  const announcement: Announcement = { kind: 'announcement', ...postedBy(context), ...message };
  const memberIds = recipientsOf(announcement, records).map(({ id }) => id);
  const alert = { topic, memberIds, title: `Urgent: ${tripOf(records).name}`, body, urgent };
  return { put: [announcement], alerts: urgent ? [alert] : [] };
}

const post = serverCommand({
  input: announcementSchema,
  who: 'admin',
  decide: (records, input, context) =>
    announce(records, { ...input, audience: [EVERYONE] }, context),
});

export const announcementCommands = { 'announcement.post': post };
