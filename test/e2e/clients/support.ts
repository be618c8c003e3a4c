import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';

import type { Order } from '@/data/frame/commands';
import type { Day } from '@/data/time/day';
import type { Planned } from '@/dev/samples/plan';

/** The kinds of record about one person in a phone's saved copy. */
export async function savedKindsOf(page: Page, { memberId }: { memberId: string }) {
  const rows = await page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, row]) =>
      key.includes('/records/') ? String(row) : [],
    ),
  );
  const records = rows.flatMap(
    (row) => JSON.parse(row) as { kind: string; id: string; memberId?: string }[],
  );
  return uniq(
    records
      .filter((record) => [record.id, record.memberId].includes(memberId))
      .map(({ kind }) => kind),
  ).sort();
}

export const MATCH: Planned = [2, '15:10', '17:00', 'event', 'Italy v Scotland'];

export const flying = (number: string, date: Day, memberIds: string[]): Order => ({
  name: 'leg.add',
  input: { number, date, direction: 'in', memberIds, typed: {} },
});
