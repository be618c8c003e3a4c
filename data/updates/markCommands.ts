import { partition } from 'es-toolkit';
import { z } from 'zod';

import { type Context, offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import type { Changes, TripRecords } from '../frame/records';
import type { Refusal } from '../frame/refusal';
import { requiredText } from '../text/schemas';
import { countClosed, countGone, findCount, whichCount } from './counts';
import { type Presence, presences, type Sighting } from './records';
import { marksIn } from './roll';

export const excuseSchema = z.object({ reason: requiredText(100, 'Say why they are excused') });

const whichMark = whichCount.extend({ memberId: recordIdSchema, presence: z.enum(presences) });

const deeds: Record<Presence, string> = {
  here: 'Tick off',
  away: 'Mark as away:',
  excused: 'Excuse',
};

/** A closed count still takes what was marked before it closed. */
function changingMarks(
  records: TripRecords,
  { headcountId, memberId }: z.infer<typeof whichMark>,
  { madeAt, newId }: Context,
  change: (sightings: Sighting[]) => Sighting[],
): Changes | Refusal {
  const count = findCount(records, headcountId);
  if (!count) return countGone;
  if (madeAt > (count.closedAt ?? Infinity)) return countClosed;
  if (!records.member[memberId]) return {};

  // Someone whose two rows were merged can have two.
  const held = marksIn(records.marks, count.id).filter((marks) => marks.memberId === memberId);
  const filed = records.closedRoll[count.id]?.lines.find((line) => line.memberId === memberId);
  const [{ id } = { id: newId() }, ...spare] = held;
  const before = held.length > 0 ? held.flatMap(({ sightings }) => sightings) : filed?.marks;
  const sightings = change(before ?? []);
  return {
    put: [{ kind: 'marks', id, headcountId: count.id, memberId, sightings }],
    remove: spare,
  };
}

const without = (sightings: Sighting[], by: string, presence: Presence): Sighting[] =>
  sightings.filter((each) => each.by !== by || each.presence !== presence);

const mark = offlineCommand({
  input: z.discriminatedUnion('presence', [
    whichMark.extend({ presence: z.enum(['here', 'away']) }),
    whichMark.extend({ presence: z.literal('excused'), ...excuseSchema.shape }),
  ]),
  who: 'admin',
  decide(records, input, context) {
    const { headcountId: _count, memberId: _member, ...said } = input;
    const sighting: Sighting = { ...said, by: context.actor.id, at: context.madeAt };
    return changingMarks(records, input, context, (before) => [
      ...without(before, sighting.by, sighting.presence),
      sighting,
    ]);
  },
  describe: (records, input) => ({
    title: `${deeds[input.presence]} ${records.member[input.memberId]?.name}`,
    typed: input.presence === 'excused' ? [{ label: 'Reason', text: input.reason }] : [],
  }),
});

/** Takes back one admin's mark, so that whatever was known before it stands again. */
const unmark = offlineCommand({
  input: whichMark.extend({ by: recordIdSchema }),
  who: 'admin',
  decide: (records, input, context) =>
    changingMarks(records, input, context, (before) => {
      const [since, earlier] = partition(
        before,
        ({ at }) => at > context.madeAt && input.by !== context.actor.id,
      );
      return [...without(earlier, input.by, input.presence), ...since];
    }),
  describe: (records, { memberId }) => ({
    title: `Undo the mark on ${records.member[memberId]?.name}`,
    typed: [],
  }),
});

export const markCommands = { 'headcount.mark': mark, 'headcount.unmark': unmark };
