import { without } from 'es-toolkit';

import { groupKey, type Key } from '../frame/keys';
import { rulesFor } from '../frame/kinds';
import { allRecords, type TripRecord, type TripRecords } from '../frame/records';
import { peopleIn, withPeople } from '../people/audience';
import { countOf, countOfPeople } from '../text/plural';
import type { GroupList } from './groups';

/** Whatever is for a group, of any kind, with the group's people named in its place. */
export function keptForItsPeople(records: TripRecords, groupId: string): TripRecord[] {
  const key = groupKey(groupId);
  const memberIds = peopleIn([key], records).map(({ id }) => id);
  const rename = (audience: Key[]): Key[] =>
    audience.includes(key) ? withPeople(without(audience, key), memberIds, records) : audience;

  return allRecords(records).flatMap((record) => {
    const kept = (rulesFor(record).mentions ?? []).reduce<TripRecord>(
      (soFar, mention) => mention.withAudience?.(soFar, rename) ?? soFar,
      record,
    );
    return kept === record ? [] : kept;
  });
}

export function describeDissolving(records: TripRecords, { group, people }: GroupList): string {
  const items = keptForItsPeople(records, group.id).filter(({ kind }) => kind === 'item').length;
  const itsItems = countOf(items, 'itinerary item');
  if (people.length === 0) {
    return items === 0 ? 'Nobody is in it.' : `Nobody is in it. It comes off ${itsItems}.`;
  }
  const kept =
    items === 0 ? 'whatever was sent to it' : `its ${itsItems}, and whatever was sent to it`;
  return `It has ${countOfPeople(people.length)}. They stay on the trip, and keep ${kept}.`;
}
