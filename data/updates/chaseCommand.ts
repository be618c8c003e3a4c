import { serverCommand } from '../frame/command';
import { refuse } from '../frame/refusal';
import type { Notice } from '../notices/records';
import { tripOf } from '../trips/trip';
import { chaseText } from './chaseWords';
import { chasing, pushableOn } from './chasing';
import { countClosed, whichCount } from './counts';
import { postedBy } from './posted';
import { hasTheApp } from './recipients';
import { stillMissing } from './roll';

export const chaseMissing = serverCommand({
  input: whichCount,
  who: 'admin',
  gather: (outside, { headcountId }, records) =>
    Promise.all([outside.answers(headcountId), pushableOn(outside, records, 'headcounts')]),
  decide(records, { headcountId }, context) {
    // Not by an alias, under which the answers would have been looked for in vain.
    const count = records.headcount[headcountId];
    if (!count) return refuse('That count is still catching up. Try again.');
    if (count.closedAt !== null) return countClosed;
    const [answers, pushable] = context.facts;
    const missing = stillMissing(count, records, answers).filter(
      ({ id }) => id !== context.actor.id,
    );
    if (missing.length === 0) return refuse('Nobody else is missing');

    const { put, alerts } = chasing(records, missing, {
      id: count.id,
      pushable,
      at: context.now,
      topic: 'headcounts',
      title: `We are waiting for you: ${tripOf(records).name}`,
      body: chaseText(count, context.actor),
    });
    // One for each person, however often they are chased.
    const notices = missing.filter(hasTheApp).map(({ id: memberId }): Notice => ({
      kind: 'notice',
      ...postedBy(context),
      id: `${memberId}-chased`,
      memberId,
      topic: 'chased',
      label: count.label,
    }));
    return { put: [...put, ...notices], alerts };
  },
});
