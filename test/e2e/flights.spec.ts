import type { Page } from '@playwright/test';

import { MINUTE } from '@/data/time/instant';
import { flightAnswers } from '@/dev/desk/flightAnswers';
import { stageFlights, timetabled } from '@/dev/samples/flights';
import { earlier } from '@/dev/samples/stage';
import { deskClient, stackFor } from '@/dev/stack';
import { refreshOnOpening } from '@/functions/src/flights/refresh';
import { runnerFor } from '@/functions/src/runner/runnerFor';

import {
  button,
  expect,
  finishSheet,
  openSection,
  pickOption,
  pickTime,
  pushesTo,
  row,
  savedOn,
  setScene,
  sheet,
  shown,
  tap,
  test,
  textBox,
} from './support';

// The desk's answers are shared, so each journey has flight numbers of its own.
const deskUrl = stackFor('test').url('desk');
const desk = deskClient(deskUrl);

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const card = (page: Page, number: string) => button(page, new RegExp(`^${number} `));

async function toggle(page: Page, field: string, ...names: string[]) {
  await tap(page, new RegExp(`^${field}`));
  for (const name of names) await sheet(page).getByRole('checkbox', { name }).click();
  await finishSheet(page, /^Done/);
}

test('a cancellation runs through to the traveller seeing their new flight and transfer', async ({
  openTrip,
  services,
  page: deskPage,
}) => {
  const { tripId, trip, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne', 'Ola Berg'],
    plan: [[1, '19:30', '22:00', 'meal', 'Welcome dinner']],
  });
  const [mira, , ola] = travellers;
  const day = trip.startDate;
  await stageFlights(services, desk, tripId, owner, [
    [timetabled('LH232', day, 'FRA 13:45', 'FCO 15:35 1'), 'in', [ola!.memberId]],
  ]);
  await desk.source('flights').change({
    answers: flightAnswers([
      timetabled('BA548', day, 'LHR 08:50 5', 'FCO 12:25 3'),
      timetabled('AZ203', day, 'LHR 11:45 4', 'FCO 15:20 1'),
    ]),
  });

  const { page } = await openTrip(owner);
  await openSection(page, 'Flights');
  for (const [number, name] of [
    ['ba 0548', 'Mira Holt'],
    ['BA-548', 'Tom Reyne'],
  ] as const) {
    await tap(page, 'Add');
    await textBox(page, 'Flight number').fill(number);
    await toggle(page, 'Who is on it', name);
    await tap(page, 'Save flight');
    await expect(shown(page, 'London to Rome')).toBeVisible();
    await tap(page, 'Back');
  }
  await expect(card(page, 'BA 548')).toHaveText(
    /Scheduled.*LHR08:50.*FCO12:25.*2 travellers · Terminal 3/,
  );

  await choose(page, 'Arrivals');
  await tap(page, /^Plan transfers/);
  await tap(page, 'Add 2 transfers');
  await choose(page, 'All legs');
  await expect(card(page, 'BA 548')).toContainText('on the 13:10 airport pick-up');

  const hers = (await openTrip(mira!, { timeZone: 'America/Los_Angeles' })).page;
  await openSection(hers, 'Flights');
  await expect(button(hers, /^Airport pick-up/)).toContainText('13:10 · Terminal 3 arrivals');

  await deskPage.setViewportSize({ width: 1280, height: 800 });
  await deskPage.goto(deskUrl);
  const answer = deskPage.getByRole('form', { name: `BA548 ${day}` });
  await answer.getByLabel('Status').selectOption('cancelled');
  const saved = deskPage.waitForResponse((response) => response.request().method() === 'POST');
  await tap(answer, 'Set answer');
  await saved;
  // A test stack's clock cannot move, so this stands for opening Flights 11 minutes from now.
  const legIds = Object.keys((await runnerFor(services).read(tripId)).leg);
  await refreshOnOpening(earlier(services, -11 * MINUTE), { tripId, legIds }, mira!);

  await expect(card(hers, 'BA 548')).toContainText('Cancelled');
  await expect.poll(() => pushesTo(mira!.email)).toMatchObject([{ title: 'BA 548 is cancelled' }]);

  await card(page, 'BA 548').click();
  await expect(button(page, 'Rebook: Airport pick-up')).toBeVisible();
  await tap(page, 'Rebook: Welcome dinner');
  await tap(page, 'Rebook 2 people');
  await expect(shown(page, 'Choose their new flight')).toBeVisible();
  await toggle(page, 'Who moves', 'Tom Reyne');
  await tap(page, 'Add another flight');
  await textBox(page, 'Flight number').fill('az203');
  await tap(page, 'Save flight');
  await expect(
    page.getByRole('checkbox', { name: 'Join the 16:20 airport pick-up' }),
  ).toBeChecked();
  await tap(page, 'Rebook 1 person');
  await expect(button(page, 'Rebook 1')).toBeVisible();

  await expect(card(hers, 'AZ 203')).toHaveText(/Scheduled.*LHR11:45.*FCO15:20/);
  await expect(card(hers, 'BA 548')).toBeHidden();
  await expect(button(hers, /^Airport pick-up/)).toContainText('16:20');
  await expect
    .poll(() => pushesTo(mira!.email))
    .toMatchObject([
      { title: 'You are now on AZ 203', body: expect.stringContaining('16:20') },
      { title: 'BA 548 is cancelled' },
    ]);
  await openSection(hers, 'Itinerary');
  await expect(row(hers, 'Airport pick-up')).toContainText('16:20');
  await openSection(hers, 'Updates');
  await expect(shown(hers, 'You are now on AZ 203')).toBeVisible();
  await expect.poll(() => savedOn(hers)).toContain('AZ203');
  expect(await savedOn(hers)).not.toContain('LH232');
  expect(await pushesTo(ola!.email)).toEqual([]);

  await tap(page, 'Tell them');
  await expect(textBox(page, 'Announcement')).toHaveValue(/^About BA 548/);
  await expect(button(page, 'Send to 1 person')).toBeVisible();
});

test('a trip with no source runs on what is typed, offline too', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne'],
    plan: [[2, '15:10', '17:00', 'event', 'Italy v Scotland']],
  });
  const { page, cutOff, reconnect } = await openTrip(owner);
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await openSection(page, 'Flights');
  await tap(page, 'Add a flight');
  await textBox(page, 'Flight number').fill('charter');
  await tap(page, 'Save flight');
  await expect(shown(page, 'Enter a flight number, such as BA 553')).toBeVisible();
  await textBox(page, 'Flight number').fill('ZT 910');
  await toggle(page, 'Who is on it', 'Mira Holt', 'Tom Reyne');
  await tap(page, /^Airports, times/);
  expect(fetched.join()).not.toContain('airports');
  await pickOption(page, 'From', 'JFK');
  expect(fetched.join()).toContain('airports');
  await pickTime(page, 'Leaves', '21:30');
  await pickOption(page, 'To', 'FCO');
  await pickTime(page, 'Lands', '11:50');
  await tap(page, 'Save flight');
  await tap(page, 'Edit');
  await textBox(page, 'Flight number').fill('zt901');
  await tap(page, 'Save flight');
  await expect(shown(page, 'ZT 901')).toBeVisible();
  await expect(shown(page, 'Status unavailable')).toBeVisible();
  await expect(shown(page, '11:50 +1')).toBeVisible();
  await expect(shown(page, /Typed (just now|\d+ min ago)$/)).toBeVisible();
  await tap(page, 'Back');

  cutOff();
  await choose(page, 'No flight 3');
  await tap(page, /^Amara Bello/);
  await finishSheet(page, 'Making their own way in');
  await expect(button(page, /^Amara Bello/)).toContainText('No flight home');

  await choose(page, 'Arrivals');
  await tap(page, /^Plan transfers/);
  await tap(page, 'Add 1 transfer');
  await choose(page, 'All legs');
  await card(page, 'ZT 901').click();
  await tap(page, 'Edit');
  await pickTime(page, 'Now leaves', '00:15');
  await tap(page, 'Save flight');
  await expect(shown(page, 'Late 2 h 45 min')).toBeVisible();
  await tap(page, 'Fix: Airport pick-up');
  await finishSheet(page, /^Move their airport pick-up to 15:20/);
  await tap(page, 'Fix: Italy v Scotland');
  await finishSheet(page, /^Take them off it/);
  await expect(shown(page, 'They will miss')).toBeHidden();
  await tap(page, 'Back');

  await choose(page, 'Arrivals');
  await tap(page, 'Mark everyone on ZT 901 as met');
  await tap(page, /2 of 2 met/);
  await tap(page, 'Mark Tom Reyne as not met');
  await expect(shown(page, '1 of 2 met')).toBeVisible();
  await page.reload();
  await expect(shown(page, '1 of 2 met')).toBeVisible();

  reconnect();
  await page.reload();
  const titles = async () =>
    (await pushesTo(travellers[0]!.email)).map(({ title }) => title).sort();
  await expect
    .poll(titles)
    .toEqual(['Your airport pick-up has changed', 'ZT 901 is 2 h 45 min late']);
});
