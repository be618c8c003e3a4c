import { without } from 'es-toolkit';

import type { Key } from '../frame/keys';
import { rulesFor } from '../frame/kinds';
import { listRecords, type TripRecord, type TripRecords } from '../frame/records';
import { listAudienceMembers, withPeople } from '../people/audience';
import { countOf } from '../text/plural';

/** Whatever is for a named set such as a group, of any kind, with its people named in its place. */
export function keptForItsPeople(records: TripRecords, key: Key): TripRecord[] {
  const memberIds = listAudienceMembers([key], records).map(({ id }) => id);
  const rename = (audience: Key[]): Key[] =>
    audience.includes(key) ? withPeople(without(audience, key), memberIds, records) : audience;

  return listRecords(records).flatMap((record) => {
    const kept = (rulesFor(record).mentions ?? []).reduce<TripRecord>(
      (soFar, mention) => mention.withAudience?.(soFar, rename) ?? soFar,
      record,
    );
    return kept === record ? [] : kept;
  });
}

export function describeDissolving(people: number, items: number): string {
  const itsItems = countOf(items, 'itinerary item');
  if (people === 0)
    return items === 0 ? 'Nobody is in it.' : `Nobody is in it. It comes off ${itsItems}.`;
  const kept = items === 0 ? '' : `its ${itsItems} and `;
  return `Everyone in it stays on the trip, and keeps ${kept}whatever was sent to it.`;
}
