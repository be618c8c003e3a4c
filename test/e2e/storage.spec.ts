import type { Page } from '@playwright/test';

import type { Planned } from '@/dev/samples/plan';

import { expect, test } from './support';
import { savedOn, shown } from './support/gestures';
import { addItem, row } from './support/itinerary';
import { setScene } from './support/scene';

const plan: Planned[] = [[1, '15:10', null, 'event', 'Italy v Scotland']];

/** Down to the last character. */
const fillStorage = (page: Page) =>
  page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may fit.
      }
    }
  });

test('a full phone says so and still sends its edit, and a damaged copy mends itself', async ({
  openTrip,
  services,
}) => {
  const { owner, travellers } = await setScene(services, { travellers: ['Isla Munro'], plan });
  const [amara, isla] = [await openTrip(owner), await openTrip(travellers[0]!)];
  await expect.poll(() => savedOn(amara.page)).toContain('Italy v Scotland');

  await fillStorage(amara.page);
  await addItem(amara.page, 'Welcome drinks', '18:00');
  await expect(shown(amara.page, 'This phone is out of room')).toBeVisible();
  await expect(row(isla.page, 'Welcome drinks')).toBeVisible();

  await amara.page.evaluate(() => localStorage.removeItem('filler'));
  await addItem(amara.page, 'Dinner', '20:00');
  await expect(shown(amara.page, 'This phone is out of room')).toBeHidden();
  await expect.poll(() => savedOn(amara.page)).not.toContain('/outbox/');

  amara.cutOff();
  await addItem(amara.page, 'Nightcap', '23:00');
  await amara.page.evaluate(() => {
    for (const [name, text] of Object.entries(localStorage)) {
      if (name.includes('/records/')) localStorage.setItem(name, text.slice(0, 40));
    }
  });
  await amara.page.reload();
  amara.reconnect();

  for (const { page } of [amara, isla]) {
    for (const title of ['Italy v Scotland', 'Dinner', 'Nightcap'])
      await expect(row(page, title)).toHaveCount(1);
  }
});
