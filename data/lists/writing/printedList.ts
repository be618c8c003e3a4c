import { organisationOf } from '../../clients/booking';
import { html } from '../../documents/html';
import { printable, type Printable, printedTable, printedTallies } from '../../documents/page';
import type { TripRecords } from '../../frame/records';
import { dotted } from '../../text/join';
import type { Instant } from '../../time/instant';
import { formatMoment } from '../../time/words';
import { tripOf } from '../../trips/trip';
import type { ListTable } from '../tables/table';

const MOST_UPRIGHT_COLUMNS = 6;
const MOST_TILES = 6;

/** "Northgate Partners · Rome Rugby Weekend". */
export const letterhead = (records: TripRecords): string =>
  dotted(organisationOf(records), tripOf(records).name);

export const asOf = (records: TripRecords, now: Instant): string =>
  `As of ${formatMoment(now, tripOf(records).timeZone)}`;

export function printedList(
  records: TripRecords,
  title: string,
  { columns, lines, totals }: ListTable,
  now: Instant,
): Printable {
  const table = printedTable(
    columns.map(({ heading }) => heading),
    lines.map(({ cells }) => cells),
  );
  return printable(
    {
      eyebrow: letterhead(records),
      title,
      detail: asOf(records, now),
      isWide: columns.length > MOST_UPRIGHT_COLUMNS,
    },
    totals.length > MOST_TILES
      ? html`${table}
          <h2>Totals</h2>
          ${printedTable(
            ['What', 'Total'],
            totals.map(({ label, value }) => [label, value]),
          )}`
      : html`${printedTallies(totals)}${table}`,
  );
}
