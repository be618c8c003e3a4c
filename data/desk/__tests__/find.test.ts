import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { findIn } from '../find';

const trip = hospitalityTrip();
const ana = trip.add('Ana Muñoz', { dietary: 'Vegan', phoneE164: '+442079460777' });
trip.send('booking.edit', { from: {}, to: { clientType: 'corporate', organisation: 'Northgate' } });
trip.send('affiliation.edit', { id: ana.id, from: {}, to: { company: 'Kestrel' } });
trip.addRooms('412');
trip.putInRoom('412', ana);
trip.send('leg.add', {
  number: 'BA553',
  date: '2027-06-07',
  direction: 'home',
  memberIds: [ana.id],
  typed: {},
});
trip.send('allotment.add', {
  itemId: trip.raceId,
  admission: 'seats',
  allotments: [{ area: '', gate: '', packageId: null, block: '7B', row: '22', first: 9, last: 9 }],
});
trip.seatEveryone();

test.each([
  ['412', ['Room 412', 'Ana Muñoz']],
  ['BA553', ['BA 553', 'Ana Muñoz']],
  ['ba 553', ['BA 553', 'Ana Muñoz']],
  ['vegan', ['Ana Muñoz']],
  ['munoz', ['Ana Muñoz']],
  ['kestrel', ['Ana Muñoz']],
  ['020 7946 0777', ['Ana Muñoz']],
  ['7b row 22', ['Block 7B, row 22, seat 9']],
  ['race', ['Race']],
  ['', ['Ana Muñoz', 'Niamh']],
  ['zzz', []],
])('“%s” finds %j', (query, titles) => {
  expect(
    findIn(trip.records, query).flatMap(({ found }) => found.map(({ title }) => title)),
  ).toEqual(titles);
});
