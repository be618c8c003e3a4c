import { inviteCodeOf } from '@/dev/samples/stage';

import {
  button,
  expect,
  finishSheet,
  joinWith,
  openSection,
  savedOn,
  setScene,
  shown,
  tap,
  test,
  textBox,
} from './support';

test('a role brings the admins’ records to a phone, and takes them away', async ({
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
  expect(await savedOn(mira)).not.toMatch(secrets);

  await openSection(page, 'People');
  await tap(page, /Mira Holt/);
  await tap(page, 'Make co-admin');
  await finishSheet(page, 'Make co-admin');
  await expect(shown(mira, 'Next of kin of Amara Bello')).toBeVisible();
  await expect(button(mira, 'Remove')).toBeHidden();
  await expect.poll(() => savedOn(mira)).toMatch(secrets);

  await tap(page, 'Make traveller');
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
  await tap(page, 'Remove');
  await finishSheet(page, 'Remove');
  await expect(button(page, /Amara Bello/)).toBeVisible();
  await expect(button(page, /Callum Reid/)).toBeHidden();

  callum.reconnect();
  await tap(callum.page, /You are no longer on Rome Rugby Weekend 1 change was not sent/);
  await expect(shown(callum.page, 'Ask for Gina')).toBeVisible();
  await expect.poll(() => savedOn(callum.page)).not.toContain('Amara Bello');

  await tap(callum.page, 'Back');
  await joinWith(callum.page, await inviteCodeOf(services, tripId));
  await expect(shown(callum.page, 'Code invalid or expired')).toBeVisible();
});
