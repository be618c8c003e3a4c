import { fileNameFrom } from '@/data/documents/page';
import type { TripRecords } from '@/data/frame/records';
import { changesTable, type LineChange } from '@/data/lists/sent/changes';
import type { TripList } from '@/data/lists/tables/table';
import { letterhead, printedList } from '@/data/lists/writing/printedList';
import { dotted } from '@/data/text/join';
import { dayAt } from '@/data/time/zoned';
import { tripOf } from '@/data/trips/trip';
import { sharePdf } from '@/device/printing';
import { shareFile } from '@/device/sharing';

export type ListFormat = 'xlsx' | 'csv' | 'pdf';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The whole list, or just these changes to it. */
export async function shareList(
  records: TripRecords,
  list: TripList,
  format: ListFormat,
  changes?: LineChange[],
): Promise<void> {
  const table = changes ? changesTable(list.table(), changes) : list.table();
  const title = dotted(changes ? `${list.title} changes` : list.title, list.subject?.name);
  if (format === 'pdf') return sharePdf(printedList(records, title, table, Date.now()));

  const { csvOf, workbookOf } = await import('@/data/lists/fileFormats');
  const name = `${fileNameFrom(title, letterhead(records))} ${dayAt(Date.now(), tripOf(records).timeZone)}.${format}`;
  return shareFile(
    format === 'csv'
      ? { name, mimeType: 'text/csv', text: csvOf(table) }
      : { name, mimeType: XLSX, bytes: workbookOf(table, list.title) },
  );
}
