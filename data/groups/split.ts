import { cloneDeep, intersection, maxBy, sortBy, union } from 'es-toolkit';
import { z } from 'zod';

import type { TripRecords } from '../frame/records';
import { partyOf } from '../parties/parties';
import type { Roster } from '../people/access';
import { audienceSchema, listAudienceMembers } from '../people/audience';
import { byName } from '../people/members';
import { roomMates } from '../rooms/beds';
import { bedsOf } from '../rooms/nights';
import { nameKey } from '../text/sameName';
import { requiredText } from '../text/schemas';
import type { NewGroup } from './commands';
import { type GroupList, groupLists } from './groups';
import { typedPlacesSchema } from './schema';
import { seriesOf } from './series';
import { setsWhoStayTogether } from './together';

export const splitSchema = z.object({
  word: requiredText(50, 'Say what to call them'),
  places: typedPlacesSchema,
  audience: audienceSchema,
  dealsAfresh: z.boolean(),
});

type Split = z.output<typeof splitSchema>;

export const groupsInSeries = (roster: Roster, word: string): GroupList[] =>
  groupLists(roster).filter(({ group }) => seriesOf(group) === nameKey(word));

/** Coaches have letters and the rest have numbers, unless the series has begun otherwise. */
function nameMaker(records: TripRecords, word: string): () => string {
  const taken = new Set(Object.values(records.group).map(({ name }) => nameKey(name)));
  const [first] = groupsInSeries(records, word);
  const isLettered = first ? /\D$/.test(first.group.name) : nameKey(word) === 'coach';
  const letters = isLettered ? 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' : '';
  let made = 0;
  return function next(): string {
    const name = `${word} ${letters[made++] ?? made}`;
    return taken.has(nameKey(name)) ? next() : name;
  };
}

/** The whole series as it would stand, in as few groups as it takes and as even as they can be. */
export function proposeSplit(
  records: TripRecords,
  { word, places, audience, dealsAfresh }: Split,
): NewGroup[] {
  const chosen = new Set(byName(listAudienceMembers(audience, records)).map(({ id }) => id));
  const standing = groupsInSeries(records, word).map(({ group: { name, capacity }, people }) => ({
    name,
    capacity,
    standsAlone: false,
    memberIds: people.map(({ id }) => id).filter((id) => !(dealsAfresh && chosen.has(id))),
  }));
  const seatOf = new Map(
    standing.flatMap(({ memberIds }, index) => memberIds.map((id) => [id, index])),
  );
  const sets = setsWhoStayTogether(records, union([...chosen], [...seatOf.keys()]), {
    within: 'seats',
    most: places,
  });
  const spare = ({ capacity, memberIds }: NewGroup): number =>
    (capacity ?? places) - memberIds.length;

  function deal(atLeast: number, choose: (roomy: NewGroup[]) => NewGroup | undefined): NewGroup[] {
    const groups: NewGroup[] = cloneDeep(standing);
    const nextName = nameMaker(records, word);
    function open(): NewGroup {
      const group = { name: nextName(), capacity: places, standsAlone: false, memberIds: [] };
      groups.push(group);
      return group;
    }
    while (groups.length < atLeast) open();

    for (const set of sortBy(sets, [(each) => Number(!each.some((id) => seatOf.has(id)))])) {
      const dealt = set.filter((id) => !seatOf.has(id));
      if (dealt.length === 0) continue;
      const roomy = groups.filter((group) => spare(group) >= dealt.length);
      const [withMates] = intersection(
        set.flatMap((id) => groups[seatOf.get(id) ?? -1] ?? []),
        roomy,
      );
      (withMates ?? choose(roomy) ?? open()).memberIds.push(...dealt);
    }
    return groups;
  }

  const tight = deal(0, ([first]) => first);
  const even = deal(tight.length, (roomy) => maxBy(roomy, spare));
  return even.length > tight.length ? tight : even;
}

/** Those whom a split would part from a room-mate or their party, as it must when there is no place beside them. */
export function partedBy(records: TripRecords, groups: NewGroup[]): string[] {
  const groupOf = new Map(groups.flatMap((group) => group.memberIds.map((id) => [id, group])));
  return [...groupOf].flatMap(([id, group]) => {
    const mates = bedsOf(records, id).flatMap(({ roomId }) => roomMates(records, roomId, id));
    return [...mates, ...partyOf(records, id)].some(
      (mate) => (groupOf.get(mate.id) ?? group) !== group,
    )
      ? id
      : [];
  });
}
