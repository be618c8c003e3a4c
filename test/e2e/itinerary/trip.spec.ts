import {
  button,
  choose,
  expect,
  finishSheet,
  pickDay,
  pickOption,
  pickTime,
  row,
  savedOn,
  setScene,
  sheet,
  shown,
  tap,
  test,
} from '../support';
import { addItem, rows } from '../support/itinerary';

test('new dates show what happens, tell everyone, and move along what was added offline', async ({
  openTrip,
  services,
}) => {
  const { owner, coadmins, travellers } = await setScene(services, {
    coadmins: ['Callum Reid'],
    travellers: ['Mira Holt'],
    startDate: '2027-03-19',
    endDate: '2027-03-21',
    plan: [[2, '15:00', null, 'event', 'The match']],
  });
  const callum = await openTrip(coadmins[0]!);
  await expect(row(callum.page, 'The match')).toBeVisible();
  callum.cutOff();
  await addItem(callum.page, 'Welcome drinks', '19:00');

  const { page } = await openTrip(owner);
  await choose(page, 'Trip menu', 'Edit trip');
  await pickDay(page, 'Start date', '2027-04-02');
  await tap(page, 'See what changes');
  await expect(sheet(page)).toContainText('Sat 20 Mar → Sat 3 Apr · Day 2 of 3');

  await sheet(page).getByRole('tab', { name: 'Keep them' }).click();
  await expect(sheet(page)).toContainText('1 item falls outside the dates');
  await sheet(page).getByRole('tab', { name: 'Move items along' }).click();
  await finishSheet(page, 'Save and tell 2 people');

  const mira = (await openTrip(travellers[0]!)).page;
  await expect(
    button(mira, /^Urgent update.*now Fri 2 Apr to Sun 4 Apr, was Fri 19 Mar/),
  ).toBeVisible();
  callum.reconnect();
  await expect(rows(mira)).toHaveText([/^19:00Welcome drinks/, /The match/]);
  await tap(mira, /^15:00 The match/);
  await expect(shown(mira, 'Rugby · Sat 3 Apr')).toBeVisible();
});

test('items kept through a new zone and shorter dates still show, and can be edited', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    startDate: '2027-06-03',
    endDate: '2027-06-09',
    plan: [[7, '12:00', null, 'meal', 'Last lunch']],
  });
  const { page } = await openTrip(owner);
  await choose(page, 'Trip menu', 'Edit trip');
  await pickOption(page, 'Country', 'United Kingdom');
  await pickDay(page, 'End date', '2027-06-04');
  await tap(page, 'See what changes');
  await sheet(page).getByRole('tab', { name: 'Keep them' }).click();
  await expect(sheet(page)).toContainText('1 item falls outside the dates');
  await finishSheet(page, 'Save trip');

  await expect(shown(page, 'After the trip')).toBeVisible();
  await tap(page, /^11:00 Last lunch/);
  await tap(page, 'Edit');
  await pickTime(page, 'Starts', '13:00');
  await tap(page, 'Save item');
  await expect(shown(page, 'Meal · Wed 9 Jun')).toBeVisible();
  await expect(shown(page, '13:00').first()).toBeVisible();
});

test('an archived trip is read-only for everyone until it is restored', async ({
  openTrip,
  services,
}) => {
  const { owner, coadmins } = await setScene(services, {
    coadmins: ['Callum Reid'],
    plan: [[1, '15:10', null, 'event', 'The match']],
  });
  const { page } = await openTrip(owner);
  const callum = (await openTrip(coadmins[0]!)).page;
  await row(callum, 'The match').click();
  await expect(button(callum, 'Edit')).toBeVisible();

  await choose(page, 'Trip menu', 'Archive trip');
  await finishSheet(page, 'Archive');
  await expect(shown(page, 'This trip is archived')).toBeVisible();
  await expect(button(page, 'Add')).toBeHidden();
  await expect(button(callum, 'Edit')).toBeHidden();

  await callum.goto('/');
  await expect(button(callum, /Rome Rugby Weekend.*Archived/)).toBeVisible();
  await tap(page, 'Restore');
  await finishSheet(page, 'Restore');
  await expect(button(page, 'Add')).toBeVisible();
  await expect(callum.getByRole('heading', { name: 'Coming up' })).toBeVisible();
});

test('an owner hands over and leaves, and the new owner deletes the trip', async ({
  openTrip,
  services,
}) => {
  const { owner, coadmins, travellers } = await setScene(services, {
    coadmins: ['Callum Reid'],
    travellers: ['Mira Holt'],
  });
  const { page } = await openTrip(owner);
  const callum = (await openTrip(coadmins[0]!)).page;
  const mira = (await openTrip(travellers[0]!)).page;

  await choose(page, 'Trip menu', 'Transfer ownership');
  await sheet(page).getByRole('radio', { name: 'Callum Reid' }).click();
  await finishSheet(page, 'Transfer ownership');
  await tap(page, 'Trip menu');
  await expect(button(page, 'Leave trip')).toBeVisible();
  await expect(button(page, 'Delete trip')).toBeHidden();
  await finishSheet(page, 'Close');

  await choose(page, 'Trip menu', 'Leave trip');
  await finishSheet(page, 'Leave trip');
  await expect(shown(page, 'No trips yet')).toBeVisible();

  await choose(callum, 'Trip menu', 'Delete trip');
  await expect(sheet(callum)).toContainText('Erases it for 2 people');
  await finishSheet(callum, 'Delete for everyone');
  for (const phone of [callum, mira]) {
    await expect(shown(phone, 'No trips yet')).toBeVisible();
    await expect.poll(() => savedOn(phone)).not.toContain('Six Nations');
  }
});
