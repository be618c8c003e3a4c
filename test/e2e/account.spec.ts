import { readFileSync } from 'node:fs';

import { announcing } from '@/dev/samples/plan';
import { runAs, stageTrip } from '@/dev/samples/stage';
import { mutedBy } from '@/functions/src/account/muted';

import {
  button,
  codeSentTo,
  expect,
  finishSheet,
  mailTo,
  newAddress,
  openSection,
  pushesTo,
  savedOn,
  setScene,
  shown,
  signIn,
  tap,
  test,
  textBox,
} from './support';
import { sheet } from './support/gestures';
import { dayFromNow } from './support/scene';

test('sign-in keeps the address through no signal and a wrong code', async ({ openPhone }) => {
  const email = newAddress('Nadia');
  const { page, cutOff, reconnect } = await openPhone();
  cutOff();
  await textBox(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await expect(shown(page, /needs a connection/)).toBeVisible();
  await expect(textBox(page, 'E-mail')).toHaveValue(email);

  reconnect();
  const code = await codeSentTo(email, () => tap(page, 'Send me a code'));
  await textBox(page, 'Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expect(page.getByRole('alert')).not.toContainText(/\[\d+]/);

  await textBox(page, 'Sign-in code').fill(code);
  await textBox(page, 'Your name').fill('Nadia Karim');
  await textBox(page, 'Mobile number').fill('12');
  await tap(page, 'Save and continue');
  await expect(shown(page, 'Check phone number')).toBeVisible();
  await expect(textBox(page, 'Your name')).toHaveValue('Nadia Karim');
});

test('an address in capitals and with spaces opens the same account', async ({
  openPhone,
  services,
}) => {
  const { owner } = await setScene(services);
  const { page } = await openPhone();
  await textBox(page, 'E-mail').fill(` ${owner.email.toUpperCase().replace('@', ' @')} `);
  const code = await codeSentTo(owner.email, () => tap(page, 'Send me a code'));
  await textBox(page, 'Sign-in code').fill(code);
  await expect(button(page, /Rome Rugby Weekend/)).toBeVisible();

  await page.reload();
  await expect(button(page, /Rome Rugby Weekend/)).toBeVisible();
});

test('a profile change reaches the trip', async ({ openTrip, openPhone, services }) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const admin = await openTrip(owner);
  await openSection(admin.page, 'People');

  const { page } = await openPhone();
  await signIn(page, travellers[0]!.email);
  await tap(page, 'Settings');
  await tap(page, 'Edit profile');
  await textBox(page, 'Dietary notes').fill('Coeliac');
  await tap(page, 'Save profile');

  await expect(button(admin.page, /Mira Holt.*Coeliac/)).toBeVisible();
});

test('settings hold, and signing out warns of what is unsent and leaves nothing', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const mira = travellers[0]!;
  const { page, cutOff } = await openTrip(mira);
  await tap(page, 'Back');
  await tap(page, 'Settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('checkbox', { name: 'Announcements' }).click();
  await expect.poll(() => mutedBy(services.db, mira.uid)).toEqual(['announcements']);
  await runAs(services, tripId, owner, [announcing('Coach moved', true)]);
  await expect.poll(async () => JSON.stringify(await mailTo(mira.email))).toContain('Coach moved');
  await runAs(services, tripId, owner, [
    { name: 'headcount.open', input: { label: 'Lobby', audience: ['all'] } },
  ]);
  await expect
    .poll(() => pushesTo(mira.email))
    .toMatchObject([{ body: expect.stringContaining('Lobby') }]);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await expect(page.getByRole('checkbox', { name: 'Announcements' })).not.toBeChecked();

  cutOff();
  await page.getByRole('checkbox', { name: 'Rome Rugby Weekend' }).click();
  await tap(page, 'Sign out');
  await expect(sheet(page)).toContainText('You will lose 1 change');
  await tap(sheet(page), 'Sign out');
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => savedOn(page)).toBe('{}');
});

test('an owner takes their data, lets go of each trip and deletes the account', async ({
  openTrip,
  services,
}) => {
  const { tripId, trip, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt'],
  });
  const child = { leadId: owner.memberId, memberId: null, name: 'Leo Bello', isChild: true };
  await runAs(services, tripId, owner, [{ name: 'party.place', input: child }]);
  await stageTrip(services, owner, {
    ...trip,
    name: 'Old golf week',
    startDate: dayFromNow(-30),
    endDate: dayFromNow(-25),
  });
  const { page } = await openTrip(owner);
  await tap(page, 'Back');
  await tap(page, 'Settings');

  await tap(page, /^Your data/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Download my data'),
  ]);
  const held = JSON.parse(readFileSync(await download.path(), 'utf8'));
  expect(held).toMatchObject({
    email: owner.email,
    profile: { displayName: 'Amara Bello' },
    trips: [{}, {}],
  });
  await tap(page, 'Back');

  await tap(page, 'Delete account');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await tap(page, 'Transfer Rome Rugby Weekend');
  await sheet(page).getByRole('radio', { name: 'Mira Holt' }).click();
  await finishSheet(page, 'Transfer ownership');
  await tap(page, 'Delete Old golf week');
  await finishSheet(page, 'Delete for everyone');
  await expect(shown(page, /Leo Bello, who cannot come without a named adult/)).toBeVisible();
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => savedOn(page)).toBe('{}');

  await signIn(page, travellers[0]!.email);
  await tap(page, /Rome Rugby Weekend.*Owner/);
  await openSection(page, 'People');
  await expect(button(page, /Mira Holt/)).toBeVisible();
  await expect(shown(page, /Bello/)).toHaveCount(0);
});
