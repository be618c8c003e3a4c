import { pickBy } from 'es-toolkit';

import { setUpWorld } from '@/test/support/world';

const world = setUpWorld();

const STARTS = { old: '2027-02-12', recent: '2027-04-10', next: '2027-06-06', far: '2027-10-09' };

let phone, trips;

beforeEach(async () => {
  phone = await world.phoneOf('Niamh');
  trips = {};
  for (const [name, day] of Object.entries(STARTS)) {
    trips[name] = await world.tripOf(phone, { name, startDate: day, endDate: day });
  }
  phone.disk.quota = phone.disk.used();
});

const savedTrips = () =>
  Object.keys(pickBy(trips, (id) => phone.disk.namesWith(`/records/${id}`).length > 0));

const saysOutOfRoom = () => phone.state.sync.failing.saving;

async function addOnTablet(tripId, fields) {
  const tablet = await world.phoneOf('Niamh');
  await tablet.addItem(tripId, fields);
  await world.pass();
}

test('the oldest finished trip goes first, without a warning, and stays on the list', async () => {
  await addOnTablet(trips.next);
  expect(savedTrips()).toEqual(['recent', 'next', 'far']);
  expect(saysOutOfRoom()).toBe(false);

  phone.restart({ offline: true });
  await world.pass();
  expect(phone.shown(trips.old).trip.trip.name).toBe('old');
  expect(Object.values(phone.shown(trips.next).item)).toMatchObject([{ title: 'Race' }]);
});

test('a later trip never pushes out a sooner one', async () => {
  await addOnTablet(trips.far, { startAt: Date.parse(STARTS.far), notes: '鈴'.repeat(2000) });
  expect(savedTrips()).toEqual(['next', 'far']);
  expect(saysOutOfRoom()).toBe(true);
});

test('the user is warned when a coming trip makes way for the outbox', async () => {
  phone.line.set({ offline: true });
  while (savedTrips().includes('far')) await phone.addItem(trips.next);
  await world.pass();
  expect(savedTrips()).toEqual(['next']);
  expect(saysOutOfRoom()).toBe(true);
});

test('the outbox is never evicted, and a change with no room left is refused', async () => {
  phone.line.set({ offline: true });
  await phone.addItem(trips.next, { title: 'Brunch' });
  await expect(phone.addItem(trips.next, { notes: '鈴'.repeat(2000) })).rejects.toThrow(
    'This phone is out of room',
  );

  phone.restart({ offline: false });
  await world.pass();
  expect(Object.values(phone.shown(trips.next).item)).toMatchObject([{ title: 'Brunch', seq: 2 }]);
});
