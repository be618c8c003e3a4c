import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { accessByUser } from '../../people/access';
import { nothingSeen } from '../../updates/seen';
import { summarizeTrip } from '../summary';

test('an admin’s next item excludes items whose audience omits them', () => {
  const trip = pureTrip();
  const traveller = trip.join('Tom');
  trip.addItem({ title: 'Garage tour', startAt: june(6, '11:00'), audience: [traveller.key] });
  trip.addItem({ title: 'Dinner', startAt: june(6, '19:00') });

  const { records } = trip;
  const access = accessByUser(records).get(trip.owner.uid);
  const summary = summarizeTrip({ records, access, seen: nothingSeen }, june(6, '10:00'));
  expect(summary.next.title).toBe('Dinner');
});
