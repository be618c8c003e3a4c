import { isEqual, memoize } from 'es-toolkit';

import { byTablesRead } from './byTablesRead';
import { hasRedaction } from './kinds';
import type { Kind, Table, TripRecords } from './records';
import { getDistribution } from './redaction';

/** Creates a cached check that every record of `kind` has up-to-date `readers` and no redacted copies. */
const getReadersCheck = memoize((kind: Kind) =>
  byTablesRead((records) =>
    Object.values<Table[string]>(records[kind]).every((record) => {
      const { readers, copies } = getDistribution(record, records);
      return copies.size === 0 && isEqual(readers, record.readers);
    }),
  ),
);

function isKindUnchanged(kind: Kind, stored: TripRecords, decided: TripRecords): boolean {
  if (stored[kind] !== decided[kind]) return false;
  const checkReaders = getReadersCheck(kind);
  // Copies that exist only in `stored` must be deleted.
  if (hasRedaction(kind) && !checkReaders(stored)) return false;
  return checkReaders(decided);
}

/** Returns the kinds whose documents may differ between `stored` and `decided`. */
export const getChangedKinds = (stored: TripRecords, decided: TripRecords): Kind[] =>
  (Object.keys(decided) as Kind[]).filter((kind) => !isKindUnchanged(kind, stored, decided));
