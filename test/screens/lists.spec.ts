import { amara } from '@/dev/samples/people';

import { expect, takePicture, test } from '../e2e/support';
import { finishSheet, openSection, sheet, shown, tap } from '../e2e/support/gestures';
import { choose } from '../e2e/support/itinerary';
import { chooseWorkbook } from '../e2e/support/lists';

test('lists', async ({ openTrip }) => {
  const { page, context } = await openTrip(amara);
  async function pictureOfPdf(name: string) {
    const html = await page.locator('iframe[srcdoc]').getAttribute('srcdoc');
    const paper = await context.newPage();
    await paper.setViewportSize({ width: 700, height: 990 });
    await paper.setContent(html!);
    await takePicture(paper, name);
    await paper.close();
  }

  await openSection(page, 'People');
  await takePicture(page, 'lists-way-in');
  await choose(page, 'Trip menu', 'Lists');
  await takePicture(page, 'lists');
  await tap(page, /^Rooming list/);
  await takePicture(page, 'list-changes');
  await page.getByRole('tab', { name: 'Whole list' }).click();
  await takePicture(page, 'list');
  await tap(page, 'Send whole list');
  await takePicture(page, 'list-sending');
  await tap(sheet(page), /^PDF/);
  await pictureOfPdf('list-pdf');
  await finishSheet(page, 'Not yet');
  await tap(page, 'Back');

  await tap(page, /^Personal itineraries/);
  await takePicture(page, 'itineraries');
  await page.getByRole('searchbox').fill('Chiara Russo');
  await tap(page, /^Chiara Russo/);
  await takePicture(page, 'personal-itinerary');
  await tap(page, 'Share PDF');
  await pictureOfPdf('personal-itinerary-pdf');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Import a guest list');
  await takePicture(page, 'import-choose');
  await chooseWorkbook(page, 'guest list v4.xlsx', [
    { Guest: 'Mina Farouk', Mobile: '4.47400E+11', Allergies: '', Coach: '', Room: '', Shirt: 'M' },
    { Guest: 'Callum Reid', Mobile: '07400 555001' },
    { Guest: 'Chiara Russo', Coach: 'B', Room: '120' },
    { Guest: 'Ines Duarte', Allergies: 'No shellfish', Coach: 'C', Room: '120' },
    { Guest: 'Piet Vos', Coach: 'C', Room: '121' },
  ]);
  await expect(shown(page, 'Match the columns')).toBeVisible();
  await takePicture(page, 'import-match');
  await tap(page, 'Check the changes');
  await takePicture(page, 'import-check');
  await tap(page, 'Fix row 2');
  await takePicture(page, 'import-fix');
});
