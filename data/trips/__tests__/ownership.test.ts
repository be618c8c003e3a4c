import { listRecords } from '@/data/frame/records';
import { pureTrip } from '@/test/support/pureTrip';

import { describeNotice } from '../../notices/describe';

let trip, niamh, tom;
beforeEach(() => {
  trip = pureTrip();
  [niamh, tom] = [trip.owner, trip.join('Tom')];
});

const handOver = (from, { id }) => trip.run(from, 'trip.handOver', { memberId: id });
const leave = (member) => trip.run(member, 'member.leave', {});
const roles = () => Object.values(trip.records.member).map(({ name, role }) => `${name} ${role}`);

test('a transfer leaves one owner, who is told, and the old one a co-admin', () => {
  expect(handOver(niamh, tom).access).toMatchObject([
    { uid: 'niamh', access: { role: 'coadmin' } },
    { uid: 'tom', access: { role: 'owner', keys: ['all', tom.key, 'admins'] } },
  ]);
  const [notice] = trip.readableBy(tom, trip.records.notice);
  expect(describeNotice(notice, trip.records).title).toBe('You now own this trip');
  expect(handOver(niamh, niamh).refusal).toBe('Only the owner can do that');
  expect(roles()).toEqual(['Niamh coadmin', 'Tom owner']);
});

test('a transfer to oneself or to someone who has left changes nothing', () => {
  leave(tom);
  expect(handOver(niamh, tom).refusal).toBe('Choose someone who has joined this trip');
  handOver(niamh, niamh);
  expect(roles()).toEqual(['Niamh owner']);
});

test('the owner can leave only after a transfer', () => {
  expect(leave(niamh).refusal).toBe('Transfer ownership before you leave');
  handOver(niamh, tom);
  expect(leave(niamh).access).toEqual([{ uid: 'niamh', access: undefined }]);
  expect(roles()).toEqual(['Tom owner']);
});

test('someone who leaves is named nowhere, their items open to nobody, and they may come back', () => {
  const lap = trip.addItem({ audience: [tom.key] });
  leave(tom);
  expect(JSON.stringify(listRecords(trip.records))).not.toContain(tom.id);
  expect(trip.records.item[lap].readers).toEqual(['admins']);
  trip.tryCode(tom);
  expect(roles()).toEqual(['Niamh owner', 'Tom traveller']);
});
