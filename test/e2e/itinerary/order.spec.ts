import { addDays } from '@/data/time/day';
import { formatDay } from '@/data/time/words';
import { ordersFor, type Planned } from '@/dev/samples/plan';
import { runAs } from '@/dev/samples/stage';

import {
  addItem,
  button,
  drag,
  expect,
  finishSheet,
  row,
  rows,
  setScene,
  sheet,
  swipe,
  tap,
  test,
} from '../support';
import { shown } from '../support/gestures';
import { handleOf } from '../support/itinerary';

const hourly = (day: number, titles: string[]) =>
  titles.map((title, index): Planned => [day, `${10 + index}:00`, null, 'experience', title]);

test('an order made by hand outlasts new items, until the day is sorted', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, { plan: hourly(1, ['Brunch', 'Pit walk']) });
  const { page } = await openTrip(owner);
  await button(page, 'Reorder Pit walk').tap();
  await expect(button(sheet(page), 'Move down')).toBeHidden();
  await finishSheet(page, 'Move up');
  await addItem(page, 'Dinner', '20:00');
  await expect(rows(page)).toHaveText([/Pit walk/, /Brunch/, /Dinner/]);

  await button(page, 'Reorder Brunch').press('Enter');
  await finishSheet(page, 'Move down');
  await expect(rows(page)).toHaveText([/Pit walk/, /Dinner/, /Brunch/]);

  await tap(page, 'Sort by time');
  await expect(rows(page)).toHaveText([/Brunch/, /Pit walk/, /Dinner/]);
  await expect(button(page, 'Sort by time')).toBeHidden();
});

test('two admins who reorder at once both have their way', async ({ openTrip, services }) => {
  const { owner, coadmins } = await setScene(services, {
    coadmins: ['Callum Reid'],
    plan: hourly(1, ['Brunch', 'Pit walk', 'Lunch', 'Laps']),
  });
  const [amara, callum] = [await openTrip(owner), await openTrip(coadmins[0]!)];

  amara.cutOff();
  await drag(amara.page, 'Laps', 'Brunch');
  await expect(rows(amara.page)).toHaveText([/Laps/, /Brunch/, /Pit walk/, /Lunch/]);
  await drag(callum.page, 'Brunch', 'Lunch');
  await expect(rows(callum.page)).toHaveText([/Pit walk/, /Lunch/, /Brunch/, /Laps/]);
  amara.reconnect();

  for (const { page } of [amara, callum]) {
    await expect(rows(page)).toHaveText([/Laps/, /Pit walk/, /Lunch/, /Brunch/]);
  }
});

test('a swipe on the rows scrolls, and dragging works further down', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, {
    plan: [
      ...hourly(
        1,
        [...'ABCDEFGH'].map((letter) => `Visit ${letter}`),
      ),
      ...hourly(2, ['Late brunch', 'Late lunch']),
    ],
  });
  const { page } = await openTrip(owner);
  await expect(row(page, 'Visit A')).toBeInViewport();
  await swipe(page, { x: 180, y: 730 }, 460);
  await swipe(page, { x: 180, y: 730 }, 300);
  await expect(row(page, 'Late lunch')).toBeInViewport();

  await drag(page, 'Late lunch', 'Late brunch');
  await expect(row(page, 'Late')).toHaveText([/Late lunch/, /Late brunch/]);
  await drag(page, 'Late lunch', 'Late brunch');
  await expect(row(page, 'Late')).toHaveText([/Late brunch/, /Late lunch/]);
});

test('a long day scrolls under a drag, and still scrolls after one is cut short', async ({
  openTrip,
  services,
}) => {
  const visits = [...'ABCDEFGHIJKL'].map((letter) => `Visit ${letter}`);
  const { owner, trip, tripId } = await setScene(services, {
    plan: [
      ...hourly(1, visits),
      ...hourly(2, ['Late brunch', 'Late lunch', 'Late tea', 'Late show']),
    ],
  });
  const { page } = await openTrip(owner);

  await swipe(page, await handleOf(page, 'Visit A'), 780, () =>
    expect(row(page, 'Visit L')).toBeInViewport({ ratio: 1 }),
  );
  await expect(row(page, 'Visit').last()).toContainText('Visit A');
  await swipe(page, await handleOf(page, 'Visit J'), 240, () =>
    expect(row(page, 'Visit B')).toBeInViewport({ ratio: 1 }),
  );
  await expect(row(page, 'Visit').first()).toContainText('Visit J');

  const held = await handleOf(page, 'Visit C');
  await swipe(page, held, held.y + 60, async () => {
    await runAs(services, tripId, owner, ordersFor(trip, [[1, '12:30', null, 'meal', 'Snack']]));
    await expect(row(page, 'Snack')).toBeVisible();
  });
  await swipe(page, { x: 180, y: 750 }, 260);
  await swipe(page, { x: 180, y: 750 }, 260);
  await expect(shown(page, /^Day 2 of 4/)).toBeInViewport();

  await tap(page, 'Add');
  await expect(button(page, /^Day,/)).toContainText(formatDay(addDays(trip.startDate, 1)));
});
