import type { Locator, Page } from '@playwright/test';

import { formatDay } from '@/data/time/words';
import { bringIn } from '@/dev/samples/stage';

import { expect, pushesTo, test } from '../support';
import {
  button,
  fillTripForm,
  finishSheet,
  openSection,
  pickDay,
  pickTime,
  savedOn,
  sheet,
  shown,
  signIn,
  tap,
  textBox,
} from '../support/gestures';
import { choose, row, rows } from '../support/itinerary';
import { dayFromNow, setScene, someone } from '../support/scene';

const tick = (within: Page | Locator, name: string) =>
  within.getByRole('checkbox', { name }).click();

test('from a template to a seated group, a moved kick-off, and Match day with no signal', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const amara = await someone(services, 'Amara Bello');
  const { page } = await openPhone();
  await signIn(page, amara.email);
  await tap(page, 'Create trip');
  await fillTripForm(page, { start: dayFromNow(10), end: dayFromNow(12) });
  await tick(page, 'Start from a template');
  await tap(page, 'Save trip');
  await expect(shown(page, 'Choose a time')).toBeVisible();
  await pickTime(page, 'Kick-off', '15:10');
  await tap(page, 'Save trip');
  await expect(row(page, 'Coaches to the stadium')).toContainText('11:30');

  const tripId = new URL(page.url()).pathname.split('/')[2]!;
  const [mira, tom] = await bringIn(services, tripId, [
    await someone(services, 'Mira Holt'),
    await someone(services, 'Tom Reyne'),
  ]);
  const guest = await openTrip(mira!, { timeZone: 'America/New_York' });

  await row(page, 'Six Nations').click();
  await tap(page, 'Edit');
  await tap(page, /^Match day details/);
  await pickTime(page, 'Gates open', '13:00');
  await textBox(page, 'Bags').fill('Bags up to A4');
  await tick(page, 'The venue asks for photo ID');
  await textBox(page, 'Where to meet afterwards').fill('the obelisk');
  await textBox(page, 'Dress code').fill('Smart casual');
  await tap(page, 'Save item');

  await page.getByRole('tab', { name: 'Passes' }).click();
  await button(page, 'Add seats').last().click();
  await textBox(page, 'Seats held').fill('Block 7B, row 22, seats 9-30');
  await textBox(page, 'Gate').fill('14');
  await tap(page, 'Save seats');
  await tap(page, 'Seat everyone');
  await tap(page, 'Give 3 passes');
  await expect(button(page, 'Move kick-off')).toBeVisible();
  await tap(page, 'Back');

  // Three taps from Trip home, and the time picker.
  await tap(page, /^Kick-off 15:10/);
  await tap(page, 'Move kick-off');
  await pickTime(page, 'Kick-off', '17:40');
  await expect(sheet(page)).toContainText('15:10 → 17:40');
  await expect(
    sheet(page).getByRole('checkbox', { name: 'Tell the 2 people affected' }),
  ).toBeChecked();
  await finishSheet(page, 'Move 5 items');

  await expect(
    button(guest.page, /^Urgent update.*kick-off is now 17:40, was 15:10/),
  ).toBeVisible();
  await expect
    .poll(() => pushesTo(tom!.email))
    .toMatchObject([
      { body: expect.stringContaining('Coaches to the stadium: now 14:00, was 11:30.') },
    ]);
  await expect.poll(() => savedOn(guest.page)).toContain('kick-off is now 17:40');

  guest.cutOff();
  await guest.page.reload();
  await tap(guest.page, /^Match day/);
  for (const words of [
    /kick-off 17:40$/,
    'Gates open 15:30',
    /^Kick-off in 1\d days$/,
    'Moved from 15:10',
    '14',
    '7B',
    '22',
    'Smart casual',
    'Bags up to A4 · Bring photo ID',
    'Afterwards: the obelisk',
    'Coaches to the hotel at 21:00',
  ]) {
    await expect(shown(guest.page, words)).toBeVisible();
  }
  await expect(button(guest.page, 'Call Amara Bello')).toBeVisible();
});

test('the editor and a postponement show what follows, and a copy of the trip keeps its ties', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [
      [1, '11:30', null, 'transfer', 'Coaches'],
      [1, '12:30', '14:00', 'meal', 'Lunch'],
      [1, '15:10', '17:00', 'event', 'The match'],
      [1, '19:00', null, 'meal', 'Dinner'],
    ],
  });
  const { page } = await openTrip(owner);

  await row(page, 'Coaches').click();
  await tap(page, 'Edit');
  await tick(page, 'Moves with The match');
  await tap(page, 'Save item');
  await tap(page, /^3 h 40 min before kick-off/);
  await tap(page, 'Tie items');
  await tick(sheet(page), 'Lunch');
  await finishSheet(page, 'Done');

  await tap(page, 'Edit');
  await pickTime(page, 'Starts', '17:40');
  await tap(page, 'See what moves');
  await expect(sheet(page)).toContainText('Now clashes with Dinner');
  await tick(sheet(page), 'Lunch');
  await finishSheet(page, 'Move 2 items');
  await expect(rows(page)).toHaveText([/^12:30.*Lunch/, /^14:00Coaches/]);

  await choose(page, 'Actions', 'Postpone');
  await finishSheet(page, 'Postpone 3 items');
  await expect(row(page, 'Coaches')).toContainText('Postponed');
  await choose(page, 'Actions', 'Move to another day');
  await pickDay(page, 'Day', dayFromNow(11));
  await finishSheet(page, 'Put 3 items back on');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(rows(page)).toHaveText([/Dinner/, /Lunch/, /Coaches/, /The match/]);

  await choose(page, 'Trip menu', 'Copy to new dates');
  await tick(page, 'Bring the 1 other person');
  await pickDay(page, 'Start date', dayFromNow(30));
  await tap(page, 'Save copy');
  await tap(page, `Kick-off 17:40 TBC · ${formatDay(dayFromNow(31), 'weekdayAndDate')}`);
  await expect(row(page, 'Coaches')).toContainText('3 h 40 min before kick-off');
  await tap(page, 'Back');
  await openSection(page, 'People');
  await expect(button(page, /Mira Holt.*Invited/)).toBeVisible();
});
