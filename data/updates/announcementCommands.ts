import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { AlertTopic } from '../account/topics';
import { type Alert, type Context, type Decision, serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { EVERYONE } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import type { TimedOrder } from '../frame/timedWork';
import { audienceSchema, currentAudience } from '../people/audience';
import { requiredText } from '../text/schemas';
import { instantSchema } from '../time/instant';
import { tripOf } from '../trips/trip';
import { postedBy } from './posted';
import { recipientsOf } from './recipients';
import type { Announcement, News, Posted } from './records';

export const MAX_ANNOUNCEMENT_LENGTH = 1000;

export const announcementSchema = z.object({
  body: requiredText(MAX_ANNOUNCEMENT_LENGTH, 'Write what you want to say'),
  urgent: z.boolean(),
});

export const whichAnnouncement = z.object({ announcementId: recordIdSchema });

export const announcementGone = refuse('That announcement has been withdrawn');

export function urgentAlerts(
  records: TripRecords,
  news: News & { createdBy: string },
  heading: string,
  topic: AlertTopic = 'announcements',
): Alert[] {
  const { body, urgent } = news;
  if (!urgent) return [];
  const memberIds = recipientsOf(news, records).map(({ id }) => id);
  return [{ topic, memberIds, title: `${heading}: ${tripOf(records).name}`, body, urgent }];
}

type Announced = { put: Announcement[]; alerts: Alert[] };

const publishing = (records: TripRecords, news: Posted & News, topic?: AlertTopic): Announced => ({
  put: [{ ...news, kind: 'announcement', isPinned: false, correctedIn: null }],
  alerts: urgentAlerts(records, news, 'Urgent', topic),
});

export const announce = (
  records: TripRecords,
  news: News,
  context: Context,
  topic?: AlertTopic,
): Announced => publishing(records, { ...postedBy(context), ...news }, topic);

const post = serverCommand({
  input: announcementSchema.extend({
    audience: audienceSchema.optional(),
    sendAt: instantSchema.nullish(),
  }),
  who: 'admin',
  decide(records, { audience: chosen = [EVERYONE], sendAt = null, ...words }, context) {
    const news = { ...words, audience: currentAudience(chosen, records) };
    if (news.audience.length === 0) return refuse('Choose who it is for', 'audience');
    if (sendAt === null) return announce(records, news, context);
    if (sendAt <= context.now) return refuse('That time has passed', 'sendAt');
    return { put: [{ kind: 'scheduled', ...postedBy(context), ...news, sendAt }] };
  },
});

function releasing(
  records: TripRecords,
  { announcementId }: z.infer<typeof whichAnnouncement>,
  { now, seq }: Context<unknown>,
): Decision {
  const held = records.scheduled[announcementId];
  if (!held) return {};
  // Kept for a restored trip, it would go out long after its time.
  if (tripOf(records).status === 'archived') return { remove: [held] };
  const news = pick(held, ['id', 'createdBy', 'audience', 'body', 'urgent']);
  return { ...publishing(records, { ...news, createdAt: now, position: seq }), remove: [held] };
}

const release = serverCommand({
  input: whichAnnouncement,
  who: 'server',
  worksWhenArchived: true,
  decide: releasing,
});

const sendNow = serverCommand({ input: whichAnnouncement, who: 'admin', decide: releasing });

export const announcementsToRelease = ({ scheduled }: TripRecords): TimedOrder[] =>
  Object.values(scheduled).map(({ id, sendAt }) => ({
    name: 'announcement.release',
    input: { announcementId: id },
    dueAt: sendAt,
  }));

export const announcementCommands = {
  'announcement.post': post,
  'announcement.release': release,
  'announcement.sendNow': sendNow,
};
