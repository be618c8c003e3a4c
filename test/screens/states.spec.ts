import type { Route } from '@playwright/test';

import { amara, chiara } from '@/dev/samples/people';

import {
  choose,
  expect,
  openSection,
  setAdvice,
  setScene,
  shown,
  takePicture,
  tap,
  test,
} from '../e2e/support';

test('screens that need a connection', async ({ openTrip }) => {
  const { page, cutOff } = await openTrip(amara);
  cutOff();

  await choose(page, 'Trip menu', 'History');
  await expect(shown(page, 'History needs a connection')).toBeVisible();
  await takePicture(page, 'state-history-offline');
  await tap(page, 'Back');

  await openSection(page, 'Updates');
  await page
    .getByRole('button', { name: /^Who has read it/ })
    .first()
    .click();
  await expect(shown(page, 'The readers did not load')).toBeVisible();
  await takePicture(page, 'state-readers-offline');
});

test('a screen that loads and then fails', async ({ openTrip, services }) => {
  await setAdvice('AD', 'down');
  const { owner } = await setScene(services, { countryCode: 'AD' });
  const { page } = await openTrip(owner);
  const blockedRoute = new Promise<Route>((resolve) =>
    page.route('**/refreshAdvice', resolve, { times: 1 }),
  );

  await choose(page, 'Trip menu', 'Travel advice');
  await expect(page.getByLabel('Loading travel advice')).toBeVisible();
  await takePicture(page, 'state-advice-loading');

  await (await blockedRoute).continue();
  await expect(shown(page, 'Advice unavailable')).toBeVisible();
  await takePicture(page, 'state-advice-failed');
});

test('links that a traveller cannot open', async ({ openTrip, services }) => {
  const { page } = await openTrip(chiara);
  const tripPath = new URL(page.url()).pathname;
  const { tripId: otherTripId } = await setScene(services);

  await page.goto(`${tripPath}/rooms`);
  await expect(shown(page, 'For organisers only')).toBeVisible();
  await takePicture(page, 'state-organisers-only');

  await page.goto(`/trips/${otherTripId}`);
  await expect(shown(page, 'You are not on this trip')).toBeVisible();
  await takePicture(page, 'state-not-a-member');
});
