import { partition, sortBy } from 'es-toolkit';

import { keysGoingTo } from '../experiences/claims';
import { endOf, getDestinationSide } from '../flights/facts';
import { legsInOrder } from '../flights/journeys';
import type { Leg } from '../flights/records';
import { legName } from '../flights/words';
import { EVERYONE, type Key } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { dueAt } from '../itinerary/schedule';
import { isForEveryone, namedSets } from '../people/audience';
import { HOUR, type Instant } from '../time/instant';
import { formatDay } from '../time/words';
import { getLegAudience } from './occasions';
import type { Headcount } from './records';
import { firstItemFor, itemsToCome } from './suggestions';

/** Some people who can be counted in one tap, with the label suggested for them. */
type CountChoice = Pick<Headcount, 'audience' | 'label' | 'occasionId'> & { name: string };

const SOON = 3 * HOUR;
const MOST_ABOVE_GROUPS = 2;

const countChoiceOf = (name: string, audience: Key[], coming: Item[]): CountChoice => ({
  name,
  audience,
  label: firstItemFor(audience, coming)?.title ?? 'Is everyone here?',
  occasionId: null,
});

type Occasion = CountChoice & { at: Instant };

const itemOccasion = (item: Item): Occasion => ({
  name: item.title,
  label: item.title,
  audience: item.audience,
  occasionId: item.id,
  at: dueAt(item),
});

function legOccasion(leg: Leg): Occasion {
  const name = `Flight ${legName(leg)}, ${formatDay(leg.date, 'short')}`;
  const { at } = endOf(leg, getDestinationSide(leg));
  const audience = getLegAudience(leg);
  return { name, label: name, audience, occasionId: leg.id, at: at ?? Date.parse(leg.date) };
}

/** Everyone, then what is about to happen, the groups, and what is further off. */
export function countChoices(records: TripRecords, now: Instant): CountChoice[] {
  const coming = itemsToCome(records.item, now).map((item) => ({
    ...item,
    audience: keysGoingTo(item, records),
  }));
  const occasions = [...coming.map(itemOccasion), ...legsInOrder(records).map(legOccasion)].filter(
    ({ audience }) => !isForEveryone(audience),
  );
  const distance = ({ at }: { at: Instant }): number => Math.abs(at - now);
  const [soon, later] = partition(
    sortBy(occasions, [distance]),
    (occasion, index) => index < MOST_ABOVE_GROUPS && distance(occasion) <= SOON,
  );
  return [
    countChoiceOf('Everyone', [EVERYONE], coming),
    ...soon,
    ...namedSets(records).map(({ key, name }) => countChoiceOf(name, [key], coming)),
    ...later,
  ];
}
