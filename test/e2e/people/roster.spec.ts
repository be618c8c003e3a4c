import { grouping, stageHotel } from '@/dev/samples/rooms';
import { addPeople, runAs } from '@/dev/samples/stage';

import { crowd } from '../../support/bookings';
import { expect, test } from '../support';
import {
  button,
  finishSheet,
  openSection,
  pickOption,
  savedOn,
  sheet,
  shown,
  tap,
  textBox,
} from '../support/gestures';
import { setScene } from '../support/scene';
import { choice, chooseContactsFile, tick, vCard } from './support';

test('contacts are checked before saving, and people are added and edited offline', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services);
  const { page, cutOff, reconnect } = await openTrip(owner);
  await openSection(page, 'People');
  await tap(page, 'Add');
  await tap(page, /^Add from contacts/);
  await chooseContactsFile(page, 'Not a card');
  await expect(page.getByRole('alert')).toContainText('This file holds no contacts');
  await chooseContactsFile(
    page,
    vCard('Sam Okoro', '12'),
    vCard('Zoë Ångström', '06 12 34 56 78'),
    vCard('The dentist', ''),
  );
  await tick(page, 'Sam Okoro');
  await tick(page, 'Zoë Ångström');
  await finishSheet(page, 'Review 2 people');
  await pickOption(page, 'Country for numbers', 'France');
  await expect(shown(page, '+33 6 12 34 56 78')).toBeVisible();

  cutOff();
  await tap(page, 'Save 2 people');
  await expect(page.getByRole('alert')).toContainText('Check phone number');
  await tap(page, 'Correct');
  await textBox(page, 'Mobile number').fill('+44 20 7946 0012');
  await finishSheet(page, 'Done');
  await tap(page, 'Save 2 people');

  await tap(page, 'Add');
  await textBox(page, 'Name').fill('Ola Quinn');
  await textBox(page, 'Mobile number').fill('+07400123456');
  await tap(page, 'Save person');
  await expect(shown(page, 'Check phone number')).toBeVisible();
  await textBox(page, 'Mobile number').fill('020 7946 0013');
  await tap(page, 'Save person');

  await tap(page, /^Ola Quinn/);
  await tap(page, 'Edit details');
  await textBox(page, 'Notes').fill('Needs step-free access');
  await tap(page, 'Save details');
  await expect(shown(page, 'Needs step-free access')).toBeVisible();
  await expect(shown(page, '+44 20 7946 0013')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, /3 changes waiting/)).toBeVisible();
  reconnect();
  await page.reload();
  await expect(button(page, '3 Invited')).toBeVisible();
  await expect.poll(() => savedOn(page)).not.toContain('/outbox/');
  await expect(button(page, '3 Invited')).toBeVisible();
});

test('a roster of 500 is searched and filtered, and many are grouped, housed and removed at once', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services);
  const pair = [{ name: 'Íñigo Zubiri' }, { name: 'Åsa Zubiri' }];
  await addPeople(services, scene, [...crowd(497), ...pair]);
  await stageHotel(services, scene, 'Villa Flaminia', [['214', 'twin']]);
  await runAs(services, scene.tripId, scene.owner, [grouping('Coach A', 49, [])]);
  const { page } = await openTrip(scene.owner);
  await openSection(page, 'People');
  await expect(button(page, /^Guest 0 /)).toBeVisible();
  expect(await button(page, /^Guest/).count()).toBeLessThan(40);

  const farDown = button(page, /^Guest 60 /);
  await button(page, /^Guest 0 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(farDown).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await farDown.click();
  await expect(button(page, 'Edit details')).toBeVisible();
  expect(await page.getByText(/^Guest/).count()).toBeLessThan(40);
  await tap(page, 'Back');
  await expect(farDown).toBeInViewport();

  await page.getByRole('searchbox').fill('zubiri inigo');
  await expect(button(page, /Zubiri/)).toHaveCount(1);
  await page.getByRole('searchbox').fill('zubiri');
  await tap(page, 'Select');
  for (const [action, role, name] of [
    ['Group', 'checkbox', 'Coach A'],
    ['Room', 'button', '214'],
  ] as const) {
    await tick(page, 'Select all 2');
    await tap(page, action);
    await sheet(page).getByRole(role, { name }).click();
    await expect(sheet(page)).toBeHidden();
    await expect(shown(page, 'Select people')).toBeVisible();
  }

  await page.getByRole('searchbox').fill('');
  await choice(page, 'Coach A · 2').click();
  await tick(page, 'Select all 2');
  await tap(page, 'Remove');
  await expect(sheet(page)).toContainText('out of Room 214 and Coach A');
  await finishSheet(page, 'Remove');
  await expect(button(page, '497 Invited')).toBeVisible();
});
