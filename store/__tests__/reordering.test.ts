/** @jest-environment ./test/support/zoneEnvironment.js */
import { titlesByDay } from '@/test/support/itinerary';
import { june } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';
import { inEachPhoneZone } from '@/test/support/zones';

const world = setUpWorld();
const day = '2027-06-05';

let niamh, mira, tom, trip, brunch, walk;
beforeEach(async () => {
  ({ niamh, mira, tom, trip } = await world.party());
  brunch = await add('Brunch', '10:00');
  walk = await add('Pit walk', '11:00');
});

async function add(title, time, phone = niamh) {
  const id = await phone.addItem(trip, { title, startAt: june(5, time) });
  await world.pass();
  return id;
}

const drag = (phone, itemId, ...afterIds) =>
  phone.queue(trip, 'item.place', { itemId, afterIds, day });
const orderOn = (phone) => titlesByDay(phone.shown(trip))[day].join(', ');
const ordersShown = () => [...new Set([niamh, mira, tom].map(orderOn))];

inEachPhoneZone(() => {
  test('a drag outlasts a restart on every phone, changes no time, and no addition undoes it', async () => {
    await drag(niamh, walk);
    await world.pass();
    for (const phone of [niamh, mira, tom]) phone.restart({ offline: true });
    await world.pass();
    expect(ordersShown()).toEqual(['Pit walk, Brunch']);
    expect(tom.shown(trip).item[walk]).toMatchObject({ startAt: june(5, '11:00'), change: null });

    for (const phone of [niamh, mira, tom]) phone.line.set({ offline: false });
    await add('Dinner', '20:00');
    expect(ordersShown()).toEqual(['Pit walk, Brunch, Dinner']);
  });
});

test.each(['niamh', 'mira'])(
  'two admins’ offline drags both stand, with %s back first',
  async (first) => {
    const [lunch, dinner] = [await add('Lunch', '13:00'), await add('Dinner', '20:00')];
    for (const phone of [niamh, mira]) phone.line.set({ offline: true });
    await drag(niamh, walk);
    await drag(mira, lunch, brunch, walk, dinner);
    await add('Casino', '22:00', mira);
    expect(orderOn(niamh)).toBe('Pit walk, Brunch, Lunch, Dinner');
    expect(orderOn(mira)).toBe('Brunch, Pit walk, Dinner, Lunch, Casino');

    for (const phone of first === 'niamh' ? [niamh, mira] : [mira, niamh]) {
      phone.line.set({ offline: false });
      await world.pass();
    }
    expect(ordersShown()).toEqual(['Pit walk, Brunch, Dinner, Lunch, Casino']);
  },
);

test('a dragged item follows the one it was dropped under, wherever another admin has put that', async () => {
  await add('Lunch', '13:00');
  const dinner = await add('Dinner', '20:00');
  await Promise.all([drag(niamh, walk), drag(mira, dinner, brunch, walk)]);
  await world.pass();
  expect(ordersShown()).toEqual(['Pit walk, Dinner, Brunch, Lunch']);
});

test('two drags of one item at once leave it once, in the same place for all', async () => {
  const dinner = await add('Dinner', '20:00');
  await Promise.all([drag(niamh, dinner), drag(mira, dinner, brunch)]);
  await world.pass();
  expect(ordersShown()).toEqual(['Brunch, Dinner, Pit walk']);
  expect([...niamh.state.outbox, ...mira.state.outbox]).toEqual([]);
});
