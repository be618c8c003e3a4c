import { z } from 'zod';

import { typedPlacesSchema } from '../groups/schema';
import type { Item } from '../itinerary/records';
import { audienceSchema } from '../people/audience';
import type { Instant } from '../time/instant';
import { type MomentChoice, momentChoiceAt, noTime, readMoment } from '../time/momentChoice';
import { dayAt } from '../time/zoned';
import type { ExperienceFields } from './records';

const typedSchema = z.object({
  places: typedPlacesSchema,
  audience: audienceSchema.min(1, 'Choose who it is open to'),
  allocation: z.enum(['claimed', 'given']),
  showing: z.enum(['now', 'surprise', 'draft']),
  closesBefore: z.custom<MomentChoice>(),
  revealsBefore: z.custom<MomentChoice>(),
});

type ExperienceForm = z.input<typeof typedSchema>;

export function experienceFormOf(
  fields: ExperienceFields,
  item: Item,
  zone: string,
): ExperienceForm {
  const choiceFor = (lead: number | null): MomentChoice =>
    lead === null
      ? { day: dayAt(item.startAt, zone), ...noTime }
      : momentChoiceAt(item.startAt - lead, zone);
  const hiding = fields.revealsBefore === null ? 'draft' : 'surprise';
  return {
    places: String(fields.places || ''),
    audience: fields.audience,
    allocation: fields.isClaimable ? 'claimed' : 'given',
    showing: fields.isDraft ? hiding : 'now',
    closesBefore: choiceFor(fields.closesBefore || null),
    revealsBefore: choiceFor(fields.revealsBefore),
  };
}

export const experienceFormSchema = (
  item: Item,
  zone: string,
  now: Instant,
): z.ZodType<ExperienceFields, ExperienceForm> =>
  typedSchema.transform(({ allocation, showing, ...form }, context) => {
    function leadOf(field: 'closesBefore' | 'revealsBefore', after = 0): number {
      const at = readMoment(form[field], zone);
      if (typeof at !== 'string' && at > after) return item.startAt - at;
      context.addIssue({
        code: 'custom',
        path: [field],
        message: typeof at === 'string' ? at : 'That time has passed',
      });
      return 0;
    }
    const isClaimable = allocation === 'claimed';
    const closesEarly =
      form.closesBefore.time !== '' || form.closesBefore.day !== dayAt(item.startAt, zone);
    return {
      ...form,
      isClaimable,
      isDraft: showing !== 'now',
      closesBefore: isClaimable && closesEarly ? leadOf('closesBefore') : 0,
      revealsBefore: showing === 'surprise' ? leadOf('revealsBefore', now) : null,
    };
  });
