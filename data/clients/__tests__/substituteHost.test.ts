import { clientsTrip } from '@/test/support/clientsTrip';

import { hostOf } from '../hosts';

let trip, guest, substitute, host;
beforeEach(() => {
  trip = clientsTrip();
  [guest, substitute, host] = ['Mira', 'Tom', 'Hana'].map((name) => trip.join(name));
  trip.makeCorporate();
  trip.affiliate(host, { isStaff: true });
  trip.host(host, guest);
});

const replaceGuest = () =>
  trip.send('member.replace', { memberId: guest.id, substitute: substitute.id });

test('a substitute inherits the host of the guest whom they replace', () => {
  replaceGuest();
  expect(hostOf(trip.records, substitute.id).id).toBe(host.id);
});

test('a substitute who has a host keeps that host', () => {
  trip.host(trip.owner, substitute);
  replaceGuest();
  expect(hostOf(trip.records, substitute.id).id).toBe(trip.owner.id);
});

test('a substitute who is staff gets no host', () => {
  trip.affiliate(substitute, { isStaff: true });
  replaceGuest();
  expect(hostOf(trip.records, substitute.id)).toBeUndefined();
});
