import { amara, chiara } from '@/dev/samples/people';

import {
  button,
  choose,
  dayFromNow,
  expect,
  finishSheet,
  pickDay,
  pickTime,
  row,
  sheet,
  shown,
  signIn,
  takePicture,
  tap,
  test,
  textBox,
} from '../e2e/support';

// Each phone is cut off before it edits, so that the samples stay as they are for the next picture.

test('changing the plan', async ({ openTrip }) => {
  const { page, cutOff } = await openTrip(amara);
  await tap(page, 'Trip menu');
  await takePicture(page, 'trip-menu');
  await finishSheet(page, 'Close');
  await choose(page, 'Trip menu', 'Delete trip');
  await takePicture(page, 'trip-deleting');
  await finishSheet(page, 'Close');

  await choose(page, 'Trip menu', 'View as');
  await sheet(page).getByRole('searchbox').fill('chiara');
  await sheet(page).getByRole('radio', { name: 'Chiara' }).click();
  await takePicture(page, 'view-as');
  await tap(page, 'Stop viewing');

  await choose(page, 'Trip menu', 'Edit trip');
  await takePicture(page, 'edit-trip');
  await pickDay(page, 'Start date', dayFromNow(6));
  await pickDay(page, 'End date', dayFromNow(7));
  await tap(page, 'See what changes');
  await takePicture(page, 'reschedule');
  await finishSheet(page, 'Close');
  await tap(page, 'Back');
  await finishSheet(page, 'Discard');

  await row(page, 'Coaches to the stadium').click();
  await expect(button(page, 'Open the map')).toBeVisible();
  await takePicture(page, 'item-with-supplier');
  await tap(page, 'Actions');
  await takePicture(page, 'item-actions');
  await finishSheet(page, 'Close');
  await choose(page, 'Actions', 'Repeat on other days');
  await sheet(page).getByRole('checkbox', { name: 'Day 3' }).click();
  await takePicture(page, 'item-repeat');
  await finishSheet(page, 'Close');

  await tap(page, 'Edit');
  await tap(page, 'Edit pin');
  await expect(button(page, 'Pin the centre')).toBeVisible();
  await takePicture(page, 'venue-pin');
  await finishSheet(page, 'Close');
  await pickTime(page, 'Starts', '12:00');
  await takePicture(page, 'item-clash');
  await textBox(page, 'Meeting point').fill('side entrance');
  await takePicture(page, 'item-editor-more');
  cutOff();
  await tap(page, 'Save item');
  await expect(shown(page, 'What changed')).toBeVisible();
  await takePicture(page, 'item-changed');
});

test('a small phone', async ({ openPhone }) => {
  const { page } = await openPhone({ viewport: { width: 320, height: 568 } });
  await signIn(page, chiara.email);
  await expect(button(page, /Monaco/)).toBeVisible();
  await takePicture(page, 'small-trips');
  await tap(page, /Monaco/);
  await page.getByRole('radio', { name: /^Sun/ }).click();
  await takePicture(page, 'small-itinerary');
  await tap(page, 'Add');
  await takePicture(page, 'small-item-new');
});
