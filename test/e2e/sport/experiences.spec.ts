import { announcing } from '@/dev/samples/plan';
import { runAs } from '@/dev/samples/stage';
import { runnerFor } from '@/functions/src/runner/runnerFor';

import { expect, pushesTo, test } from '../support';
import {
  button,
  finishSheet,
  pickTime,
  savedOn,
  sheet,
  shown,
  tally,
  tap,
  textBox,
} from '../support/gestures';
import { choose, row } from '../support/itinerary';
import { setScene } from '../support/scene';

test('a surprise stays off phones, is claimed, and its waiting list moves up', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne'],
    plan: [[1, '15:10', '17:00', 'event', 'Italy v Scotland']],
  });
  const [{ page }, { page: mira }, { page: tom }] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.travellers[0]!),
    openTrip(scene.travellers[1]!),
  ]);

  await row(page, 'Italy v Scotland').click();
  await page.getByRole('tab', { name: 'Experiences' }).click();
  await tap(page, 'New experience');
  await textBox(page, 'Title').fill('Meet the captain');
  await pickTime(page, 'Starts', '17:30');
  await tap(page, 'Next: the places');
  await textBox(page, 'Places').fill('1');
  await page.getByRole('radio', { name: 'As a surprise' }).click();
  await pickTime(page, 'Reveal time', '18:00');
  await tap(page, 'Save places');
  await expect(shown(page, 'Choose a time before it starts')).toBeVisible();
  await pickTime(page, 'Reveal time', '12:00');
  await tap(page, 'Save places');
  await tap(page, /Meet the captain 0 of 1 place · A surprise until .* 12:00/);

  // Something later has reached Mira, so the surprise would have too.
  await expect
    .poll(async () => Object.keys((await runnerFor(services).read(scene.tripId)).experience))
    .toHaveLength(1);
  await runAs(services, scene.tripId, scene.owner, [announcing('Bring a scarf')]);
  await expect.poll(() => savedOn(mira)).toContain('Bring a scarf');
  expect(await savedOn(mira)).not.toContain('captain');

  await choose(page, 'Actions', 'Open the item');
  await tap(page, 'Reveal now');
  await finishSheet(page, 'Reveal it');
  await tap(page, 'Back');

  await row(mira, '1 place left').click();
  await tap(mira, 'Claim a place');
  await expect(shown(mira, 'You have a place')).toBeVisible();
  await row(tom, 'No places left').click();
  await tap(tom, 'Join the waiting list');
  await expect(shown(tom, 'You are 1st on the waiting list')).toBeVisible();
  await expect(button(page, /Tom Reyne 1st on the waiting list/)).toBeVisible();

  await tap(mira, 'Give up my place');
  await finishSheet(mira, 'Give up my place');
  await expect(shown(tom, 'You have a place')).toBeVisible();
  await expect(tally(page, '0 Waiting')).toBeVisible();
  await expect
    .poll(async () => (await pushesTo(scene.travellers[1]!.email)).map(({ title }) => title).sort())
    .toEqual(['A surprise: Meet the captain', 'You have a place: Meet the captain']);

  await tap(page, 'Add to the waiting list');
  await sheet(page).getByRole('checkbox', { name: 'Mira Holt' }).click();
  await finishSheet(page, 'Done · 1 person');
  await tap(page, /Tom Reyne/);
  await tap(sheet(page), 'Take back the place');
  await expect(shown(page, 'Tom Reyne loses it, and Mira Holt is next in line.')).toBeVisible();
  await finishSheet(page, 'Take back the place');
  await expect(shown(mira, 'You have a place')).toBeVisible();
});
