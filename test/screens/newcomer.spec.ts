import { addDays } from '@/data/time/day';
import { dayAt } from '@/data/time/zoned';

import {
  button,
  codeSentTo,
  expect,
  finishSheet,
  openSection,
  pickDay,
  pickOption,
  sheet,
  shown,
  takePicture,
  tap,
  test,
  textBox,
} from '../e2e/support';

test('a newcomer’s first trip', async ({ openPhone }, { project }) => {
  const email = `nadia.${project.name}.${Date.now()}@example.com`;
  const { page } = await openPhone();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await takePicture(page, 'sign-in');

  await textBox(page, 'E-mail').fill(email);
  const code = await codeSentTo(email, () => tap(page, 'Send me a code'));
  await textBox(page, 'Sign-in code').fill(code.slice(0, 4));
  await takePicture(page, 'sign-in-code');

  await textBox(page, 'Sign-in code').fill(code);
  await textBox(page, 'Your name').fill('Nadia Karim');
  await takePicture(page, 'profile-setup');

  await tap(page, 'Save and continue');
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await takePicture(page, 'trips-empty');

  await tap(page, 'Join with code');
  await textBox(page, 'Invite code').fill('abc 234');
  await tap(page, 'Join trip');
  await expect(shown(page, 'Code invalid or expired')).toBeVisible();
  await takePicture(page, 'join');
  await tap(page, 'Back');

  await tap(page, 'Create trip');
  await takePicture(page, 'create-trip');
  const start = addDays(dayAt(Date.now(), 'Europe/London'), 40);
  await textBox(page, 'Trip name').fill('Links Week');
  await page.getByRole('radio', { name: 'Golf' }).click();
  await textBox(page, 'Event').fill('The Open');
  await textBox(page, 'City').fill('St Andrews');
  await pickOption(page, 'Country', 'Scotland');
  await pickDay(page, 'Start date', start);
  await tap(page, /^End date/);
  await takePicture(page, 'day-picker');
  await finishSheet(page, 'Close');
  await pickDay(page, 'End date', addDays(start, -1));
  await tap(page, 'Save trip');
  await expect(shown(page, /^The end date must/)).toBeVisible();
  await takePicture(page, 'create-trip-error');

  await pickDay(page, 'End date', addDays(start, 4));
  await tap(page, 'Save trip');
  await expect(shown(page, 'Nothing planned yet')).toBeVisible();
  await takePicture(page, 'itinerary-empty');
  await openSection(page, 'People');
  await takePicture(page, 'people-alone');
  await openSection(page, 'Updates');
  await takePicture(page, 'updates-empty');

  await tap(page, 'Add');
  await takePicture(page, 'item-new');
  await tap(page, /^Starts/);
  await expect(sheet(page)).toBeVisible();
  await takePicture(page, 'time-picker');
});
