import { hospitalityTrip } from '@/test/support/hospitalityTrip';
import { lodgedTrip } from '@/test/support/lodgedTrip';
import { pureTrip } from '@/test/support/pureTrip';
import { newId, RACE } from '@/test/support/samples';

import { registerTermsOf } from '../../clients/register';
import { imprintOf } from '../../lists/sent/imprint';
import { roomingLists } from '../../lists/tables/stay';

test.each([
  ['item.add', (fields) => fields],
  [
    'item.edit',
    ({ organiserIds }, itemId) => ({ itemId, from: { organiserIds: [] }, to: { organiserIds } }),
  ],
  ['item.restore', (fields) => ({ itemId: newId(), fields, sortIndex: 0 })],
])('%s leaves out an organiser who went while it waited', (name, inputOf) => {
  const trip = pureTrip();
  const [mira, raceId] = [trip.join('Mira', 'coadmin'), trip.addItem()];
  trip.remove(mira);
  trip.run(trip.owner, name, inputOf({ ...RACE, organiserIds: [mira.id, trip.owner.id] }, raceId));

  expect(Object.values(trip.records.item).flatMap(({ organiserIds }) => organiserIds)).toEqual([
    trip.owner.id,
  ]);
});

test('a package takes its price with it', () => {
  const trip = hospitalityTrip();
  const [gold, silver] = [trip.addPackage('Gold', 2), trip.addPackage('Silver', 2)];
  trip.send('register.setTerms', { prices: { [gold]: 300, [silver]: 100 } });
  trip.send('package.delete', { id: gold });

  expect(registerTermsOf(trip.records).prices).toEqual({ [silver]: 100 });
});

test('a deleted hotel’s list keeps nobody’s name, even if it is marked as sent afterwards', () => {
  const trip = lodgedTrip();
  const tom = trip.add('Tom Reyne');
  trip.addRooms('101');
  trip.putInRoom('101', tom);
  const [{ id, table }] = roomingLists(trip.records);
  const sending = ['list.markSent', { id, ...imprintOf(table(), trip.records) }];
  trip.send(...sending);
  trip.remove(tom);
  expect(JSON.stringify(trip.records)).toContain('Tom Reyne');

  trip.send('hotel.delete', { id: trip.hotelId });
  expect(JSON.stringify(trip.records)).not.toContain('Tom Reyne');
  trip.send(...sending);
  expect(trip.records.sentList).toEqual({});
});
