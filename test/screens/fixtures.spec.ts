import { amara, chiara } from '@/dev/samples/people';

import { expect, takePicture, test } from '../e2e/support';
import {
  button,
  fillTripForm,
  finishSheet,
  pickTime,
  sheet,
  shown,
  tap,
  textBox,
} from '../e2e/support/gestures';
import { choose } from '../e2e/support/itinerary';
import { dayFromNow } from '../e2e/support/scene';

// Each phone is cut off before it edits, so that the samples stay as they are for the next picture.

test('a fixture', async ({ openTrip }) => {
  const { page, cutOff } = await openTrip(amara);
  await expect(button(page, /^Kick-off 15:10/)).toBeVisible();
  await takePicture(page, 'fixture-link');
  await tap(page, /^Kick-off 15:10/);
  await takePicture(page, 'fixture');
  await shown(page, 'Venue').scrollIntoViewIfNeeded();
  await takePicture(page, 'fixture-facts');
  await tap(page, 'Tie items');
  await takePicture(page, 'fixture-ties');
  await finishSheet(page, 'Done');

  await tap(page, 'Edit');
  await tap(page, /^Match day details/);
  await textBox(page, 'Where to meet afterwards').scrollIntoViewIfNeeded();
  await takePicture(page, 'fixture-editor');
  await tap(page, 'Back');

  cutOff();
  await tap(page, 'Move kick-off');
  await pickTime(page, 'Kick-off', '17:40');
  await takePicture(page, 'fixture-move');
  await finishSheet(page, 'Close');
  await choose(page, 'Actions', 'Postpone');
  await takePicture(page, 'fixture-postpone');
  await finishSheet(page, /^Postpone \d items/);
  await takePicture(page, 'fixture-postponed');
});

test('match day, and a fast start', async ({ openTrip }) => {
  const { page } = await openTrip(chiara);
  await expect(button(page, /^Match day/)).toBeVisible();
  await takePicture(page, 'match-day-link');
  await tap(page, /^Match day/);
  await takePicture(page, 'match-day');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Create trip');
  await fillTripForm(page, { start: dayFromNow(10), end: dayFromNow(12) });
  await page.getByRole('checkbox', { name: 'Start from a template' }).click();
  await shown(page, 'Time to be confirmed').scrollIntoViewIfNeeded();
  await takePicture(page, 'trip-template');
  await tap(page, 'Copy an earlier trip');
  await sheet(page).getByRole('radio', { name: 'Monaco' }).click();
  await expect(button(page, 'Save copy')).toBeVisible();
  await takePicture(page, 'trip-copy');

  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/');
  await tap(page, /Monaco/);
  await tap(page, 'Pass');
  await takePicture(page, 'match-day-small');
  await tap(page, 'Back');
  await tap(page, /^Green light 13:30/);
  await takePicture(page, 'fixture-small');
  await tap(page, 'Move the start');
  await takePicture(page, 'fixture-move-small');
});
