import { z } from 'zod';

import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { audienceSchema } from '../people/audience';
import { MAX_MEMBERS } from '../people/members';
import { DAY } from '../time/instant';
import type { Experience, ExperienceFields } from './records';

const leadSchema = z
  .int()
  .min(0, 'Choose a time before it starts')
  .max(3650 * DAY, 'Choose a later day');

export const experienceFieldsSchema = z.object({
  places: z.int().min(0).max(MAX_MEMBERS),
  isClaimable: z.boolean(),
  closesBefore: leadSchema,
  revealsBefore: leadSchema.nullable(),
  audience: audienceSchema,
  isDraft: z.boolean(),
}) satisfies z.ZodType<ExperienceFields>;

/** An item that has no limit yet starts with no places, so its first edit must give it some. */
export const wholeExperience = (
  { experience }: TripRecords,
  item: Item,
): Experience & ExperienceFields => ({
  kind: 'experience',
  id: item.id,
  places: 0,
  isClaimable: true,
  closesBefore: 0,
  revealsBefore: null,
  taken: 0,
  edits: {},
  ...experience[item.id],
  audience: item.audience,
  isDraft: item.state === 'draft',
});
