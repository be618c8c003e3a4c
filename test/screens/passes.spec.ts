import { amara, chiara } from '@/dev/samples/people';

import { takePicture, test } from '../e2e/support';
import { button, finishSheet, sheet, tap, textBox } from '../e2e/support/gestures';
import { choose, row } from '../e2e/support/itinerary';

// Each phone is cut off before it edits, so that the samples stay as they are for the next picture.

test('passes', async ({ openTrip }) => {
  const { page, cutOff } = await openTrip(amara);
  await row(page, 'Italy v Scotland').click();
  await page.getByRole('tab', { name: 'Passes' }).click();
  await takePicture(page, 'passes');
  cutOff();
  await button(page, /^Give pass/)
    .first()
    .click();
  await takePicture(page, 'pass-giving');
  await finishSheet(page, 'Close');
  await tap(page, 'Seat everyone');
  await takePicture(page, 'seat-everyone');
  await tap(page, 'Back');

  await tap(page, /^Gold/);
  await button(page, /^Hand over to/)
    .first()
    .click();
  await takePicture(page, 'seats');
  await tap(page, /^9 Row 22/);
  await takePicture(page, 'seat');
  await tap(page, /Ticket reference$/);
  await textBox(page, 'Reference').fill('OL-88309\nOL-88310\nOL-88311');
  await takePicture(page, 'seat-references');
  await tap(page, 'Save 3 references');
  await tap(page, 'Back');
  await tap(page, 'Add seats');
  await textBox(page, 'Seats held').fill('Block 7B, rows 24-25, seats 1-12');
  await takePicture(page, 'seats-editor');
});

test('packages and places', async ({ openTrip }) => {
  const { page } = await openTrip(amara);
  await row(page, 'Pitchside').click();
  await button(page, 'Open the map').waitFor();
  await takePicture(page, 'experience');
  await tap(page, /12 of 12 places/);
  await takePicture(page, 'places');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await takePicture(page, 'experience-row');
  await row(page, 'Italy v Scotland').click();
  await page.getByRole('tab', { name: 'Experiences' }).click();
  await takePicture(page, 'experiences');
  await tap(page, /Nightcap/);
  await choose(page, 'Actions', 'Change the places');
  await takePicture(page, 'places-editor');
  for (let screens = 3; screens > 0; screens--) await tap(page, 'Back');

  await choose(page, 'Trip menu', 'Packages');
  await takePicture(page, 'packages');
  await tap(page, /^Platinum/);
  await takePicture(page, 'package');
  await tap(page, 'Change: Callum Reid');
  await sheet(page).getByRole('radio', { name: 'Supporter' }).click();
  await takePicture(page, 'package-choosing');
  await finishSheet(page, 'Close');
  await choose(page, 'Actions', 'Edit package');
  await takePicture(page, 'package-editor');
});

test('a guest’s package and places', async ({ openTrip }) => {
  const { page } = await openTrip(chiara);
  await row(page, 'Pitchside').click();
  await button(page, 'Open the map').waitFor();
  await takePicture(page, 'experience-waiting');
  await tap(page, 'Back');
  await takePicture(page, 'experience-own-row');
  await row(page, 'Colosseum').click();
  await takePicture(page, 'experience-open');
  await tap(page, 'Back');
  await choose(page, 'Trip menu', 'Your package');
  await takePicture(page, 'package-own');
});
