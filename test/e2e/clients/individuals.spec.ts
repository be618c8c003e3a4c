import type { Page } from '@playwright/test';

import { partyOf } from '@/data/parties/parties';
import { hospitalityOn } from '@/dev/samples/hospitality';
import { stageHotel } from '@/dev/samples/rooms';
import { runAs } from '@/dev/samples/stage';
import { runnerFor } from '@/functions/src/runner/runnerFor';

import { expect, test } from '../support';
import {
  button,
  finishSheet,
  openSection,
  savedOn,
  sheet,
  shown,
  tap,
  textBox,
} from '../support/gestures';
import { choose } from '../support/itinerary';
import { setScene } from '../support/scene';
import { flying, MATCH } from './support';

const CORPORATE_WORDS =
  /\b(corporate|guests?|hosts?|staff|VIP|register|cost centre|organisation)\b/i;
const SEATS = [{ area: 'North stand', seats: 'Block 7, row 2, seats 1-8', gate: '14' }];

const expectCalm = async (page: Page) =>
  expect(await page.locator('body').innerText()).not.toMatch(CORPORATE_WORDS);

test('someone travelling alone has their day, flight, room, pass and help, and no corporate word', async ({
  services,
  openTrip,
}) => {
  const scene = await setScene(services, { travellers: ['Sam Okoro'], plan: [MATCH] });
  const sam = scene.travellers[0]!;
  await stageHotel(services, scene, 'Villa Flaminia', [['311', 'single', sam.memberId]]);
  await hospitalityOn(services, scene).seat('Italy v Scotland', SEATS, [sam.memberId]);
  await runAs(services, scene.tripId, scene.owner, [
    flying('BA548', scene.trip.startDate, [sam.memberId]),
    {
      name: 'booking.edit',
      input: { from: {}, to: { travelCompany: 'Touchline', helpline: '+442079460900' } },
    },
  ]);

  const { page, cutOff } = await openTrip(sam);
  await expect(shown(page, 'In 10 days')).toBeVisible();
  await expectCalm(page);
  await tap(page, /^Match day pass/);
  await expect(shown(page, /North stand/)).toBeVisible();
  await expectCalm(page);
  await tap(page, 'Back');
  await openSection(page, 'Flights');
  await expect(button(page, /BA 548/)).toBeVisible();
  await openSection(page, 'People');
  await expectCalm(page);
  await tap(page, /^Sam Okoro/);
  await expect(shown(page, 'Room 311')).toBeVisible();
  await expectCalm(page);

  await expect.poll(() => savedOn(page)).toContain('Touchline');
  cutOff();
  await page.goto('/');
  await expect(button(page, /Rome Rugby Weekend/)).toBeVisible();
  await expectCalm(page);
  await tap(page, /Rome Rugby Weekend/);
  await choose(page, 'Trip menu', 'Booking and help');
  await expect(shown(page, '+44 20 7946 0900')).toBeVisible();
  await expectCalm(page);
});

test('a family travels on one account', async ({ services, openTrip }) => {
  const scene = await setScene(services, { travellers: ['Mira Holt', 'Tom Reyne'], plan: [MATCH] });
  const [mira, tom] = [scene.travellers[0]!, scene.travellers[1]!];
  const [{ page: admin }, { page: lead }, { page: other }] = await Promise.all([
    openTrip(scene.owner),
    openTrip(mira),
    openTrip(tom),
  ]);

  await test.step('the organiser makes the party and asks a question', async () => {
    await openSection(admin, 'People');
    await tap(admin, /^Mira Holt/);
    for (const [name, age] of [
      ['Jo Holt', 'Adult'],
      ['Leo Holt', 'Child'],
    ] as const) {
      await tap(admin, 'Add a partner or child');
      await textBox(admin, 'Name').fill(name);
      await admin.getByRole('radio', { name: age }).click();
      await tap(admin, 'Save');
      await expect(button(admin, new RegExp(`^${name}.*${age}`))).toBeVisible();
    }
    await tap(admin, 'Back');
    await choose(admin, 'Trip menu', 'Questions');
    await tap(admin, 'Ask a question');
    await tap(admin, 'Menu');
    await tap(admin, 'Ask');
  });

  const party = partyOf(await runnerFor(services).read(scene.tripId), mira.memberId).map(
    ({ id }) => id,
  );
  await stageHotel(services, scene, 'Villa Flaminia', [['402', 'family', ...party]]);
  await hospitalityOn(services, scene).seat('Italy v Scotland', SEATS, [tom.memberId, ...party]);
  await runAs(services, scene.tripId, scene.owner, [
    flying('BA552', scene.trip.startDate, party.slice(1)),
  ]);

  await test.step('the lead answers for two, and the organiser for the third', async () => {
    await tap(lead, /^3 answers to give/);
    for (const name of ['Mira Holt', 'Leo Holt']) {
      await lead.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Fish' }).click();
    }
    await tap(lead, 'Finish later');
    await expect(button(lead, /^1 answer to give/)).toBeVisible();

    await tap(admin, /^Which main course.*2 \/ 5/);
    await tap(admin, 'Remind 3 people');
    await expect(shown(sheet(admin), /^Sent by/)).toBeVisible();
    await finishSheet(admin, 'Close');
    await tap(admin, /^Jo Holt/);
    await admin.getByRole('radio', { name: 'Meat' }).click();
    await expect(button(lead, /to give/)).toBeHidden();
  });

  await test.step('the lead has their passes, flights and rooms, and fills in a diet', async () => {
    await tap(lead, /^Match day pass/);
    await expect(shown(lead, /Leo Holt/)).toBeVisible();
    await tap(lead, 'Back');
    await openSection(lead, 'Flights');
    await expect(shown(lead, 'Jo Holt and Leo Holt')).toBeVisible();
    await expect(button(lead, /BA 552/)).toBeVisible();
    await openSection(lead, 'People');
    await button(lead, /^Leo Holt.*Room 402/)
      .first()
      .click();
    await tap(lead, 'Edit details');
    await textBox(lead, 'Dietary notes').fill('Nut allergy');
    await tap(lead, 'Save details');
    await expect.poll(() => savedOn(admin)).toContain('Nut allergy');
    await tap(lead, 'Back');
  });

  await test.step('the lead answers a count for some, then all, and is rung about the child', async () => {
    await runAs(services, scene.tripId, scene.owner, [
      { name: 'headcount.open', input: { label: 'At the gate' } },
    ]);
    await admin.goto(`/trips/${scene.tripId}`);
    await tap(admin, 'Headcount');
    await openSection(lead, 'Itinerary');
    await lead.getByRole('checkbox', { name: 'Leo Holt' }).click();
    await tap(lead, '2 of 3 here');
    await expect(admin.getByRole('tab', { name: 'Here 2' })).toBeVisible();
    await expect(button(admin, 'Call Mira Holt about Leo Holt')).toBeVisible();

    await lead.getByRole('checkbox', { name: 'Leo Holt' }).click();
    await tap(lead, "We're all here");
    await expect(shown(lead, "You said “We're all here”")).toBeVisible();
    await expect(admin.getByRole('tab', { name: 'Here 3' })).toBeVisible();
  });

  await expect.poll(() => savedOn(other)).toContain('At the gate');
  expect(await savedOn(other)).toContain('Jo Holt');
  expect(await savedOn(other)).not.toMatch(/Leo Holt|Nut allergy|questionId/);
});
