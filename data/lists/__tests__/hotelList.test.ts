import { lodgedTrip } from '@/test/support/lodgedTrip';

import { cellsOf, listOf } from './importing';

test('the hotel’s list tells a double from a twin, has each guest’s nights, and loses who is not coming', () => {
  const trip = lodgedTrip();
  const [ana, ben, cy, di, mira, tom, ola] = trip.addAll('Ana Ben Cy Di Mira Tom Ola');
  trip.addRooms('214 double, 215 twin, 305 triple');
  trip.putInRoom('214', ana, ben);
  trip.putInRoom('215', cy, di);
  trip.putInRoom('305', mira, tom, ola);
  trip.setNeeds(ana, { arrival: '2027-06-02' });
  trip.decline(tom);
  trip.remove(ola);

  expect(cellsOf(trip, 'rooming').map((cells) => [...cells.slice(0, 3), cells.at(-1)])).toEqual([
    ['Ana', '214', 'Double', 5],
    ['Ben', '214', 'Double', 4],
    ['Cy', '215', 'Twin', 4],
    ['Di', '215', 'Twin', 4],
    ['Mira', '305', 'Triple', 4],
  ]);
  expect(listOf(trip, 'rooming').table().totals).toContainEqual({
    label: 'Room nights',
    value: 5 + 4 + 4,
  });
});
