import { amara } from '@/dev/samples/people';

import {
  button,
  expect,
  finishSheet,
  openSection,
  row,
  shown,
  signIn,
  takePicture,
  tap,
  test,
  textBox,
} from '../e2e/support';

test('the organiser of a large trip', async ({ openPhone }) => {
  const { page, cutOff } = await openPhone();
  await signIn(page, amara.email);
  await expect(button(page, /Monaco.*unread/)).toBeVisible();
  await takePicture(page, 'trips');

  await tap(page, /Rome Rugby Weekend/);
  await expect(button(page, 'Headcount')).toBeVisible();
  await takePicture(page, 'itinerary');

  await openSection(page, 'Itinerary');
  await row(page, 'Italy v Scotland').click();
  await takePicture(page, 'item-detail');
  await tap(page, 'Edit');
  await takePicture(page, 'item-editor');
  await page.getByRole('radio', { name: 'Chosen people' }).click();
  await takePicture(page, 'people-picker');
  await finishSheet(page, 'Close');

  cutOff();
  await textBox(page, 'Notes').fill('Gate 14 is shut. Use Gate 16.');
  await tap(page, 'Save item');
  await expect(shown(page, 'Offline · 1 change waiting')).toBeVisible();
  await tap(page, 'Back');
  await takePicture(page, 'itinerary-offline');
  await tap(page, 'Offline · 1 change waiting');
  await takePicture(page, 'unsent-changes');
});
