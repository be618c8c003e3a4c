import { memberKey } from '@/data/frame/keys';
import { ordersFor } from '@/dev/samples/plan';
import { bringIn, runAs } from '@/dev/samples/stage';

import {
  button,
  choose,
  expect,
  finishSheet,
  mailTo,
  pickTime,
  pushesTo,
  row,
  rows,
  savedOn,
  setScene,
  sheet,
  shown,
  someone,
  tap,
  test,
  textBox,
} from '../support';

test('an item reaches only its people, as "View as" shows', async ({ openTrip, services }) => {
  const { tripId, owner } = await setScene(services, {
    travellers: ['Mira Holt'],
    plan: [
      [1, '12:30', null, 'meal', 'Suite lunch'],
      [1, '15:10', null, 'event', 'The match'],
      [1, '20:00', null, 'meal', 'Team dinner', { state: 'draft' }],
    ],
  });
  const { page } = await openTrip(owner);
  await row(page, 'Suite lunch').click();
  await tap(page, 'Edit');
  await page.getByRole('radio', { name: 'Chosen people' }).click();
  await sheet(page).getByRole('checkbox', { name: 'Mira Holt' }).click();
  await finishSheet(page, 'Done · 1 person');
  await tap(page, 'Save item');
  await expect(button(page, '1 person Mira Holt')).toBeVisible();
  await tap(page, 'Back');

  const [latecomer] = await bringIn(services, tripId, [await someone(services, 'Tom Reyne')]);
  const tom = (await openTrip(latecomer!)).page;
  await expect(rows(tom)).toHaveText([/The match/]);
  await expect.poll(() => savedOn(tom)).toContain('The match');
  await expect.poll(() => savedOn(tom)).not.toMatch(/Suite lunch|Team dinner/);

  await choose(page, 'Trip menu', 'View as');
  await sheet(page).getByRole('radio', { name: 'Tom Reyne' }).click();
  await expect(shown(page, 'Viewing as Tom Reyne')).toBeVisible();
  await expect(rows(page)).toHaveText(await rows(tom).allTextContents());
  await expect(button(page, 'Add')).toBeHidden();

  await tap(page, 'Stop viewing');
  await tap(page, /^20:00 Team dinner .*Draft$/);
  await tap(page, 'Publish');
  await expect(rows(tom)).toHaveText([/The match/, /Team dinner/]);
});

test('one tap tells just an item’s people of a change, and of its cancelling', async ({
  openTrip,
  services,
}) => {
  const { tripId, trip, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne'],
  });
  const [miraHolt, tom] = [travellers[0]!, travellers[1]!];
  const audience = [memberKey(miraHolt.memberId)];
  await runAs(
    services,
    tripId,
    owner,
    ordersFor(trip, [
      [1, '18:00', null, 'experience', 'Boat trip', { venueName: 'North pier', audience }],
    ]),
  );
  const { page } = await openTrip(owner);
  const mira = (await openTrip(miraHolt)).page;

  await row(page, 'Boat trip').click();
  await tap(page, 'Edit');
  await pickTime(page, 'Starts', '18:45');
  await textBox(page, 'Venue').fill('South pier');
  await tap(page, 'Save item');
  await tap(page, 'Tell 1 person');
  await expect(shown(page, 'People told')).toBeVisible();

  const news = 'Time: now 18:45, was 18:00.\nVenue: now South pier, was North pier.';
  await expect
    .poll(() => pushesTo(miraHolt.email))
    .toMatchObject([{ body: expect.stringContaining(news) }]);
  await tap(mira, /^18:45 Boat trip .*Changed$/);
  await expect(shown(mira, '18:00 → 18:45')).toBeVisible();
  await tap(mira, 'Back');

  await choose(page, 'Actions', 'Cancel item');
  await tap(page, 'Tell 1 person');
  await expect(row(mira, 'Cancelled').getByText('Boat trip')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect
    .poll(() => pushesTo(miraHolt.email))
    .toMatchObject([{ body: expect.stringMatching(/^Boat trip .* is cancelled\.$/) }, {}]);
  expect([...(await pushesTo(tom.email)), ...(await mailTo(tom.email))]).toEqual([]);
});
