import { stageHotel } from '@/dev/samples/rooms';
import { addPeople } from '@/dev/samples/stage';

import { expect, test } from '../support';
import {
  button,
  finishSheet,
  openSection,
  savedOn,
  sheet,
  shown,
  tally,
  tap,
  textBox,
} from '../support/gestures';
import { choose, row } from '../support/itinerary';
import { setScene } from '../support/scene';

test('a package is sold and seated, and each guest sees only their own pass', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[1, '15:10', '17:00', 'event', 'Italy v Scotland']],
  });
  const [benId] = await addPeople(services, scene, [{ name: 'Ben Abara' }, { name: 'Dev Iyer' }]);
  await stageHotel(services, scene, 'Villa Flaminia', [
    ['214', 'twin', benId!, scene.travellers[0]!.memberId],
  ]);
  const [{ page }, { page: mira }] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.travellers[0]!),
  ]);

  await choose(page, 'Trip menu', 'Packages');
  await tap(page, 'New package');
  await textBox(page, 'Name').fill('Gold');
  await textBox(page, 'Number bought').fill('3');
  await textBox(page, 'What it includes').fill('Lounge access\nA programme');
  await tap(page, 'Save package');
  await tap(page, /^Gold/);
  await tap(page, 'Add people');
  await sheet(page).getByRole('checkbox', { name: 'Select all 4' }).click();
  await expect(button(page, 'Choose 1 fewer')).toBeDisabled();
  await sheet(page).getByRole('checkbox', { name: 'Mira Holt' }).click();
  await finishSheet(page, 'Done · 3 people');
  await expect(tally(page, '0 Left')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openSection(page, 'People');
  await tap(page, /Mira Holt/);
  await tap(page, 'None yet Package');
  await sheet(page).getByRole('radio', { name: 'Gold' }).click();
  await expect(shown(page, 'Gold was bought for 3, and that would make 4')).toBeVisible();
  await tap(page, /^Swap with/);
  await page.getByRole('radio', { name: 'Amara Bello' }).click();
  await tap(page, 'Save package');
  await expect(button(page, 'Gold Package')).toBeVisible();
  await tap(page, 'Back');
  await openSection(page, 'Itinerary');

  await choose(mira, 'Trip menu', 'Your package');
  await expect(shown(mira, 'A programme')).toBeVisible();

  await row(page, 'Italy v Scotland').click();
  await page.getByRole('tab', { name: 'Passes' }).click();
  await tap(page, 'Add seats');
  await textBox(page, 'Seats held').fill('Block 7B, row 22, seats 1-4, 4');
  await textBox(page, 'Gate').fill('14');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await tap(page, 'Save seats');
  await expect(shown(page, 'Block 7B, row 22, seat 4 would be held twice')).toBeVisible();
  await textBox(page, 'Seats held').fill('Block 7B, row 22, seats 1-4');
  await tap(page, 'Save seats');
  await tap(page, '4 people have no pass');
  await expect(shown(page, 'No seat for Amara Bello')).toBeVisible();
  await tap(page, 'Give 3 passes');
  await tap(page, 'Give pass: Amara Bello');
  await finishSheet(page, /seat 4/);

  await tap(mira, /^Block 7B, row 22, seat 2/);
  await expect(tally(mira, 'Gate 14')).toBeVisible();
  const code = mira.getByRole('img', { name: 'QR code of the ticket reference' });
  await expect(code).toBeHidden();

  await tap(page, /^Gold .* 4 \/ 4$/);
  await tap(page, /^2 Row 22 Mira Holt/);
  await tap(page, /Ticket reference$/);
  await textBox(page, 'Reference').fill('OLIMPICO-2\nOLIMPICO-3\nOLIMPICO-4');
  await tap(page, 'Save 3 references');
  await expect(code).toBeVisible();
  await tap(page, 'Swap');
  await sheet(page).getByRole('radio', { name: 'Dev Iyer' }).click();
  await expect(shown(mira, 'Ticket reference OLIMPICO-3')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Hand over to Mira Holt');
  await expect(shown(mira, 'Ticket or wristband handed over')).toBeVisible();
  await expect
    .poll(async () => (await savedOn(mira)).match(/OLIMPICO-\d/g))
    .toEqual(['OLIMPICO-3']);

  await tap(page, /^3 Row 22 Mira Holt/);
  await tap(page, 'Take back');
  await expect(shown(page, /Collect 1 ticket already handed over/)).toBeVisible();
  await expect(code).toBeHidden();
});
