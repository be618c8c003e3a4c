import { deskClient } from '@/dev/desk/client';
import { flightAnswers } from '@/dev/desk/flightAnswers';
import { pingAs } from '@/dev/samples/pings';
import { runAs } from '@/dev/samples/stage';
import { stackFor } from '@/dev/stack/layout';

import { chooseContactsFile, vCard } from './people/support';
import {
  addItem,
  button,
  choose,
  dayFromNow,
  drag,
  expect,
  fillTripForm,
  finishSheet,
  joinWith,
  newAddress,
  openSection,
  pushesTo,
  rows,
  savedOn,
  setAdvice,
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

test('1. a new user who completes the profile sees "No trips yet"', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, newAddress('Nadia'));
  await textBox(page, 'Your name').fill('Nadia Karim');
  await textBox(page, 'Mobile number').fill('020 7946 0321');
  await textBox(page, 'Dietary notes').fill('No shellfish');
  await textBox(page, 'Who to call').fill('Omar Karim');
  await textBox(page, 'Their number').fill('+1 202 555 0143');
  await tap(page, 'Save and continue');

  await expect(shown(page, 'No trips yet')).toBeVisible();
  await expect(button(page, 'Create trip')).toBeVisible();
  await expect(button(page, 'Join with code')).toBeVisible();
});

test('2. a trip that ends before it starts is not saved', async ({ openPhone, services }) => {
  const { page } = await openPhone();
  await signIn(page, (await someone(services, 'Amara Bello')).email);
  await tap(page, 'Create trip');
  await fillTripForm(page, { start: dayFromNow(20), end: dayFromNow(18) });
  await tap(page, 'Save trip');

  await expect(shown(page, 'The end date must be on or after the start date')).toBeInViewport();
  await expect(textBox(page, 'Trip name')).toHaveValue('Rome Rugby Weekend');
  await tap(page, 'Back');
  await finishSheet(page, 'Discard');
  await expect(shown(page, 'No trips yet')).toBeVisible();
});

test('3. someone who joins with the shared code is a joined traveller', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services);
  const admin = await openTrip(owner);
  const code = await shareCode(admin.page);

  const guest = await openPhone();
  await signIn(guest.page, (await someone(services, 'Tom Reyne')).email);
  await joinWith(guest.page, code);
  await expect(shown(guest.page, 'Nothing planned yet')).toBeVisible();

  await tap(admin.page, 'Back');
  await openSection(admin.page, 'People');
  await expect(button(admin.page, /Tom Reyne/)).toHaveAccessibleName(/Traveller.*Joined/i);
});

test('4. a code that has been regenerated is refused', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services);
  const admin = await openTrip(owner);
  const oldCode = await shareCode(admin.page);
  await expect(shown(admin.page, oldCode)).toBeVisible();
  await tap(admin.page, 'New code');
  await finishSheet(admin.page, 'Make new code');
  await expect(shown(admin.page, oldCode)).toBeHidden();

  const guest = await openPhone();
  await signIn(guest.page, (await someone(services, 'Tom Reyne')).email);
  await joinWith(guest.page, oldCode);
  await expect(shown(guest.page, 'Code invalid or expired')).toBeVisible();
});

test('5. an item dragged above another stays there', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const { page } = await openTrip(owner);
  await addItem(page, 'Brunch', '10:00');
  await addItem(page, 'Pit walk', '11:00');
  await expect(rows(page)).toHaveText([/Brunch/, /Pit walk/]);

  await drag(page, 'Pit walk', 'Brunch');
  await expect(rows(page)).toHaveText([/^11:00Pit walk/, /^10:00Brunch/]);

  await page.reload();
  await expect(rows(page)).toHaveText([/Pit walk/, /Brunch/]);
  await expect(rows((await openTrip(travellers[0]!)).page)).toHaveText([/Pit walk/, /Brunch/]);
});

test('6. a flight that the source calls cancelled shows so, and its traveller gets a push', async ({
  openTrip,
  services,
}) => {
  const { tripId, trip, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt'],
  });
  const [mira, date] = [travellers[0]!, trip.startDate];
  await runAs(services, tripId, owner, [
    {
      name: 'leg.add',
      input: { number: 'BA117', date, direction: 'in', memberIds: [mira.memberId], typed: {} },
    },
  ]);
  await deskClient(stackFor('test').url('desk'))
    .source('flights')
    .change({ answers: flightAnswers([{ flightIata: 'BA117', date, status: 'cancelled' }]) });

  const { page } = await openTrip(mira);
  await openSection(page, 'Flights');
  await expect(button(page, /^BA 117/)).toContainText('Cancelled');
  await expect.poll(() => pushesTo(mira.email)).toMatchObject([{ title: 'BA 117 is cancelled' }]);
});

test('7. two of three travellers tap "I\'m here"', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne', 'Ola Berg'],
  });
  const { page } = await openTrip(owner);
  await tap(page, 'Count');
  await tap(page, 'Ask 3 people');
  await expect(tally(page, '3 No answer')).toBeVisible();

  for (const traveller of travellers.slice(0, 2)) {
    await tap((await openTrip(traveller)).page, "I'm here");
  }

  await expect(tally(page, '2 Here')).toBeVisible();
  await expect(tally(page, '0 Away')).toBeVisible();
  await expect(tally(page, '1 No answer')).toBeVisible();
  await expect(button(page, 'Call Ola Berg')).toBeVisible();
});

test('8. with location denied, the Map has venues, no self pin and the Settings hint', async ({
  openTrip,
  services,
}) => {
  const stadium = { venueName: 'Stadio Olimpico', place: { lat: 41.9341, lng: 12.4547 } };
  const { tripId, travellers } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[2, '15:10', null, 'event', 'Italy v Scotland', stadium]],
  });
  await pingAs(services, tripId, travellers[0]!, stadium.place);
  const { page } = await openTrip(travellers[0]!, { permissions: [] });
  await openSection(page, 'Map');

  await expect(button(page, 'Stadio Olimpico')).toBeVisible();
  await expect(button(page, 'You')).toBeHidden();
  await tap(page, /allow location in Settings/);
  await expect(shown(page, 'Blocked')).toBeVisible();
});

test('9. notes edited offline outlast a restart, and reach the others', async ({
  openTrip,
  services,
}) => {
  const { owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[2, '15:10', '17:00', 'event', 'Italy v Scotland', { notes: 'Gate B' }]],
  });
  const guest = await openTrip(travellers[0]!);
  await tap(guest.page, /Italy v Scotland/);
  const { page, cutOff, reconnect } = await openTrip(owner);
  await expect.poll(() => savedOn(page)).toContain('Gate B');

  cutOff();
  await page.goto('/');
  await tap(page, /Rome Rugby Weekend/);
  await tap(page, /^15:10.*Italy v Scotland/);
  await tap(page, 'Edit');
  await textBox(page, 'Notes').fill('Gate D');
  await tap(page, 'Save item');
  await expect(shown(page, 'Offline · 1 change waiting')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Gate D')).toBeVisible();
  await expect(shown(page, 'Offline · 1 change waiting')).toBeVisible();
  await expect(shown(guest.page, 'Gate B')).toBeVisible();

  reconnect();
  await expect(shown(guest.page, 'Gate D')).toBeVisible();
  await expect(shown(page, /Offline|waiting/)).toBeHidden();
  await expect(shown(page, 'Gate D')).toBeVisible();
});

test('10. a traveller sees no emergency contact and no edit controls on an admin', async ({
  openTrip,
  services,
}) => {
  const { travellers } = await setScene(services, {
    coadmins: ['Callum Reid'],
    travellers: ['Mira Holt'],
  });
  const { page } = await openTrip(travellers[0]!);
  await openSection(page, 'People');
  await tap(page, /Callum Reid/);

  await expect(button(page, 'Call Callum Reid')).toBeVisible();
  await expect(shown(page, /Emergency contact|Next of kin/)).toHaveCount(0);
  await expect(button(page, /^(Edit|More|Remove|Add|Change)/)).toHaveCount(0);
});

test('11. with the source unreachable and no cache, advice is unavailable', async ({
  openTrip,
  services,
}) => {
  await setAdvice('VA', 'down');
  const { travellers } = await setScene(services, { travellers: ['Mira Holt'], countryCode: 'VA' });
  const { page } = await openTrip(travellers[0]!);
  await choose(page, 'Trip menu', 'Travel advice');

  await expect(shown(page, 'Advice unavailable')).toBeVisible();
});

test('12. an imported contact whose phone is "12" is not saved', async ({ openTrip, services }) => {
  const { page } = await openTrip((await setScene(services)).owner);
  await openSection(page, 'People');
  await tap(page, 'Add');
  await tap(page, /^Add from contacts/);
  await chooseContactsFile(page, vCard('Sam Okoro', '12'));
  await page.getByRole('checkbox', { name: 'Sam Okoro' }).check();
  await finishSheet(page, 'Review 1 person');
  await tap(page, 'Save 1 person');

  await expect(page.getByRole('alert')).toContainText('Check phone number');
});
