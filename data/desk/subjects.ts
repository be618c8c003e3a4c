import { compact, xor } from 'es-toolkit';

import { type Kind, noRecords, type TripRecord, type TripRecords } from '../frame/records';

/** These only tell someone of a change, and are no change to them. */
const HEARSAY: Kind[] = ['notice', 'briefing', 'snooze', 'taking'];

type Pointers = Partial<Record<'id' | 'memberId' | 'itemId' | 'roomId', string>>;

/** The people and things that a record is about: a bed is about its sleeper and its room. */
function subjectIdsOf(record: TripRecord): string[] {
  const { id, memberId, itemId, roomId }: Pointers = record;
  return HEARSAY.includes(record.kind) ? [] : compact([id, memberId, itemId, roomId]);
}

/** Whatever is added, changed or gone from one version of a trip to the next. */
export function subjectsChanged(before: TripRecords, after: TripRecords): ReadonlySet<string> {
  const changed = (Object.keys(noRecords) as Kind[])
    .filter((kind) => before[kind] !== after[kind])
    .flatMap((kind) => xor<TripRecord>(Object.values(before[kind]), Object.values(after[kind])));
  return new Set(changed.flatMap(subjectIdsOf));
}
