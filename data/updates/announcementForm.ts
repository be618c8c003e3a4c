import { z } from 'zod';

import type { InputOf } from '../frame/commands';
import type { Key } from '../frame/keys';
import { type MomentChoice, readMoment } from '../time/momentChoice';
import { announcementSchema } from './announcementCommands';
import type { News } from './records';

type AnnouncementForm = News & { isLater: boolean; sendAt: MomentChoice };

export const announcementFormSchema = (
  zone: string,
): z.ZodType<InputOf<'announcement.post'>, AnnouncementForm> =>
  announcementSchema
    .extend({ audience: z.custom<Key[]>(), isLater: z.boolean(), sendAt: z.custom<MomentChoice>() })
    .transform(({ isLater, sendAt: choice, ...news }, context) => {
      const sendAt = isLater ? readMoment(choice, zone) : null;
      if (typeof sendAt !== 'string') return { ...news, sendAt };
      context.addIssue({ code: 'custom', message: sendAt, path: ['sendAt'] });
      return z.NEVER;
    });
