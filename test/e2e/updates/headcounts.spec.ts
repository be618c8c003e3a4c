import { partition, range } from 'es-toolkit';

import { addPeople, runAs } from '@/dev/samples/stage';

import {
  button,
  expect,
  finishSheet,
  openSection,
  type Phone,
  pushesTo,
  setScene,
  sheet,
  shown,
  tally,
  tap,
  test,
  textBox,
} from '../support';

async function setSignal({ context, cutOff, reconnect }: Phone, hasSignal: boolean) {
  (hasSignal ? reconnect : cutOff)();
  await context.setOffline(!hasSignal);
}

test('two admins, one with no signal, count a coach of 52 to the last person', async ({
  openTrip,
  services,
}) => {
  const scene = await setScene(services, {
    coadmins: ['Callum Reid'],
    travellers: ['Yara Nasser', 'Zoe Marsh', 'Ola Berg'],
    plan: [[2, '11:30', null, 'transfer', 'Coaches to the stadium']],
  });
  const [yara, zoe, ola] = [scene.travellers[0]!, scene.travellers[1]!, scene.travellers[2]!];
  const names = range(1, 51).map((number) => `Guest ${number}`);
  const memberIds = [
    ...[scene.owner, ...scene.coadmins, yara, zoe].map(({ memberId }) => memberId),
    ...(await addPeople(
      services,
      scene,
      names.map((name) => ({ name })),
    )),
  ];
  await runAs(services, scene.tripId, scene.owner, [
    {
      name: 'group.add',
      input: { name: 'Coach A', capacity: null, standsAlone: false, memberIds },
    },
  ]);
  const [{ page: front }, callum] = await Promise.all([
    openTrip(scene.owner),
    openTrip(scene.coadmins[0]!),
  ]);
  const back = callum.page;

  callum.cutOff();
  for (const door of [front, back]) {
    await tap(door, 'Count');
    await tap(door, 'Roll call of Coach A');
    await expect(door.getByRole('heading', { name: 'Coaches to the stadium' })).toBeVisible();
  }

  await expect(button(front, /^Guest 1 Not on the app/)).toBeVisible();
  await button(front, 'Tick off Guest 2').hover();
  const place = await button(front, 'Tick off Guest 2').boundingBox();
  await tap(front, 'Tick off Guest 1');
  await expect(button(front, /^Guest 1 Ticked by you · \d\d:\d\d/)).toBeVisible();
  expect(await button(front, 'Tick off Guest 2').boundingBox()).toEqual(place);
  await tap(front, 'Undo Guest 1');
  await expect(tally(front, '0 Here')).toBeVisible();

  await setSignal(callum, false);

  // Guest 1 is ticked at both doors.
  const queues = partition(names, (_, index) => index % 2 === 0);
  await tap(back, 'Tick off Guest 1');
  await Promise.all(
    [front, back].map(async (door, index) => {
      for (const name of queues[index]!) await tap(door, `Tick off ${name}`);
    }),
  );
  await expect(tally(front, '25 Here')).toBeVisible();
  await expect(tally(back, '26 Here')).toBeVisible();

  await setSignal(callum, true);
  for (const door of [front, back]) {
    await expect(tally(door, '50 Here')).toBeVisible();
    await expect(tally(door, '2 No answer')).toBeVisible();
  }

  await tap(back, 'Hide 50 found');
  await tap(back, 'Tick off Yara Nasser');
  await tap(front, 'Chase 1');
  await expect(sheet(front)).toContainText('Sent by push to 1 person');
  await expect(button(front, 'Text Zoe Marsh')).toBeVisible();
  await expect.poll(() => pushesTo(zoe.email)).toHaveLength(1);
  expect([...(await pushesTo(yara.email)), ...(await pushesTo(ola.email))]).toEqual([]);
  await finishSheet(front, 'Close');

  await tap(back, 'Tick off Zoe Marsh');
  await expect(tally(front, '52 Here')).toBeVisible();
  await tap(front, 'Close count');
  await expect(sheet(front)).toContainText('Nobody is missing');
  await finishSheet(front, 'Close count');
  await expect(button(back, 'Roll call again')).toBeVisible();
  await front.getByRole('tab', { name: 'Here 52' }).click();
  await expect(button(front, /^Guest 2 Ticked by Callum/)).toBeVisible();
  await tap(back, 'Back');
  await openSection(back, 'Updates');
  await expect(shown(back, /\d+ here/)).toHaveText(['52 here, 0 away, 0 no answer']);
});

test('a headcount stays true when either side loses its signal', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne', 'Ola Berg'],
  });
  const [admin, mira] = await Promise.all([openTrip(owner), openTrip(travellers[0]!)]);
  const { page } = admin;
  await tap(page, 'Count');
  await textBox(page, 'What it is for').fill('Leaving the hotel');
  admin.cutOff();
  await tap(page, 'Ask 3 people');
  await expect(sheet(page)).toContainText('This needs a connection');
  admin.reconnect();
  await tap(page, 'Ask 3 people');
  await tap(mira.page, 'Not with group');
  await expect(tally(page, '1 Away')).toBeVisible();

  mira.cutOff();
  await tap(mira.page, "I'm here");
  await expect(shown(mira.page, /^Your answer was not sent/)).toBeVisible();
  await expect(shown(mira.page, /^You said “Not with group”/)).toBeVisible();

  await setSignal(admin, false);
  await expect(shown(page, /^As of \d\d:\d\d$/)).toBeVisible();
  mira.reconnect();
  await tap(mira.page, "I'm here");
  await expect(shown(mira.page, /^You said “I'm here”/)).toBeVisible();
  await expect(tally(page, '0 Here')).toBeVisible();

  await tap(page, /^Ola Berg/);
  await tap(sheet(page), /^Excuse/);
  await page.getByRole('radio', { name: 'Unwell' }).click();
  await finishSheet(page, 'Excuse');
  await expect(button(page, /^Ola Berg Excused by you.*Unwell/)).toBeVisible();

  await setSignal(admin, true);
  await expect(tally(page, '1 Here')).toBeVisible();
  await expect(tally(page, '0 Away')).toBeVisible();
  await expect(shown(page, /^As of/)).toBeHidden();

  await tap(page, 'Close count');
  await expect(sheet(page)).toContainText('Still missing: Tom Reyne.');
  await finishSheet(page, 'Close count');
  await expect(button(mira.page, 'Not with group')).toBeHidden();

  await tap(page, 'Ask again');
  await expect(tally(page, '3 No answer')).toBeVisible();
  await expect(button(mira.page, "I'm here")).toBeVisible();
  await tap(page, 'Back');
  await openSection(page, 'Updates');
  await expect(shown(page, '1 here, 0 away, 1 no answer, 1 excused')).toBeVisible();
});
