import {
  button,
  checkAccessibility,
  dayFromNow,
  expect,
  fillTripForm,
  finishSheet,
  joinWith,
  openSection,
  pickTime,
  pushesTo,
  setScene,
  shareCode,
  shown,
  signIn,
  someone,
  tally,
  tap,
  test,
  textBox,
} from './support';

test('an organiser creates a trip, invites, plans, tells and counts', async ({
  openPhone,
  services,
}) => {
  const [amara, tom] = [
    await someone(services, 'Amara Bello'),
    await someone(services, 'Tom Reyne'),
  ];
  const { page } = await openPhone({
    timeZone: 'America/Los_Angeles',
    reducedMotion: 'no-preference',
  });
  await expect(button(page, 'Send me a code')).toBeVisible();
  await checkAccessibility(page, 'Sign-in');
  await signIn(page, amara.email);
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await checkAccessibility(page, 'Trips');
  await tap(page, 'Create trip');
  await fillTripForm(page, { start: dayFromNow(5), end: dayFromNow(8) });
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('Europe/Rome');
  await checkAccessibility(page, 'Create trip');
  await tap(page, 'Save trip');
  await expect(shown(page, 'In 5 days')).toBeVisible();

  const code = await shareCode(page);
  const guest = (await openPhone({ timeZone: 'Pacific/Auckland' })).page;
  await signIn(guest, tom.email);
  await joinWith(guest, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(shown(page, '2 people have joined')).toBeVisible();
  await checkAccessibility(page, 'Invite');
  await tap(page, 'Back');

  await tap(page, 'Add');
  await textBox(page, 'Title').fill('Welcome dinner');
  await pickTime(page, 'Starts', '20:30');
  await checkAccessibility(page, 'Item editor');
  await tap(page, 'Save item');
  await expect(button(guest, /^20:30 Welcome dinner/)).toBeVisible();
  await checkAccessibility(page, 'Itinerary');

  await tap(page, 'Announce');
  await textBox(page, 'Announcement').fill('Dinner is on the roof');
  await page.getByRole('checkbox', { name: 'Urgent' }).click();
  await checkAccessibility(page, 'Announce');
  await tap(page, 'Send to 1 person');
  await expect(shown(guest, 'Dinner is on the roof')).toBeVisible();
  await expect.poll(() => pushesTo(tom.email)).toMatchObject([{ body: 'Dinner is on the roof' }]);

  await tap(page, 'Count');
  await tap(page, 'Ask 1 person');
  await tap(guest, "I'm here");
  await expect(tally(page, '1 Here')).toBeVisible();
  await checkAccessibility(page, 'Headcount');
  await checkAccessibility(guest, 'Itinerary, as a traveller');
  await tap(page, 'Close count');
  await finishSheet(page, 'Close count');
  await expect(button(guest, "I'm here")).toBeHidden();
});

test('joining twice gives one membership', async ({ openPhone, openTrip, services }) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Tom Reyne'] });
  const code = await shareCode((await openTrip(owner)).page);

  const { page } = await openPhone();
  await signIn(page, travellers[0]!.email);
  await joinWith(page, code);
  await openSection(page, 'People');

  await expect(button(page, '2 Joined')).toBeVisible();
  await expect(button(page, /Tom Reyne/)).toHaveCount(1);
});

test('an address alone opens nothing that is not one’s own', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const { tripId, travellers } = await setScene(services, { travellers: ['Tom Reyne'] });
  const { page } = await openTrip(travellers[0]!);
  await page.goto(`/trips/${tripId}/invite`);
  await expect(shown(page, 'For organisers only')).toBeVisible();

  const stranger = (await openPhone()).page;
  await signIn(stranger, (await someone(services, 'Sam Okoro')).email);
  await expect(shown(stranger, 'No trips yet')).toBeVisible();
  await stranger.goto(`/trips/${tripId}`);
  await expect(shown(stranger, 'You are not on this trip')).toBeVisible();
});
