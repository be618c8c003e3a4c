import {
  button,
  codeSentTo,
  expect,
  finishSheet,
  newAddress,
  openSection,
  savedOn,
  setScene,
  shown,
  signIn,
  tap,
  test,
  textBox,
} from './support';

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
  await tap(page, 'Your account');
  await finishSheet(page, 'Edit profile');
  await textBox(page, 'Dietary notes').fill('Coeliac');
  await tap(page, 'Save profile');

  await expect(button(admin.page, /Mira Holt.*Coeliac/)).toBeVisible();
});

test('signing out leaves nothing on the phone', async ({ openTrip, services }) => {
  const { owner } = await setScene(services);
  const { page } = await openTrip(owner);
  await expect.poll(() => savedOn(page)).toContain('Rome Rugby Weekend');

  await tap(page, 'Back');
  await tap(page, 'Your account');
  await tap(page, /^Sign out .*@/);
  await tap(page, 'Sign out');

  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => savedOn(page)).toBe('{}');
});
