import type { Page } from '@playwright/test';

import { memberKey } from '@/data/frame/keys';
import { HOUR } from '@/data/time/instant';
import { addPeople, earlier, runAs } from '@/dev/samples/stage';
import { runnerFor } from '@/functions/src/runner/runnerFor';

import {
  expect,
  finishSheet,
  mailTo,
  openSection,
  pushesTo,
  setScene,
  sheet,
  shown,
  signIn,
  tap,
  test,
  textBox,
} from '../support';
import { button } from '../support/gestures';

async function write(page: Page, body: string, ...toggles: string[]) {
  await tap(page, 'Announce');
  await textBox(page, 'Announcement').fill(body);
  for (const name of toggles) await page.getByRole('checkbox', { name }).click();
}

async function fromMenu(page: Page, action: string) {
  await tap(page, 'Announcement menu');
  await tap(sheet(page), action);
}

test('one coach is told, and the admin follows it up until all know', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const scene = await setScene(services, { travellers: ['Mira Holt', 'Tom Reyne', 'Ola Berg'] });
  const [mira, tom, ola] = [scene.travellers[0]!, scene.travellers[1]!, scene.travellers[2]!];
  const memberIds = [
    mira.memberId,
    tom.memberId,
    ...(await addPeople(services, scene, [{ name: 'Jonah Weiss' }])),
  ];
  await runAs(services, scene.tripId, scene.owner, [
    {
      name: 'group.add',
      input: { name: 'Coach A', capacity: null, standsAlone: false, memberIds },
    },
    {
      name: 'announcement.post',
      input: { body: 'Just for Ola', urgent: false, audience: [memberKey(ola.memberId)] },
    },
  ]);
  const body = 'Coach leaves <b>now</b>. Ring +44 20 7946 0950 or see https://example.com/map';

  const { page } = await openTrip(scene.owner);
  await write(page, body, 'Urgent');
  await page.getByRole('radio', { name: 'Coach A' }).click();
  await button(page, 'Send to 3 people').dblclick();
  await expect(button(page, /^Read by 0 of 3/)).toHaveCount(1);
  await expect.poll(() => pushesTo(mira.email)).toMatchObject([{ body, urgent: true }]);
  await expect
    .poll(() => mailTo(mira.email))
    .toMatchObject([
      { subject: 'Urgent: Rome Rugby Weekend', text: expect.stringContaining(body) },
    ]);
  expect([...(await pushesTo(ola.email)), ...(await pushesTo(scene.owner.email))]).toEqual([]);

  const tablet = (await openPhone()).page;
  await signIn(tablet, mira.email);
  await expect(shown(tablet, '1 unread')).toBeVisible();
  const phone = (await openTrip(mira)).page;
  await phone.getByRole('tab', { name: 'Updates, 1 new' }).click();
  await expect(shown(phone, body)).toBeVisible();
  await expect(phone.getByRole('link')).toHaveText(['+44 20 7946 0950', 'https://example.com/map']);
  await expect(shown(phone, /^Read by|Just for Ola/)).toBeHidden();
  await expect(shown(tablet, /unread/)).toBeHidden();

  await tap(page, /^Read by 1 of 3/);
  await expect(button(page, 'Call Tom Reyne')).toBeVisible();
  await page.getByRole('tab', { name: 'Not on the app 1' }).click();
  await expect(shown(page, 'Jonah Weiss')).toBeVisible();
  await tap(page, 'Remind 2 people');
  await expect(sheet(page)).toContainText('Sent by push to 1 person');
  await expect.poll(() => pushesTo(tom.email)).toHaveLength(2);
  expect(await pushesTo(mira.email)).toHaveLength(1);
  await finishSheet(page, 'Close');

  await fromMenu(page, 'Pin');
  await expect(shown(phone, 'Pinned')).toBeVisible();
  await fromMenu(page, 'Correct');
  await textBox(page, 'Announcement').fill('Coach leaves at ten');
  await finishSheet(page, 'Save correction');
  await expect(shown(phone, 'Coach leaves at ten')).toBeVisible();
  await expect(shown(phone, /Edited$/)).toBeVisible();

  await fromMenu(page, 'Withdraw');
  await tap(page.getByRole('dialog', { name: 'Withdraw this announcement?' }), 'Withdraw');
  await expect(shown(phone, 'No updates yet')).toBeVisible();
  await expect(shown(page, 'Just for Ola')).toBeVisible();
});

test('a ready opening survives a lost signal, and another waits for its time', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[2, '11:30', null, 'transfer', 'Coaches', { meetPoint: 'hotel lobby' }]],
  });
  const opening = 'Leaving the hotel lobby in 10 minutes.';
  const { page, cutOff, reconnect } = await openTrip(owner);
  cutOff();
  await tap(page, 'Announce');
  await shown(page, opening).click();
  await tap(page, 'Send to 1 person');
  await expect(shown(page, /needs a connection/)).toBeVisible();
  await expect(textBox(page, 'Announcement')).toHaveValue(opening);

  reconnect();
  await tap(page, 'Send to 1 person');
  await expect(textBox(page, 'Announcement')).toBeHidden();
  await expect(shown(page, opening)).toHaveCount(1);

  await write(page, 'Good morning', 'Send later');
  await tap(page, 'Send later to 1 person');
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await runnerFor(earlier(services, -3 * HOUR)).runTimedWork(tripId);
  await expect(button(page, /^Read by 0 of 1/)).toHaveCount(2);
  await expect(shown(page, 'Not sent yet')).toBeHidden();
});

test('Send now publishes a scheduled announcement', async ({ openTrip, services }) => {
  const { tripId, owner } = await setScene(services, { travellers: ['Mira Holt'] });
  const input = { body: 'Good morning', urgent: false, sendAt: services.now() + HOUR };
  await runAs(services, tripId, owner, [{ name: 'announcement.post', input }]);

  const { page } = await openTrip(owner);
  await openSection(page, 'Updates');
  await tap(page, /Not sent yet/);
  await tap(page, 'Send now');
  await finishSheet(page, 'Send now');
  await expect(page.getByRole('heading', { name: 'Read by 0 of 1' })).toBeVisible();
});
