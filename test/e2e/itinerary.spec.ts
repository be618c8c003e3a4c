import type { Page } from '@playwright/test';

import { formatDay } from '@/data/time/words';

import {
  button,
  dayFromNow,
  expect,
  pickDay,
  pickTime,
  setScene,
  shown,
  tap,
  test,
  textBox,
} from './support';

async function editNotes(page: Page, notes: string) {
  await tap(page, 'Edit');
  await textBox(page, 'Notes').fill(notes);
  await tap(page, 'Save item');
  await expect(button(page, 'Edit')).toBeVisible();
}

test('an item is added, edited, deleted and brought back', async ({ openTrip, services }) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const { page } = await openTrip(owner);
  const mira = (await openTrip(travellers[0]!)).page;

  await tap(page, 'Add');
  await tap(page, 'Save item');
  await expect(shown(page, 'Give it a title')).toBeVisible();
  await expect(shown(page, 'Choose a time')).toBeVisible();
  await textBox(page, 'Title').fill('Stadium tour');
  await pickDay(page, 'Day', dayFromNow(11));
  await pickTime(page, 'Starts', '09:00');
  await tap(page, 'Save item');
  await expect(mira.getByRole('heading', { name: formatDay(dayFromNow(11)) })).toBeVisible();

  await tap(page, /^09:00 Stadium tour/);
  await tap(page, 'Edit');
  await pickTime(page, 'Ends', '10:30');
  await tap(page, 'Save item');
  await expect(button(mira, /^09:00 10:30 Stadium tour/)).toBeVisible();

  await tap(page, 'Delete');
  await expect(shown(mira, 'Nothing planned yet')).toBeVisible();
  await tap(page, 'Undo');
  await tap(mira, /^09:00 10:30 Stadium tour/);
  await expect(shown(mira, '09:00 to 10:30')).toBeVisible();
  await expect(button(mira, 'Edit')).toBeHidden();
});

for (const loser of ['offline', 'online'] as const) {
  test(`of two edits to one field the later stands, and the ${loser} admin is told`, async ({
    openTrip,
    services,
  }) => {
    const { owner, coadmins } = await setScene(services, {
      coadmins: ['Callum Reid'],
      plan: [[2, '15:10', null, 'event', 'Italy v Scotland']],
    });
    const phones = { offline: await openTrip(owner), online: await openTrip(coadmins[0]!) };
    const [first, second] =
      loser === 'offline' ? [phones.offline, phones.online] : [phones.online, phones.offline];
    for (const { page } of [first, second]) await tap(page, /^15:10 Italy v Scotland/);

    phones.offline.cutOff();
    await editNotes(first.page, 'Gate B');
    await editNotes(second.page, 'Gate D');
    phones.offline.reconnect();

    for (const { page } of [first, second]) {
      await expect(shown(page, 'Gate D')).toBeVisible();
      await tap(page, 'Back');
    }
    await tap(first.page, /^Updated by someone else/);
    await expect(shown(first.page, 'Gate B')).toBeVisible();
    await expect(shown(second.page, 'Updated by someone else')).toBeHidden();
  });
}
