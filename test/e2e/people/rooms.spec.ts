import type { Page } from '@playwright/test';
import { paths } from '@/data/frame/paths';
import { stageHotel } from '@/dev/samples/rooms';
import { addPeople } from '@/dev/samples/stage';

import { expect, test } from '../support';
import {
  button,
  finishSheet,
  openSection,
  pickDay,
  sheet,
  shown,
  tally,
  tap,
  textBox,
} from '../support/gestures';
import { dayFromNow, setScene } from '../support/scene';

const openRooms = async (page: Page) => {
  await openSection(page, 'People');
  await tap(page, /^Rooms/);
};

test('a hotel is filled by people’s wishes and numbered at the desk', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[1, '15:00', '11:00', 'hotel', 'Villa Flaminia', { endDay: 4 }]],
  });
  await addPeople(services, scene, [{ name: 'Tom Reyne' }, { name: 'Ola Berg' }]);
  const [{ page }, { page: mira }] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.travellers[0]!),
  ]);

  await openRooms(page);
  await tap(page, 'Add a hotel');
  await tap(page, 'Villa Flaminia');
  await tap(page, 'Save hotel');
  await tap(page, 'Add rooms');
  await textBox(page, 'Which rooms').fill('420-401');
  await tap(page, 'Add rooms');
  await expect(shown(page, 'Put the lower number first in 420-401')).toBeVisible();
  await textBox(page, 'Which rooms').fill('2 twins');
  await tap(page, 'Add 2 rooms');
  await expect(tally(page, '4 No room')).toBeVisible();

  await openSection(mira, 'People');
  await tap(mira, /Mira Holt/);
  await tap(mira, /Sharing wish/);
  await tap(mira, /^Share with/);
  await sheet(mira).getByRole('checkbox', { name: 'Tom Reyne' }).click();
  await finishSheet(mira, 'Done · 1 person');
  await tap(mira, 'Save');

  await tap(page, 'Fill rooms');
  await expect(page.getByRole('checkbox', { name: 'Mira Holt and Tom Reyne' })).toBeChecked();
  await expect(tally(page, '1 Left out')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pair up strangers' }).click();
  await tap(page, 'Give 4 people a room');
  await expect(tally(page, '0 Free beds')).toBeVisible();
  await expect(shown(mira, 'A room with Tom Reyne')).toBeVisible();

  await tap(page, /^2 rooms with no number/);
  await textBox(page, 'Number for Amara Bello and Ola Berg').click();
  await page.keyboard.type('0412\n0412\n');
  await expect(shown(page, 'There is already a room 0412')).toBeVisible();
  await textBox(page, 'Number for Mira Holt and Tom Reyne').fill('214');
  await tap(page, 'Done');
  await expect(button(page, 'Room 0412 · Amara Bello and Ola Berg · Full')).toBeVisible();
  await expect(shown(mira, 'Room 214 with Tom Reyne')).toBeVisible();
  await expect(button(mira, /^Room 214/)).toBeHidden();

  await tap(page, /^Room 214/);
  await tap(page, /^Mira Holt/);
  await tap(page, /3 nights/);
  await pickDay(page, 'Arrives', dayFromNow(9));
  await tap(page, 'Save');
  await expect(shown(mira, /· 4 nights$/)).toBeVisible();

  await tap(page, /^Room 214/);
  await tap(sheet(page), /^Room 0412/);
  await finishSheet(page, 'Amara Bello Goes to Room 214');
  await expect(shown(page, 'Room 0412 with Ola Berg')).toBeVisible();
  await tap(page, 'Undo');
  await expect(shown(page, 'Room 214 with Tom Reyne')).toBeVisible();
});

test('an admin who gave the last bed away offline is told that it had gone', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, { coadmins: ['Callum Reid'] });
  await addPeople(services, scene, [{ name: 'Tom Reyne' }, { name: 'Ola Berg' }]);
  await stageHotel(services, scene, 'Villa Flaminia', [['214', 'twin', scene.owner.memberId]]);
  const [{ page }, callum] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.coadmins[0]!),
  ]);

  async function giveBed(phone: Page, name: string) {
    await openRooms(phone);
    await phone.getByRole('tab', { name: 'No room' }).click();
    await tap(phone, `Give room: ${name}`);
    await finishSheet(phone, /^Room 214/);
    await phone.getByRole('tab', { name: 'All rooms' }).click();
    await expect(button(phone, `Room 214 · Amara Bello and ${name} · Full`)).toBeVisible();
  }
  const storedBeds = services.db.collection(paths.records(scene.tripId)).where('kind', '==', 'bed');

  callum.cutOff();
  await giveBed(callum.page, 'Ola Berg');
  await giveBed(page, 'Tom Reyne');
  await expect.poll(async () => (await storedBeds.get()).size).toBe(2);
  callum.reconnect();

  await expect(button(callum.page, 'Room 214 · Amara Bello and Tom Reyne · Full')).toBeVisible();
  await tap(callum.page, 'Back');
  await tap(callum.page, /1 change was not/);
  await expect(shown(callum.page, /Room 214 is full/)).toBeVisible();
});
