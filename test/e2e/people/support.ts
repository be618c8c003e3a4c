import type { Page } from '@playwright/test';

import { expect, sheet, tap } from '../support';

export const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export const tick = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name }).click();

/** From Traveller detail. */
export async function chooseFromMore(page: Page, action: string | RegExp) {
  await tap(page, 'More');
  const title = (await sheet(page).getAttribute('aria-label'))!;
  await tap(sheet(page), action);
  await expect(page.getByRole('dialog', { name: title, exact: true })).toBeHidden();
}

export const vCard = (name: string, phone: string, email = '') =>
  `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\nTEL;TYPE=CELL:${phone}\r\nEMAIL:${email}\r\nEND:VCARD\r\n`;

export async function chooseContactsFile(page: Page, ...cards: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a .vcf file');
  await (
    await chooser
  ).setFiles({ name: 'guests.vcf', mimeType: 'text/vcard', buffer: Buffer.from(cards.join('')) });
}
