import { read, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import { readFile } from 'node:fs/promises';

import { MINUTE } from '@/data/time/instant';
import { runAs } from '@/dev/samples/stage';

import { guestRows } from '../support/guestRows';
import { expect, mailTo, test } from './support';
import {
  button,
  finishSheet,
  openSection,
  pickDay,
  sheet,
  shown,
  tally,
  tap,
  textBox,
} from './support/gestures';
import { choose } from './support/itinerary';
import { chooseFile, chooseWorkbook } from './support/lists';
import { newAddress, setScene } from './support/scene';

async function sendAs(page: Page, format: RegExp) {
  const download = page.waitForEvent('download');
  await tap(sheet(page), format);
  const file = await readFile(await (await download).path());
  await finishSheet(page, 'Mark as sent');
  return file;
}

test('500 rows come in, then a changed version, and the hotel gets its list and then the changes @large', async ({
  openTrip,
  services,
}) => {
  test.slow();
  const { owner, trip } = await setScene(services);
  const guests = guestRows(499, trip);
  const amara = { Name: 'Bello, Amara', Email: owner.email };
  const { page, cutOff } = await openTrip(owner);
  const countSpreadsheetChunks = () =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => /\/fileFormats-/.test(name))
          .length,
    );

  await choose(page, 'Trip menu', 'Import a guest list');
  expect(await countSpreadsheetChunks()).toBe(0);
  await chooseWorkbook(page, 'guest list v1.xlsx', [...guests, amara]);
  await expect(shown(page, 'guest list v1.xlsx · 500 rows')).toBeVisible();
  expect(await countSpreadsheetChunks()).toBe(1);
  await tap(page, 'Check the changes');
  await expect(tally(page, '499 New')).toBeVisible();
  await tap(page, 'Save 499 changes');
  // The browser receives thousands of documents, which is slow on a busy machine.
  await expect(shown(page, 'Saved 499 changes')).toBeVisible({ timeout: 3 * MINUTE });

  await openSection(page, 'People');
  await choose(page, 'Trip menu', 'Lists');
  await tap(page, /^Rooming list/);
  await tap(page, 'Send list');
  const rooming = utils.sheet_to_json(read(await sendAs(page, /^Excel/)).Sheets['Rooming list']!);
  expect(rooming[0]).toMatchObject({
    Name: 'Alex Maas',
    Room: '0100',
    'Room type': 'Twin',
    Nights: 3,
  });
  expect(rooming).toContainEqual(expect.objectContaining({ Name: 'Total: Guests', Room: 499 }));
  await expect(shown(page, /No changes since$/)).toBeVisible();
  await tap(page, 'Back');

  const [, moved, damaged, ...rest] = guests;
  await tap(page, 'Import a guest list');
  await chooseWorkbook(page, 'guest list v2.xlsx', [
    { ...moved, Room: '0900', Diet: 'No shellfish' },
    { ...damaged, Mobile: '4.47400E+11' },
    { Name: 'Zoë Ångström', Room: '0100' },
    ...rest,
    amara,
  ]);
  await tap(page, 'Check the changes');
  await expect(shown(page, 'Dietary: none → No shellfish · Room 0100 → 0900')).toBeVisible();
  await expect(shown(page, '497 unchanged')).toBeVisible();
  await expect(shown(page, 'That is 1 person too many: a trip takes 500')).toBeVisible();

  await tap(page, /^1 person is no longer in the file/);
  await sheet(page).getByRole('checkbox', { name: 'Alex Maas' }).click();
  await tap(sheet(page), /^Done/);
  await finishSheet(page, 'Remove');
  await expect(button(page, 'Save 2 changes, skip 1 row')).toBeEnabled();
  await tap(page, 'Fix row 3');
  await expect(shown(page, /^A spreadsheet has rounded it/)).toBeVisible();
  await textBox(page, 'Phone number').fill('07400 999111');
  await finishSheet(page, 'Use this');
  await tap(page, 'Save 3 changes');

  await tap(page, /^Rooming list.*3 changes/);
  cutOff();
  await tap(page, 'Send changes');
  const lines = String(await sendAs(page, /^CSV/)).split('\r\n');
  expect(lines.slice(1, 5)).toEqual([
    expect.stringMatching(/^Added,Zoë Ångström,"=""0100"""/),
    expect.stringMatching(/^Changed,Alex Mabs,.*Room: 0100 → 0900/),
    expect.stringMatching(/^Dropped,Alex Maas,"=""0100"""/),
    expect.stringMatching(/^,+$/),
  ]);
  await expect(shown(page, /No changes since$/)).toBeVisible();
});

test('pasted rows are matched by hand, and a guest with no app gets an itinerary', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    travellers: ['Sam Taylor'],
    plan: [[1, '19:30', '22:00', 'meal', 'Dinner <b>al fresco</b>', { meetPoint: 'the lobby' }]],
  });
  const email = newAddress('Sam');
  const { page } = await openTrip(owner);

  await choose(page, 'Trip menu', 'Lists');
  await tap(page, 'Import a guest list');
  await textBox(page, 'Or paste rows').fill(`Name\tEmail\tDoor\nSam Taylor\t${email}\t0412`);
  await tap(page, 'Use these rows');
  await tap(page, /^Door/);
  await sheet(page).getByRole('searchbox').fill('Room');
  await sheet(page).getByRole('radio', { name: 'Room', exact: true }).click();
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Check the changes');
  await tap(page, 'Back');
  await textBox(page, 'Hotel for these rooms').fill('Villa Flaminia');
  await tap(page, 'Check the changes');
  await expect(shown(page, 'Same name as someone here')).toBeVisible();
  await tap(page, 'Fix row 2');
  await sheet(page).getByRole('radio', { name: 'Someone new' }).click();
  await tap(page, 'Save 1 change');

  await tap(page, /^Personal itineraries/);
  await tap(page, /^Sam Taylor Not on the app/);
  await tap(page, 'Share PDF');
  await expect(page.frameLocator('iframe[title^="Sam Taylor"]').locator('body')).toContainText(
    'Dinner <b>al fresco</b>',
  );
  await tap(page, 'E-mail it');
  await finishSheet(page, 'Send');
  await expect
    .poll(async () => JSON.stringify(await mailTo(email)))
    .toMatch(/Villa Flaminia.*Room 0412.*19:30.*Meet at the lobby/);
});

test('a Mac Roman file is imported in the selected encoding', async ({ openTrip, services }) => {
  const { page } = await openTrip((await setScene(services)).owner);

  await choose(page, 'Trip menu', 'Import a guest list');
  await chooseFile(page, 'guests.csv', iconv.encode('Name\rRené Müller', 'macintosh'));
  await tap(page, /^Check the accents/);
  await sheet(page).getByRole('radio', { name: 'René, Müller' }).click();
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Check the changes');
  await tap(page, 'Save 1 change');

  await openSection(page, 'People');
  await expect(shown(page, 'René Müller')).toBeVisible();
});

test('an ambiguous date is resolved with the date picker', async ({ openTrip, services }) => {
  const year = new Date().getFullYear() + 1;
  const { owner } = await setScene(services, {
    startDate: `${year}-03-15`,
    endDate: `${year}-03-20`,
  });
  const { page } = await openTrip(owner);

  await choose(page, 'Trip menu', 'Import a guest list');
  await textBox(page, 'Or paste rows').fill(`Name,Flight,Date\nMira Holt,BA552,03/04/${year}`);
  await tap(page, 'Use these rows');
  await tap(page, 'Check the changes');
  await tap(page, 'Fix row 2');
  await expect(shown(page, /It could be \w+ 3 Apr or \w+ 4 Mar/)).toBeVisible();
  await pickDay(page, 'Arrival date', `${year}-03-04`);
  await finishSheet(page, 'Use this');

  await expect(shown(page, /BA ?552 on .*4 Mar/)).toBeVisible();
});

test('a larger room and a new host are saved after consent', async ({ openTrip, services }) => {
  const { owner, tripId } = await setScene(services);
  await runAs(services, tripId, owner, [
    {
      name: 'booking.edit',
      input: { from: {}, to: { clientType: 'corporate', organisation: 'Northgate' } },
    },
  ]);
  const { page } = await openTrip(owner);
  async function previewRows(rows: string) {
    await choose(page, 'Trip menu', 'Import a guest list');
    await chooseFile(page, 'guests.csv', Buffer.from(rows));
    await tap(page, 'Check the changes');
  }
  await previewRows('Name,Room\nCallum Reid,214');
  await tap(page, 'Save 1 change');
  await expect(shown(page, 'Saved 1 change')).toBeVisible();

  const secondVersion = 'Name,Room,Host\nCallum Reid,214,\nMira Holt,214,Callum Reid';
  await previewRows(secondVersion);
  await expect(tally(page, '1 To fix')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Make space for them' }).click();
  await page.getByRole('checkbox', { name: 'Let Callum Reid host' }).click();
  await tap(page, 'Save 1 change');

  await previewRows(secondVersion);
  await expect(shown(page, '2 unchanged')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
