import { amara } from '@/dev/samples/people';

import { expect, takePicture, test } from '../e2e/support';
import { button, finishSheet, openSection, sheet, tap, textBox } from '../e2e/support/gestures';
import { choose } from '../e2e/support/itinerary';

// Each phone is cut off before it edits, so that the samples stay as they are for the next picture.

test('rooms', async ({ openTrip }) => {
  const { page, cutOff } = await openTrip(amara);
  await openSection(page, 'People');
  await tap(page, 'Rooms');
  await expect(button(page, /^Room 101/)).toBeVisible();
  cutOff();
  await takePicture(page, 'rooms');
  await tap(page, /^Room 201/);
  await takePicture(page, 'room');
  await tap(page, 'Move: Chiara Russo');
  await takePicture(page, 'room-choosing');
  await tap(sheet(page), /^Room 202/);
  await takePicture(page, 'room-swapping');
  await finishSheet(page, 'Close');
  await tap(page, /^Chiara Russo/);
  await takePicture(page, 'person-room');
  await tap(page, /Sharing wish/);
  await takePicture(page, 'person-nights');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Edit room');
  await takePicture(page, 'room-editor');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await page.getByRole('tab', { name: 'No room' }).click();
  await takePicture(page, 'rooms-waiting');
  await tap(page, 'Fill rooms');
  await takePicture(page, 'rooms-fill');
  await tap(page, 'Back');
  await tap(page, /^2 rooms with no number/);
  await textBox(page, 'Number for Twin #60').fill('201');
  await page.keyboard.press('Enter');
  await takePicture(page, 'rooms-numbers');
  await tap(page, 'Done');
  await choose(page, 'Actions', 'Add another hotel');
  await takePicture(page, 'hotel-editor');
  await tap(page, 'Back');
  await tap(page, 'Add rooms');
  await textBox(page, 'Which rooms').fill('501-512, 4 singles');
  await takePicture(page, 'rooms-adding');
});

test('groups', async ({ openTrip }) => {
  const { page } = await openTrip(amara);
  await openSection(page, 'People');
  await tap(page, 'Groups');
  await expect(button(page, /^Coach A/)).toBeVisible();
  await takePicture(page, 'groups');
  await tap(page, /^Coach A/);
  await takePicture(page, 'group');
  await tap(page, 'Move: Amara Bello');
  await takePicture(page, 'group-choosing');
  await finishSheet(page, 'Close');
  await tap(page, 'Choose people');
  await sheet(page)
    .getByRole('checkbox', { name: /^Coach B/ })
    .click();
  await takePicture(page, 'group-picker');
  await finishSheet(page, 'Close');
  await choose(page, 'Actions', 'Edit group');
  await takePicture(page, 'group-editor');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Split into groups');
  await page.getByRole('radio', { name: 'Other' }).click();
  await takePicture(page, 'groups-split');
});
