import { formatDay } from '@/data/time/words';

import {
  button,
  choose,
  dayFromNow,
  expect,
  finishSheet,
  fullMap,
  pickDay,
  pickTime,
  pinOnMap,
  row,
  rows,
  savedOn,
  setScene,
  sheet,
  shown,
  tap,
  test,
  textBox,
} from '../support';

const JUNE = { startDate: '2027-06-03', endDate: '2027-06-06' } as const;

test('an item with every field reaches a traveller, less its supplier', async ({
  openTrip,
  services,
}) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const { page } = await openTrip(owner);
  const mira = (await openTrip(travellers[0]!)).page;

  await tap(page, 'Add');
  await tap(page, 'Save item');
  await expect(shown(page, 'Give it a title')).toBeVisible();
  await expect(shown(page, 'Choose a time')).toBeVisible();

  await textBox(page, 'Title').fill('Team dinner');
  await page.getByRole('radio', { name: 'Meal' }).click();
  await pickDay(page, 'Day', dayFromNow(11));
  await pickTime(page, 'Starts', '20:00');
  await pickTime(page, 'Ends', '00:30');
  await textBox(page, 'Venue').fill('Osteria del Ponte');
  await pinOnMap(page);
  await tap(page, /^More/);
  await pickTime(page, 'Meeting time', '20:15');
  await textBox(page, 'Meeting point').fill('hotel lobby');
  await textBox(page, 'Dress code').fill('Kilts welcome');
  await textBox(page, 'Notes').fill('Set menu');
  await textBox(page, 'Supplier').fill('Gina');
  await textBox(page, 'Booking reference').fill('OP-771');
  await textBox(page, 'Supplier’s number').fill('12');
  await tap(page, 'Save item');
  await expect(shown(page, 'Meet in the 12 hours before it starts')).toBeInViewport();
  await expect(shown(page, 'Check phone number')).toBeVisible();

  await pickTime(page, 'Meeting time', '19:30');
  await textBox(page, 'Supplier’s number').fill('+44 20 7946 0951');
  await tap(page, 'Save item');
  await row(page, 'Team dinner').click();
  await expect(button(page, 'Call Gina')).toBeVisible();
  await expect(shown(page, 'OP-771')).toBeVisible();

  await tap(mira, '20:00 00:30 Team dinner Runs past midnight · Meet 19:30 · hotel lobby');
  for (const text of [`20:00 to ${formatDay(dayFromNow(12))} 00:30`, 'Kilts welcome', 'Set menu']) {
    await expect(shown(mira, text)).toBeVisible();
  }
  await tap(mira, /^Everyone/);
  await expect(sheet(mira)).toContainText('Amara Bello');
  await finishSheet(mira, 'Close');
  await tap(mira, 'Open the map');
  await expect(fullMap(mira)).toContainText('Osteria del Ponte');
  await expect.poll(() => savedOn(mira)).toContain('Set menu');
  expect(await savedOn(mira)).not.toContain('OP-771');
});

test('one item follows another, with the venues so far on offer and clashes named', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, { travellers: ['Mira Holt'] });
  const { page } = await openTrip(owner);
  await tap(page, 'Add');
  await textBox(page, 'Title').fill('The match');
  await pickTime(page, 'Starts', '15:10');
  await pickTime(page, 'Ends', '17:00');
  await textBox(page, 'Venue').fill('Stadio Olimpico');
  await tap(page, 'Save, add another');

  await expect(textBox(page, 'Title')).toHaveValue('');
  await textBox(page, 'Title').fill('Half-time drinks');
  await pickTime(page, 'Starts', '16:00');
  await expect(shown(page, 'Clashes with The match')).toBeInViewport();
  await expect(shown(page, /^2 people are due in two places/)).toBeVisible();
  await tap(page, 'Stadio Olimpico');
  await expect(shown(page, /^Clashes/)).toBeHidden();
  await tap(page, 'Save, add another');

  await expect(textBox(page, 'Title')).toHaveValue('');
  await textBox(page, 'Title').fill('Meet the captain');
  await page.getByRole('checkbox', { name: 'Time to be confirmed' }).click();
  await tap(page, 'Save item');
  await expect(rows(page)).toHaveText([
    /The match/,
    /Half-time drinksStadio Olimpico/,
    /^TBCMeet the captain/,
  ]);
});

test('an item is duplicated, repeated, moved, deleted and brought back', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    ...JUNE,
    plan: [[1, '08:00', '09:00', 'meal', 'Breakfast']],
  });
  const { page } = await openTrip(owner);
  const day = (name: string) => sheet(page).getByRole('checkbox', { name });

  await row(page, 'Breakfast').click();
  await choose(page, 'Actions', 'Repeat on other days');
  await day('Fri 4 Jun').click();
  await day('Sat 5 Jun').click();
  await finishSheet(page, 'Repeat');

  await choose(page, 'Actions', 'Duplicate');
  await textBox(page, 'Title').fill('Morning run');
  await tap(page, 'Save item');
  await expect(row(page, 'Breakfast')).toHaveCount(3);

  await row(page, 'Morning run').click();
  await choose(page, 'Actions', 'Move to another day');
  await day('Sat 5 Jun').click();
  await expect(sheet(page)).toContainText('Clashes with Breakfast');
  await day('Sun 6 Jun').click();
  await finishSheet(page, 'Move');
  await expect(shown(page, 'Meal · Sun 6 Jun')).toBeVisible();

  await choose(page, 'Actions', 'Delete');
  await expect(rows(page)).toHaveCount(3);
  await tap(page, 'Undo');
  await expect(button(page, /^08:00 09:00 Morning run/)).toBeVisible();
});

for (const timeZone of ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland']) {
  test(`a time that the clocks skip is refused with the reason, from ${timeZone}`, async ({
    openTrip,
    services,
  }) => {
    const { owner } = await setScene(services, { startDate: '2027-03-27', endDate: '2027-03-28' });
    const { page } = await openTrip(owner, { timeZone });
    await tap(page, 'Add');
    await textBox(page, 'Title').fill('Night transfer');
    await pickDay(page, 'Day', '2027-03-28');
    await pickTime(page, 'Starts', '02:30');
    await tap(page, 'Save item');
    await expect(
      shown(page, 'The clocks go forward, so there is no 02:30 that night'),
    ).toBeVisible();

    await tap(page, 'Use 03:30');
    await tap(page, 'Save item');
    await tap(page, /^03:30 Night transfer/);
    await expect(shown(page, 'Experience · Sun 28 Mar')).toBeVisible();
  });
}

test('the admin picks which of two 02:30s is meant', async ({ openTrip, services }) => {
  const { owner } = await setScene(services, { startDate: '2027-10-31', endDate: '2027-10-31' });
  const { page } = await openTrip(owner);
  await tap(page, 'Add');
  await textBox(page, 'Title').fill('Late coach');
  await pickTime(page, 'Starts', '02:30');
  await pickTime(page, 'Ends', '04:00');
  await tap(page, 'Save item');
  await expect(shown(page, 'The clocks go back, so choose which 02:30 you mean')).toBeVisible();

  await page.getByRole('radio', { name: 'The first 02:30' }).click();
  await tap(page, 'Save item');
  await row(page, 'Late coach').click();
  await expect(shown(page, 'Rome time · 2 h 30 min')).toBeVisible();
});
