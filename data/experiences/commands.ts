import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import type { TimedOrder } from '../frame/timedWork';
import type { Item } from '../itinerary/records';
import { itemGone, titleOf } from '../itinerary/saving';
import { checkSetsStand, currentAudience } from '../people/audience';
import { fixtureFollowedBy } from '../sport/fixtures/fixtures';
import { countOfPeople } from '../text/plural';
import type { Instant } from '../time/instant';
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
      checkSetsStand(records, audience) ??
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

/** A surprise waits while its fixture is off, or its trip is archived. */
function revealDueAt(records: TripRecords, id: string): Instant | undefined {
  const [item, experience] = [records.item[id], records.experience[id]];
  if (!item || !experience || findTrip(records)?.status === 'archived') return undefined;
  return fixtureFollowedBy(item, records)?.state === 'cancelled'
    ? undefined
    : revealsAt(item, experience);
}

export const surprisesToReveal = (records: TripRecords): TimedOrder[] =>
  Object.keys(records.experience).flatMap((id) => {
    const dueAt = revealDueAt(records, id);
    return dueAt === undefined ? [] : { name: 'experience.reveal', input: { id }, dueAt };
  });

const reveal = serverCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'server',
  decide(records, { id }, { now }) {
    const item = records.item[id];
    // It may have been put off since this was found to be due.
    const isDue = (revealDueAt(records, id) ?? Infinity) <= now;
    return item && isDue ? { put: [{ ...item, state: 'published' }] } : {};
  },
});

export const experienceCommands = {
  'experience.edit': edit,
  'experience.lift': lift,
  'experience.reveal': reveal,
  ...placeCommands,
};
