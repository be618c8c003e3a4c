import { stageHotel } from '@/dev/samples/rooms';
import { addPeople, inviteCodeOf } from '@/dev/samples/stage';

import { expect, test } from '../support';
import {
  button,
  finishSheet,
  joinWith,
  openSection,
  savedOn,
  sheet,
  shown,
  tap,
  textBox,
} from '../support/gestures';
import { setScene } from '../support/scene';
import { choice, chooseFromMore } from './support';

test('a traveller sees no emergency contact and no edit controls, except while a co-admin', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const secrets = new RegExp(`Next of kin of Amara|${await inviteCodeOf(services, tripId)}`);
  const { page } = await openTrip(owner);
  const mira = (await openTrip(travellers[0]!)).page;
  await openSection(mira, 'People');
  await tap(mira, /Amara Bello/);
  await expect(button(mira, 'Call Amara Bello')).toBeVisible();
  await expect(shown(mira, 'Emergency contact')).toBeHidden();
  await expect(button(mira, /^(Edit|More|Remove|Add|Change)/)).toHaveCount(0);
  expect(await savedOn(mira)).not.toMatch(secrets);

  await openSection(page, 'People');
  await tap(page, /Mira Holt/);
  await chooseFromMore(page, 'Make co-admin');
  await finishSheet(page, 'Make co-admin');
  await expect(shown(mira, 'Next of kin of Amara Bello')).toBeVisible();
  await expect(button(mira, 'Edit details')).toBeVisible();
  await tap(mira, 'More');
  await expect(button(mira, /^Personal itinerary/)).toBeVisible();
  await expect(button(mira, /^(Make|Replace|Remove)/)).toHaveCount(0);
  await finishSheet(mira, 'Close');
  await expect.poll(() => savedOn(mira)).toMatch(secrets);

  await chooseFromMore(page, 'Make traveller');
  await finishSheet(page, 'Make traveller');
  await expect(shown(mira, 'Emergency contact')).toBeHidden();
  await expect.poll(() => savedOn(mira)).not.toMatch(secrets);
});

test('someone who is removed loses the trip, and is shown what was unsent', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, coadmins } = await setScene(services, {
    coadmins: ['Callum Reid'],
    plan: [[1, '19:30', null, 'meal', 'Welcome dinner']],
  });
  const callum = await openTrip(coadmins[0]!);
  callum.cutOff();
  await tap(callum.page, /^19:30 Welcome dinner/);
  await tap(callum.page, 'Edit');
  await textBox(callum.page, 'Notes').fill('Ask for Gina');
  await tap(callum.page, 'Save item');

  const { page } = await openTrip(owner);
  await openSection(page, 'People');
  await tap(page, /Callum Reid/);
  await chooseFromMore(page, 'Remove');
  await finishSheet(page, 'Remove');
  await expect(shown(page, 'Make a new code?')).toBeVisible();

  callum.reconnect();
  await tap(callum.page, /You are no longer on Rome Rugby Weekend 1 change was not sent/);
  await expect(shown(callum.page, 'Ask for Gina')).toBeVisible();
  await expect.poll(() => savedOn(callum.page)).not.toContain('Amara Bello');

  await tap(callum.page, 'Back');
  const code = await inviteCodeOf(services, tripId);
  await joinWith(callum.page, code);
  await expect(shown(callum.page, 'Code invalid or expired')).toBeVisible();

  await tap(page, 'Make new code');
  await expect(button(page, 'Share code')).toBeVisible();
  await expect(shown(page, code)).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, /Amara Bello/)).toBeVisible();
  await expect(button(page, /Callum Reid/)).toBeHidden();
});

test('a room passes by a merge, then to a substitute, and is freed when he declines', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, { travellers: ['Mira Holt'] });
  const [rowId] = await addPeople(services, scene, [{ name: 'Holt, Mira', dietary: 'Coeliac' }]);
  await stageHotel(services, scene, 'Villa Flaminia', [['214', 'single', rowId!]]);
  const { page } = await openTrip(scene.owner);
  await openSection(page, 'People');

  await tap(page, 'Merge');
  await finishSheet(page, 'Merge');
  await expect(button(page, '0 Invited')).toBeVisible();
  await tap(page, /Mira Holt Room 214 · Coeliac/);

  await chooseFromMore(page, /^Replace/);
  await choice(page, 'Someone new').click();
  await textBox(page, 'Name').fill('Sam Okoro');
  await tap(page, 'Replace');
  await tap(page, 'Keep this code');
  await expect(button(page, /Mira Holt/)).toBeHidden();
  await tap(page, /^Sam Okoro Room 214 Invited/);

  await chooseFromMore(page, 'Mark as declined');
  await expect(sheet(page)).toContainText('They come out of Room 214');
  await finishSheet(page, 'Mark as declined');
  await tap(page, 'Back');
  await expect(button(page, 'Sam Okoro Declined')).toBeVisible();
});
