import { readFile } from 'node:fs/promises';

import {
  button,
  choose,
  expect,
  pickTime,
  row,
  savedOn,
  setScene,
  shown,
  tap,
  test,
} from '../support';

for (const timeZone of ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland']) {
  test(`the days follow the trip’s clock, offline too, on a phone in ${timeZone}`, async ({
    openTrip,
    services,
  }) => {
    const { travellers } = await setScene(services, {
      travellers: ['Mira Holt'],
      city: 'Los Angeles',
      countryCode: 'US',
      timeZone: 'America/Los_Angeles',
      startDate: '2027-02-12',
      endDate: '2027-02-15',
      plan: [
        [1, '16:00', '11:00', 'hotel', 'The Figueroa', { endDay: 4 }],
        [2, '20:30', '22:30', 'meal', 'Dinner'],
      ],
    });
    const { page, cutOff } = await openTrip(travellers[0]!, { timeZone });
    await expect.poll(() => savedOn(page)).toContain('Dinner');
    cutOff();
    await page.clock.setSystemTime('2027-02-14T04:45Z');
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Today · Sat 13 Feb' })).toBeInViewport();
    await expect(button(page, /^20:30 22:30 Dinner .*On now$/)).toBeVisible();
    await expect(button(page, 'Night The Figueroa Night 2 of 3')).toBeVisible();
    await expect(button(page, '11:00 The Figueroa Check-out')).toBeVisible();
    await expect(shown(page, 'Day 2 of 4 · Los Angeles time')).toHaveCount(
      timeZone === 'America/Los_Angeles' ? 0 : 1,
    );

    await page.getByRole('radio', { name: 'Fri 12' }).click();
    await expect(button(page, '16:00 The Figueroa Check-in · 3 nights')).toBeInViewport();

    await tap(page, 'Back');
    await page.clock.setSystemTime('2027-02-16T07:58Z');
    await expect(shown(page, 'Day 4 of 4')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Happening now' })).toBeVisible();
    await page.clock.setSystemTime('2027-02-16T08:00Z');
    await expect(shown(page, 'Finished')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  });
}

test('a calendar file holds one’s own items, and a later one updates them', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    startDate: '2027-06-03',
    endDate: '2027-06-07',
    plan: [
      [4, '15:00', '17:00', 'event', 'Race'],
      [4, '20:00', null, 'meal', 'Surprise', { state: 'draft' }],
    ],
  });
  const { page } = await openTrip(owner, { timeZone: 'America/New_York' });
  async function calendar() {
    const download = page.waitForEvent('download');
    await choose(page, 'Trip menu', 'Add to calendar');
    return readFile(await (await download).path(), 'utf8');
  }

  const first = await calendar();
  expect(first).toContain('DTSTART:20270606T130000Z\r\nDTEND:20270606T150000Z');
  expect(first).not.toContain('Surprise');

  await row(page, 'Race').click();
  await tap(page, 'Edit');
  await pickTime(page, 'Starts', '14:00');
  await tap(page, 'Save item');
  await expect(button(page, 'Edit')).toBeVisible();
  await tap(page, 'Back');

  const second = await calendar();
  expect(second).toContain('DTSTART:20270606T120000Z');
  expect(second.match(/^UID:.*/gm)).toEqual(first.match(/^UID:.*/gm));
  expect(second.match(/^UID:.*/gm)).toHaveLength(2);
});

test('on a small phone a tag leaves its title the width of the row', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    plan: [
      [1, '12:30', null, 'meal', 'Lunch in the suite', { state: 'cancelled' }],
      [1, '15:10', null, 'event', 'The match'],
    ],
  });
  const { page } = await openTrip(owner, { viewport: { width: 320, height: 568 } });
  await expect(row(page, 'Lunch in the suite')).toContainText('Cancelled');
  const heightOf = async (title: string) => (await shown(page, title).boundingBox())!.height;
  expect(await heightOf('Lunch in the suite')).toBe(await heightOf('The match'));
});
