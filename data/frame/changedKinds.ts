import { isEqual, memoize } from 'es-toolkit';

import { byTablesRead } from './byTablesRead';
import { hasRedaction } from './kinds';
import type { Kind, Table, TripRecords } from './records';
import { getDistribution } from './redaction';

/** Creates a view of the distributions of `kind`, cached until a table that it reads changes. */
const getDistributionView = memoize((kind: Kind) =>
  byTablesRead((records) => {
    const tableRecords = Object.values<Table[string]>(records[kind]);
    const distributions = tableRecords.map((record) => getDistribution(record, records));
    return {
      hasCurrentReaders: distributions.every(({ readers }, index) =>
        isEqual(readers, tableRecords[index]?.readers),
      ),
      copies: distributions.map(({ copies }) => copies),
    };
  }),
);

function isKindUnchanged(kind: Kind, stored: TripRecords, decided: TripRecords): boolean {
  if (stored[kind] !== decided[kind]) return false;
  const getView = getDistributionView(kind);
  if (!hasRedaction(kind)) return getView(decided).hasCurrentReaders;
  const storedView = getView(stored);
  const decidedView = getView(decided);
  return decidedView.hasCurrentReaders && isEqual(storedView.copies, decidedView.copies);
}

/** Returns the kinds whose documents may differ between `stored` and `decided`. */
export const getChangedKinds = (stored: TripRecords, decided: TripRecords): Kind[] =>
  (Object.keys(decided) as Kind[]).filter((kind) => !isKindUnchanged(kind, stored, decided));
