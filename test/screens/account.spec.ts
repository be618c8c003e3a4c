import { amara, chiara } from '@/dev/samples/people';
import {
  button,
  choose,
  expect,
  finishSheet,
  openSection,
  shown,
  signIn,
  takePicture,
  tap,
  test,
} from '../e2e/support';

const IN_ROME = {
  permissions: ['geolocation'],
  geolocation: { latitude: 41.9215, longitude: 12.4545 },
};

test('the map and travel advice', async ({ openPhone }) => {
  const { page } = await openPhone(IN_ROME);
  await signIn(page, chiara.email);
  await tap(page, /Rome Rugby Weekend/);
  await openSection(page, 'Map');
  await expect(button(page, 'Zoom in')).toBeVisible();
  await takePicture(page, 'map');
  await tap(page, 'Share');
  await takePicture(page, 'map-consent');
  await finishSheet(page, 'Not now');

  await choose(page, 'Trip menu', 'Travel advice');
  await expect(shown(page, /^Last updated/)).toBeVisible();
  await takePicture(page, 'travel-advice');
});

test('sharing, settings and the account', async ({ openPhone }) => {
  const { page } = await openPhone(IN_ROME);
  await signIn(page, amara.email);
  await tap(page, /Rome Rugby Weekend/);
  await openSection(page, 'Map');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(button(page, 'You')).toBeVisible();
  await takePicture(page, 'map-sharing');
  await shown(page, 'Last shared locations').evaluate((label) => label.scrollIntoView());
  await takePicture(page, 'map-people');
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await takePicture(page, 'settings');
  await tap(page, 'Edit profile');
  await takePicture(page, 'profile');
  await tap(page, 'Back');
  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await takePicture(page, 'settings-notifications');
  await tap(page, /^Your data/);
  await takePicture(page, 'your-data');
  await tap(page, 'Back');
  await tap(page, 'Delete account');
  await takePicture(page, 'delete-account');
});
