import { amara, chiara } from '@/dev/samples/people';

import { expect, takePicture, test } from '../e2e/support';
import { button, finishSheet, openSection, shown, signIn, tap } from '../e2e/support/gestures';
import { choose } from '../e2e/support/itinerary';
import { setScene } from '../e2e/support/scene';

test('the organiser’s desk', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, amara.email);
  await expect(button(page, /need you/).first()).toBeVisible();
  await takePicture(page, 'desk-trips');
  await tap(page, /Rome Rugby Weekend/);
  await takePicture(page, 'desk-home');
  await tap(page, /things need you/);
  await expect(shown(page, /missing from a count$/)).toBeVisible();
  await takePicture(page, 'needs-you');
  await button(page, /^More for: .* no flight/)
    .last()
    .click();
  await takePicture(page, 'needs-you-menu');
  await finishSheet(page, 'Close');
  await tap(page, 'Back');

  await tap(page, 'Find');
  for (const query of ['munoz', 'BA553', '7b']) {
    await page.getByRole('searchbox').fill(query);
    await takePicture(page, `find-${query}`);
  }
  await tap(page, 'Back');

  await choose(page, 'Trip menu', 'History');
  await expect(shown(page, /^Amara Bello /).first()).toBeVisible();
  await takePicture(page, 'history');
  await tap(page, 'Back');
  await page.setViewportSize({ width: 320, height: 568 });
  await takePicture(page, 'desk-home-small');
  await openSection(page, 'People');
  await takePicture(page, 'desk-people-small');
});

test('now, and before the trip', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, chiara.email);
  await tap(page, /Rome Rugby Weekend/);
  await expect(button(page, /^Your room/)).toBeVisible();
  await takePicture(page, 'now');
  await tap(page, 'Back');
  await tap(page, /Grand Prix/);
  await takePicture(page, 'countdown');
});

test('a new trip', async ({ openTrip, services }) => {
  const { page } = await openTrip((await setScene(services)).owner);
  await expect(shown(page, 'First steps')).toBeVisible();
  await takePicture(page, 'first-steps');
});
