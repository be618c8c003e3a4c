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
  shown,
  startDrag,
  swipe,
  tap,
  test,
  textBox,
  waitUntilAbove,
} from '../support';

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

test('a row that reaches the end of its day in one frame is dropped last', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, { plan: hourly(1, ['Brunch', 'Pit walk']) });
  const { page } = await openTrip(owner);

  const touch = await startDrag(page, 'Brunch');
  await touch.moveBy(24);
  await touch.moveBy(80, 1);
  await waitUntilAbove(page, 'Pit walk', 'Brunch');
  await touch.release();
  await expect(rows(page)).toHaveText([/Pit walk/, /Brunch/]);
});

test('a row opens its item after another row is dropped at its own index', async ({
  openTrip,
  services,
}) => {
  const { owner } = await setScene(services, { plan: hourly(1, ['Brunch', 'Pit walk']) });
  const { page } = await openTrip(owner);
  const touch = await startDrag(page, 'Brunch');
  await touch.moveBy(28);
  await touch.release();
  await finishSheet(page, 'Close');

  await row(page, 'Pit walk').tap();
  await tap(page, 'Edit');
  await expect(textBox(page, 'Title')).toHaveValue('Pit walk');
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

  const downwardDrag = await startDrag(page, 'Visit A');
  await downwardDrag.moveTo(780);
  await expect(row(page, 'Visit L')).toBeInViewport({ ratio: 1 });
  await downwardDrag.release();
  await expect(row(page, 'Visit').last()).toContainText('Visit A');

  const upwardDrag = await startDrag(page, 'Visit J');
  await upwardDrag.moveTo(240);
  await expect(row(page, 'Visit B')).toBeInViewport({ ratio: 1 });
  await upwardDrag.release();
  await expect(row(page, 'Visit').first()).toContainText('Visit J');

  const interruptedDrag = await startDrag(page, 'Visit C');
  await interruptedDrag.moveBy(60);
  await runAs(services, tripId, owner, ordersFor(trip, [[1, '12:30', null, 'meal', 'Snack']]));
  await expect(row(page, 'Snack')).toBeVisible();
  await interruptedDrag.release();
  await swipe(page, { x: 180, y: 750 }, 260);
  await swipe(page, { x: 180, y: 750 }, 260);
  await expect(shown(page, /^Day 2 of 4/)).toBeInViewport();

  await tap(page, 'Add');
  await expect(button(page, /^Day,/)).toContainText(formatDay(addDays(trip.startDate, 1)));
});
