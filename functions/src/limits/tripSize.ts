import { sumBy } from 'es-toolkit';

import { listTable, type TripRecords } from '@/data/frame/records';
import { type Refusal, refuse } from '@/data/frame/refusal';

/** A full trip has about 5,000, and 20,000 if everyone answers every question allowed. */
export const MAX_RECORDS = 100_000;

const countRecords = (records: TripRecords): number =>
  sumBy(Object.values(records), (table) => listTable(table).length);

/** A full trip still takes whatever does not make it larger. */
export function checkTripSize(before: TripRecords, after: TripRecords): Refusal | undefined {
  const size = countRecords(after);
  return size > MAX_RECORDS && size > countRecords(before)
    ? refuse('This trip cannot hold any more. Delete something that it no longer needs.')
    : undefined;
}
