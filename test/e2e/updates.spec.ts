import type { Page } from '@playwright/test';

import {
  button,
  expect,
  finishSheet,
  mailTo,
  openSection,
  pushesTo,
  setScene,
  sheet,
  shown,
  signIn,
  tally,
  tap,
  test,
  textBox,
} from './support';

async function announce(page: Page, body: string, { urgent = false } = {}) {
  await tap(page, 'Announce');
  await textBox(page, 'Announcement').fill(body);
  if (urgent) await page.getByRole('checkbox', { name: 'Urgent' }).click();
  await tap(page, /^Send to/);
}

test('only an urgent announcement alerts, and both count as unread', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const { email } = travellers[0]!;
  const { page } = await openTrip(owner);
  await announce(page, 'Breakfast is from seven');
  await announce(page, 'Coach leaves <b>now</b>', { urgent: true });

  await expect
    .poll(() => pushesTo(email))
    .toMatchObject([{ body: 'Coach leaves <b>now</b>', urgent: true }]);
  await expect.poll(() => mailTo(email)).toMatchObject([{ subject: 'Urgent: Rome Rugby Weekend' }]);
  expect(await pushesTo(owner.email)).toEqual([]);
  await expect(page.getByRole('tab', { name: 'Updates', exact: true })).toBeVisible();

  const tablet = (await openPhone()).page;
  await signIn(tablet, email);
  await expect(shown(tablet, '2 unread')).toBeVisible();

  const mira = (await openTrip({ email })).page;
  await mira.getByRole('tab', { name: 'Updates, 2 new' }).click();
  await expect(shown(mira, 'Coach leaves <b>now</b>')).toBeVisible();
  await expect(shown(tablet, /unread/)).toBeHidden();
});

test('with no signal, an announcement keeps its text and goes once on retry', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, { travellers: ['Mira Holt'] });
  const { page, cutOff, reconnect } = await openTrip(owner);
  cutOff();
  await announce(page, 'Meet at the obelisk');
  await expect(shown(page, /needs a connection/)).toBeVisible();
  await expect(textBox(page, 'Announcement')).toHaveValue('Meet at the obelisk');

  reconnect();
  await tap(page, /^Send to/);
  await expect(textBox(page, 'Announcement')).toBeHidden();
  await expect(shown(page, 'Meet at the obelisk')).toHaveCount(1);
});

test('a headcount stays true when either side loses its signal', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne'],
  });
  const admin = await openTrip(owner);
  const mira = await openTrip(travellers[0]!);
  await tap(admin.page, 'Count');
  await textBox(admin.page, 'What it is for').fill('Leaving the hotel');
  await tap(admin.page, 'Ask 2 people');
  await tap(mira.page, 'Not with group');
  await expect(tally(admin.page, '1 Away')).toBeVisible();

  mira.cutOff();
  await tap(mira.page, "I'm here");
  await expect(shown(mira.page, /^Your answer was not sent/)).toBeVisible();
  await expect(shown(mira.page, /^You said “Not with group”/)).toBeVisible();

  admin.cutOff();
  await admin.context.setOffline(true);
  await expect(shown(admin.page, /^As of \d\d:\d\d$/)).toBeVisible();
  mira.reconnect();
  await tap(mira.page, "I'm here");
  await expect(shown(mira.page, /^You said “I'm here”/)).toBeVisible();
  await expect(tally(admin.page, '0 Here')).toBeVisible();

  admin.reconnect();
  await admin.context.setOffline(false);
  await expect(tally(admin.page, '1 Here')).toBeVisible();
  await expect(tally(admin.page, '0 Away')).toBeVisible();
  await expect(shown(admin.page, /^As of/)).toBeHidden();

  await tap(admin.page, 'Close count');
  await expect(sheet(admin.page)).toContainText('Still missing: Tom Reyne');
  await finishSheet(admin.page, 'Close count');
  await tap(admin.page, 'Back');
  await openSection(admin.page, 'Updates');
  await expect(shown(admin.page, '1 here, 0 away, 1 no answer')).toBeVisible();
  await expect(button(mira.page, "I'm here")).toBeHidden();
});
