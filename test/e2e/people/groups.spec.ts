import { stageHotel } from '@/dev/samples/rooms';
import { addPeople } from '@/dev/samples/stage';

import { expect, test } from '../support';
import {
  button,
  finishSheet,
  openSection,
  sheet,
  shown,
  tally,
  tap,
  textBox,
} from '../support/gestures';
import { choose, row } from '../support/itinerary';
import { setScene } from '../support/scene';

test('coaches keep room-mates together, and the itinerary follows a move', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[1, '09:00', null, 'transfer', 'Early coach']],
  });
  const [benId] = await addPeople(services, scene, [{ name: 'Ben Abara' }, { name: 'Ola Berg' }]);
  await stageHotel(services, scene, 'Villa Flaminia', [
    ['214', 'twin', scene.owner.memberId, benId!],
  ]);
  const [{ page }, { page: mira }] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.travellers[0]!),
  ]);

  await openSection(page, 'People');
  await tap(page, /^Groups/);
  await tap(page, 'Split into groups');
  await textBox(page, 'Places in each').fill('3');
  await tap(page, 'Save 2 groups');
  await expect(tally(page, '2 Groups')).toBeVisible();
  await expect(button(page, 'Coach A Amara Bello and Ben Abara 2 / 3')).toBeVisible();

  await tap(page, 'New group');
  await textBox(page, 'Name').fill('coach a');
  await tap(page, 'Save group');
  await expect(shown(page, 'There is already a group called Coach A')).toBeVisible();
  await textBox(page, 'Name').fill('Golfers');
  await textBox(page, 'Places').fill('2');
  await tap(page, 'Save group');
  await tap(page, /^Golfers/);
  await tap(page, 'Choose people');
  await sheet(page).getByRole('checkbox', { name: 'Coach B · 2' }).click();
  await sheet(page).getByRole('checkbox', { name: 'Ben Abara' }).click();
  await expect(button(page, 'Choose 1 fewer')).toBeDisabled();
  await sheet(page).getByRole('checkbox', { name: 'Ola Berg' }).click();
  await finishSheet(page, 'Done · 2 people');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openSection(page, 'Itinerary');
  await row(page, 'Early coach').click();
  await tap(page, 'Edit');
  await tap(page, /^More/);
  await page.getByRole('radio', { name: 'Chosen people' }).click();
  await sheet(page).getByRole('checkbox', { name: 'Coach A · 2' }).click();
  await finishSheet(page, 'Done · 2 people');
  await expect(row(mira, 'Early coach')).toBeVisible();
  await tap(page, 'Save item');
  await expect(row(mira, 'Early coach')).toBeHidden();

  await tap(page, 'Back');
  await openSection(page, 'People');
  await tap(page, /Mira Holt/);
  await tap(page, 'Coach B · Golfers Groups');
  await sheet(page).getByRole('checkbox', { name: 'Coach A' }).click();
  await expect(button(page, 'Coach A · Golfers Groups')).toBeVisible();
  await expect(row(mira, 'Early coach')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, /^Groups/);
  await tap(page, /^Coach A/);
  await choose(page, 'Actions', 'Delete group');
  await expect(shown(page, /keeps its 1 itinerary item/)).toBeVisible();
  await finishSheet(page, 'Delete');

  await openSection(mira, 'People');
  await tap(mira, /Mira Holt/);
  await expect(shown(mira, 'Golfers')).toBeVisible();
  await tap(mira, 'Back');
  await openSection(mira, 'Itinerary');
  await expect(row(mira, 'Early coach')).toBeVisible();
});
