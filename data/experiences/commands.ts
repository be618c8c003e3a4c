import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import type { TimedOrder } from '../frame/timedWork';
import { checkGroupsStand } from '../groups/groups';
import type { Item } from '../itinerary/records';
import { itemGone, titleOf } from '../itinerary/saving';
import { currentAudience } from '../people/audience';
import { countOfPeople } from '../text/plural';
import { findTrip } from '../trips/trip';
import { claimsOn, revealsAt } from './claims';
import { noLimit, placeCommands } from './placeCommands';
import type { Experience } from './records';
import { experienceFieldsSchema, wholeExperience } from './schema';
import { describeExperienceFields } from './words';

function checkTerms({
  places,
  taken,
  isClaimable,
  closesBefore,
  revealsBefore,
}: Experience): Refusal | undefined {
  if (places === 0) return noLimit;
  if (places < taken)
    return refuse(`${countOfPeople(taken)} have a place. Take one back first.`, 'places');
  return isClaimable && revealsBefore !== null && revealsBefore <= closesBefore
    ? refuse('Reveal it before claims close', 'revealsBefore')
    : undefined;
}

const edit = offlineCommand({
  input: editSchema(experienceFieldsSchema),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    const item = records.item[id];
    if (!item) return itemGone;
    const { edited, notices } = decideEdit(records, wholeExperience(records, item), asked, context);
    const { audience, isDraft, ...experience } = edited;
    const shown: Item = {
      ...item,
      audience: currentAudience(audience, records),
      state: item.state === 'draft' ? 'published' : item.state,
    };
    return (
      checkTerms(experience) ??
      checkGroupsStand(records, audience) ??
      mergeChanges(
        { put: [experience, isDraft ? { ...shown, state: 'draft', change: null } : shown] },
        notices,
      )
    );
  },
  describe: (records, { id, to }) => ({
    title: `Set the places at ${titleOf(records, id)}`,
    typed: describeExperienceFields(to, records),
  }),
});

const lift = offlineCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'admin',
  decide: (records, { id }) => ({ remove: [{ kind: 'experience', id }, ...claimsOn(records, id)] }),
  describe: (records, { id }) => ({
    title: `Lift the limit on ${titleOf(records, id)}`,
    typed: [],
  }),
});

export const surprisesToReveal = (records: TripRecords): TimedOrder[] =>
  findTrip(records)?.status === 'archived'
    ? []
    : Object.values(records.experience).flatMap((experience) => {
        const item = records.item[experience.id];
        const dueAt = item && revealsAt(item, experience);
        return dueAt === undefined
          ? []
          : { name: 'experience.reveal', input: { id: experience.id }, dueAt };
      });

const reveal = serverCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'server',
  decide(records, { id }, { now }) {
    const [item, experience] = [records.item[id], records.experience[id]];
    // It may have been put off since this was found to be due.
    const isDue = item && experience && (revealsAt(item, experience) ?? Infinity) <= now;
    return isDue ? { put: [{ ...item, state: 'published' }] } : {};
  },
});

export const experienceCommands = {
  'experience.edit': edit,
  'experience.lift': lift,
  'experience.reveal': reveal,
  ...placeCommands,
};
