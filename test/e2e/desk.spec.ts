import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { LOG_PAGE } from '@/data/desk/history/log';
import { itemLink, legLink, linkTo, pathInLink, tripPath } from '@/data/desk/links';
import type { Order } from '@/data/frame/commands';
import { proposeSeats } from '@/data/passes/proposal';
import { stageFlights, stageTransfers, timetabled } from '@/dev/samples/flights';
import { ordersFor } from '@/dev/samples/plan';
import { stageHotel } from '@/dev/samples/rooms';
import { stageRugbyWeekend } from '@/dev/samples/rugbyWeekend';
import { addPeople, answerAs, bringIn, runAs } from '@/dev/samples/stage';
import type { SourceFlight } from '@/functions/src/providers/flights';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import { expect, mailTo, pushesTo, test } from './support';
import { desk } from './support/desk';
import {
  button,
  finishSheet,
  openSection,
  pickTime,
  sheet,
  shown,
  signIn,
  tap,
  textBox,
} from './support/gestures';
import { scheduleTripDeletion } from './support/tripCleanup';
import { choose, row } from './support/itinerary';
import { dayFromNow, setScene, someone } from './support/scene';

/** How many times a finger came down while something was done. */
async function tapsIn(page: Page, doing: () => Promise<unknown>) {
  const count = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    document.addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await doing();
  return count.evaluate(({ taps }) => taps);
}

/** Types into whichever box has the cursor, so that a box that needs a tap first fails. */
async function typeInto(page: Page, role: 'searchbox' | 'textbox', text: string) {
  await expect(page.getByRole(role)).toBeFocused();
  await page.keyboard.insertText(text);
}

test('each job takes no more taps than it should, on the large sample @large', async ({
  openTrip,
  services,
}) => {
  test.slow();
  const [owner, coadmin, guest] = await Promise.all(
    ['Amara Bello', 'Callum Reid', 'Chiara Russo'].map((name) => someone(services, name)),
  );
  const users = { owner: owner!, coadmin: coadmin!, guest: guest! };
  scheduleTripDeletion(await stageRugbyWeekend(services, desk, users));

  const { page: chiara } = await openTrip(guest!);
  await expect(button(chiara, /^(Next · in|Now) /)).toBeInViewport({ ratio: 1 });
  await expect(button(chiara, "I'm here")).toBeInViewport({ ratio: 1 });
  await expect(button(chiara, /^Match day pass/)).toBeInViewport({ ratio: 1 });
  await tap(chiara, "I'm here");
  await tap(chiara, /^Match day pass/);
  await expect(shown(chiara, /^Ticket reference/)).toBeVisible();

  const { page } = await openTrip(owner!);
  await expect(button(page, 'Pass')).toBeInViewport({ ratio: 1 });
  const home = page.url();
  async function job(name: string, most: number, doing: () => Promise<number | void>) {
    let aside = 0;
    const taps = await tapsIn(page, async () => (aside = (await doing()) ?? 0));
    expect(taps - aside, name).toBeGreaterThan(0);
    expect(taps - aside, name).toBeLessThanOrEqual(most);
    await page.goto(home);
  }
  async function find(query: string) {
    await tap(page, 'Find');
    await typeInto(page, 'searchbox', query);
  }

  await job('Chase the missing', 2, async () => {
    await tap(page, 'Headcount');
    // Five were missing until Chiara's one tap.
    await tap(page, 'Chase 4');
    await expect(sheet(page)).toContainText('Sent by');
  });
  await job('Start counting a coach', 2, async () => {
    await tap(page, 'Count');
    await tap(page, 'Roll call of Coach B');
    await expect(button(page, 'Close count')).toBeVisible();
  });
  await job('Tell one group something', 3, async () => {
    await tap(page, 'Announce');
    await typeInto(page, 'textbox', 'Use the side door.');
    await page.getByRole('radio', { name: 'Coach B' }).click();
    await tap(page, /^Send to \d+ people/);
    await expect(page.getByRole('tab', { name: 'Updates', selected: true })).toBeVisible();
  });
  await job('Mark a flight’s people as met', 3, async () => {
    await openSection(page, 'Flights');
    await page.getByRole('radio', { name: 'Arrivals' }).click();
    await tap(page, 'Mark everyone on KL 1603 as met');
    await expect(shown(page, 'Met everyone on KL 1603')).toBeVisible();
  });
  await job('Change someone’s coach', 4, async () => {
    await find('chiara russo');
    await tap(page, /^(CR )?Chiara Russo/);
    await tap(page, /^Coach A/);
    await sheet(page).getByRole('checkbox', { name: 'Coach B' }).click();
    await expect(shown(page, 'Put Chiara Russo in Coach B')).toBeVisible();
  });
  await job('Change someone’s room', 4, async () => {
    await find('chiara russo');
    await tap(page, /^(CR )?Chiara Russo/);
    await tap(page, /^Room 201/);
    await tap(sheet(page), /^Twin #\d+ · Empty/);
    await expect(shown(page, /^Put Chiara Russo in Twin/)).toBeVisible();
  });
  await job('Move the kick-off and tell everyone', 4, async () => {
    await tap(page, /^Kick-off 15:10/);
    await tap(page, 'Move kick-off');
    const inPicker = await tapsIn(page, () => pickTime(page, 'Kick-off', '15:40'));
    await finishSheet(page, /^Move \d items/);
    await expect.poll(async () => (await pushesTo(guest!.email))[0]?.body).toContain('now 15:40');
    return inPicker;
  });
  await job('Find someone and call', 2, async () => {
    await find('munoz');
    const dialled = page.waitForRequest(/^tel:\+44/);
    await button(page, /^Call .* Muñoz$/)
      .first()
      .click();
    await dialled;
  });
});

/** Five people who all have a room, a flight, a pick-up and a pass, with one bed and one seat to spare. */
async function stageSoundTrip(services: Services) {
  const scene = await setScene(services, {
    coadmins: ['Callum Reid'],
    travellers: ['Mira Holt', 'Tom Reyne', 'Ola Berg'],
    plan: [
      [2, '12:30', '14:00', 'meal', 'Lunch'],
      [2, '15:10', '17:00', 'event', 'The match'],
    ],
  });
  const { tripId, owner, coadmins, travellers } = scene;
  const itemId = scene.itemIds[1]!;
  const memberIds = [owner, ...coadmins, ...travellers].map(({ memberId }) => memberId);
  const run = (...orders: Order[]) => runAs(services, tripId, owner, orders);
  const read = () => runnerFor(services).read(tripId);
  const fly = (number: string, ids: string[], more?: Partial<SourceFlight>) =>
    stageFlights(services, desk, tripId, owner, [
      [timetabled(number, dayFromNow(10), 'LHR 08:50', 'FCO 12:25', more), 'in', ids],
    ]);

  await stageHotel(services, scene, 'Villa Flaminia', [
    ['101', 'triple', ...memberIds.slice(0, 3)],
    ['102', 'twin', ...memberIds.slice(3)],
    ['103', 'single'],
  ]);
  await fly('BA9001', memberIds);
  await stageTransfers(services, tripId, owner, { side: 'arrival', seats: 16, memberIds });
  const seats = {
    area: '',
    gate: '14',
    packageId: null,
    block: '7B',
    row: '22',
    first: 1,
    last: 6,
  };
  await run({ name: 'allotment.add', input: { itemId, admission: 'seats', allotments: [seats] } });
  const records = await read();
  await run({
    name: 'pass.assign',
    input: { itemId, moves: proposeSeats(records, records.item[itemId]!, memberIds) },
  });
  return { ...scene, run, read, fly };
}

test('a sound trip raises nothing, and ten problems are mended from the list', async ({
  openTrip,
  services,
}) => {
  const scene = await stageSoundTrip(services);
  const { tripId, trip, owner, coadmins, travellers, run, read, fly } = scene;
  const { page } = await openTrip(owner);
  await expect(button(page, 'Room 101')).toBeVisible();
  await expect(shown(page, '10 days to go')).toBeVisible();
  await expect(button(page, 'Nothing needs you')).toBeVisible();

  const [mira, tom] = travellers.map(({ memberId }) => memberId);
  const [legId] = Object.keys((await read()).leg);
  await run({ name: 'leg.setPeople', input: { legId: legId!, add: [], remove: [mira!, tom!] } });
  await fly('BA9002', [mira!], { status: 'cancelled' });
  await fly('BA9003', [tom!]);
  await run(
    ...ordersFor(trip, [
      [2, '13:30', null, 'experience', 'Museum'],
      [3, '20:00', null, 'meal', 'Supper', { timing: 'pencilled' }],
    ]),
    { name: 'door.set', input: { admits: 'approved' } },
  );
  await addPeople(services, scene, [{ name: 'Dev Malhotra' }, { name: 'Berg, Ola' }]);
  await bringIn(services, tripId, [await someone(services, 'Zoe Quinn')]);

  await expect(button(page, '10 things need you BA 9002 cancelled · 1 to rebook')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /Rome Rugby Weekend.*10 need you/);
  await tap(page, /^10 things need you/);

  await choose(page, 'More for: 1 request to join', 'I’ll take this');
  const callum = (await openTrip(coadmins[0]!)).page;
  await tap(callum, /^10 things need you/);
  await expect(shown(callum, 'Amara Bello is on it')).toBeVisible();
  await choose(callum, 'More for: 1 request to join', 'Snooze for an hour');
  await tap(callum, 'Back');
  await expect(button(callum, /^9 things need you/)).toBeVisible();
  for (const [link, title] of [
    [linkTo.requests, 'Requests to join'],
    [linkTo.advice, /advice/],
    [linkTo.answers, /answers/i],
    [itemLink(scene.itemIds[0]!), 'Lunch'],
    [legLink(legId!), /BA 9001/],
  ] as const) {
    await callum.goto(`/${tripPath(tripId, link)}`);
    await expect(shown(callum, title).first()).toBeVisible();
    await tap(callum, 'Back');
    await expect(button(callum, 'Find')).toBeVisible();
  }
  await callum.close();

  let left = 10;
  const mended = () => expect(button(page, /^More for: /)).toHaveCount(--left);

  await tap(page, 'Compare');
  await button(page, 'Merge').click();
  await finishSheet(page, 'Merge');
  await tap(page, 'Back');
  await mended();

  await tap(page, 'Rebook 1');
  await tap(page, /^New flight/);
  await sheet(page).getByRole('radio', { name: 'BA 9001' }).click();
  await tap(page, 'Rebook 1 person');
  await mended();

  await tap(page, 'Plan transfers');
  await tap(page, 'Add 1 transfer');
  await mended();

  await tap(page, 'Give them rooms');
  await tap(page, 'Give 1 person a room');
  await mended();

  await choose(page, 'More for: 1 person has no flight in', 'They make their own way');
  await mended();

  await tap(page, 'Seat them');
  await tap(page, 'Give 1 pass');
  await mended();

  await tap(page, 'Add a contact');
  await textBox(page, 'Emergency number').fill('+44 20 7946 0555');
  await tap(page, 'Save details');
  await mended();

  await tap(page, 'Change a time');
  await pickTime(page, 'Starts', '14:15');
  await tap(page, 'Save item');
  await mended();

  await tap(page, 'Set the time');
  await page.getByRole('checkbox', { name: 'Time to be confirmed' }).click();
  await tap(page, 'Save item');
  await mended();

  await tap(page, 'Answer');
  await tap(page, 'Turn down Zoe Quinn');
  await finishSheet(page, 'Turn down');
  await tap(page, 'Back');
  await expect(shown(page, 'Nothing needs you')).toBeVisible();
});

test('a new trip’s first steps are ticked off, and can be hidden', async ({
  openTrip,
  services,
}) => {
  const { page } = await openTrip((await setScene(services)).owner);
  await tap(page, 'Start the plan');
  await textBox(page, 'Title').fill('Lunch');
  await page.getByRole('radio', { name: 'Meal' }).click();
  await pickTime(page, 'Starts', '13:00');
  await tap(page, 'Save item');
  await expect(shown(page, '1 of 3 done')).toBeVisible();
  await tap(page, 'Hide first steps');
  await expect(button(page, 'Nothing needs you')).toBeVisible();
});

test('a change waits in view, enters the history, and its e-mail leads in through sign-in', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const { owner, travellers, tripId } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [[1, '12:30', null, 'meal', 'Lunch']],
  });
  const { email } = travellers[0]!;
  const { page, cutOff, reconnect } = await openTrip(owner);

  await row(page, 'Lunch').click();
  cutOff();
  await tap(page, 'Edit');
  await pickTime(page, 'Starts', '13:00');
  await tap(page, 'Save item');
  await expect(button(page, 'Tell 1 person')).toBeVisible();
  await tap(page, 'Back');
  await expect(row(page, 'Lunch')).toContainText('Not sent yet');
  reconnect();
  await expect(row(page, 'Lunch')).not.toContainText('Not sent yet');

  await row(page, 'Lunch').click();
  await tap(page, 'Tell 1 person');
  await expect(shown(page, 'People told')).toBeVisible();
  await choose(page, 'Actions', 'History');
  await expect(shown(page, /^Amara Bello /)).toHaveText([
    /told people of the change to Lunch/,
    /moved Lunch from .* 12:30 to .* 13:00/,
    /added Lunch/,
  ]);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await choose(page, 'Trip menu', 'History');
  await expect(shown(page, 'Mira Holt joined with the code')).toBeVisible();

  await expect
    .poll(() => pushesTo(email))
    .toMatchObject([{ path: `trips/${tripId}?section=updates` }]);
  await expect.poll(() => mailTo(email)).toHaveLength(1);
  const mira = (await openPhone({ path: `/${pathInLink((await mailTo(email))[0]!.text)}` })).page;
  await signIn(mira, email);
  await expect(mira.getByRole('tab', { name: 'Updates', selected: true })).toBeVisible();
  await tap(mira, 'Back');
  await expect(button(mira, 'Create trip')).toBeVisible();
});

test('a headcount that everyone has answered is closed from Needs you', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const [headcountId] = await runAs(services, tripId, owner, [
    { name: 'headcount.open', input: { label: 'At the gate' } },
  ]);
  await answerAs(services, { tripId, headcountId: headcountId! }, travellers, 'here');

  const { page } = await openTrip(owner);
  await tap(page, /^1 thing needs you/);
  await tap(page, 'Close count');
  await expect(shown(page, 'Nothing needs you')).toBeVisible();
});

test('a new headcount scrolls its answer buttons into the viewport', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: range(10, 24).map((hour) => [1, `${hour}:00`, null, 'meal', `Course ${hour}`]),
  });
  const { page } = await openTrip(travellers[0]!);
  await row(page, 'Course 23').scrollIntoViewIfNeeded();
  await expect(shown(page, '10 days to go')).not.toBeInViewport();

  await runAs(services, tripId, owner, [{ name: 'headcount.open', input: { label: 'Lobby' } }]);
  await expect(button(page, "I'm here")).toBeInViewport({ ratio: 1 });
});

test('History loads the next page at the end of the list', async ({ openTrip, services }) => {
  const scene = await setScene(services);
  for (let index = 0; index < LOG_PAGE; index++) {
    await addPeople(services, scene, [{ name: `Guest ${index}` }]);
  }

  const { page } = await openTrip(scene.owner);
  await choose(page, 'Trip menu', 'History');
  await expect(shown(page, /^Amara Bello /)).toHaveText([
    `Amara Bello added ${LOG_PAGE} people to the roster`,
    'Amara Bello created the trip',
  ]);
});

test('History loads when the connection is restored', async ({ openTrip, services }) => {
  const { page, cutOff, reconnect } = await openTrip((await setScene(services)).owner);
  cutOff();
  await choose(page, 'Trip menu', 'History');
  await expect(shown(page, 'History needs a connection')).toBeVisible();

  reconnect();
  await expect(shown(page, 'Amara Bello created the trip')).toBeVisible();
});
