import { utils, write } from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { tap } from './gestures';

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function chooseWorkbook(page: Page, name: string, rows: object[]) {
  const buffer = write(utils.book_new(utils.json_to_sheet(rows), 'Guests'), { type: 'buffer' });
  await chooseFile(page, name, buffer);
}
