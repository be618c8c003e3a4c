import type { Page } from '@playwright/test';

import { button, expect, row, setScene, shown, tap, test, textBox } from '../support';

async function edit(page: Page, fields: Record<string, string>) {
  await tap(page, 'Edit');
  for (const [label, text] of Object.entries(fields)) await textBox(page, label).fill(text);
  await tap(page, 'Save item');
  await expect(button(page, 'Edit')).toBeVisible();
}

for (const loser of ['offline', 'online'] as const) {
  test(`of two edits to one field the later stands, and the ${loser} admin is told`, async ({
    openTrip,
    services,
  }) => {
    const { owner, coadmins } = await setScene(services, {
      coadmins: ['Callum Reid'],
      plan: [[1, '15:10', null, 'event', 'Italy v Scotland']],
    });
    const [offline, online] = [await openTrip(owner), await openTrip(coadmins[0]!)];
    const [first, second] = loser === 'offline' ? [offline, online] : [online, offline];
    for (const { page } of [first, second]) await row(page, 'Italy v Scotland').click();

    offline.cutOff();
    await edit(first.page, { Notes: 'Gate B', 'Dress code': 'Kilts' });
    await edit(second.page, { Notes: 'Gate D' });
    offline.reconnect();

    for (const { page } of [first, second]) {
      await expect(shown(page, 'Gate D')).toBeVisible();
      await expect(shown(page, 'Kilts')).toBeVisible();
    }
    await tap(first.page, /^Updated by someone else/);
    await expect(shown(first.page, 'Gate B')).toBeVisible();
    await expect(shown(second.page, 'Updated by someone else')).toBeHidden();
  });
}
