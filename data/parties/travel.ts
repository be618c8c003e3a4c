import { compact, groupBy } from 'es-toolkit';

import { journeysOf } from '../flights/journeys';
import type { TripRecords } from '../frame/records';
import { passOf } from '../passes/passes';
import type { Pass } from '../passes/records';
import type { Member } from '../people/records';
import { selfAndWards } from './parties';

type People = [Member, ...Member[]];

/** A lead and those in their care, in sets whose travel is the same. Anyone with none is left out. */
export function travellingAlike(records: TripRecords, lead: Member): People[] {
  const { '': _grounded, ...sets } = groupBy(selfAndWards(records, lead), ({ id }) =>
    [
      ...journeysOf(records, id)
        .flat()
        .map((leg) => leg.id),
      ...(records.ownWay[id]?.ways ?? []),
    ].join(),
  );
  return Object.values(sets) as People[];
}

export const passesCarriedBy = (records: TripRecords, itemId: string, lead: Member): Pass[] =>
  compact(selfAndWards(records, lead).map(({ id }) => passOf(records, itemId, id)));
