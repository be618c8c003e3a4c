import { range } from 'es-toolkit';

import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { peopleCommands } from '../commands';

test('a newcomer joins as a traveller, with their profile split by who may read it', () => {
  const trip = pureTrip();
  const { id, documents } = trip.tryCode({ ...personNamed('Tom'), dietary: 'No nuts' });
  expect(documents).toMatchObject([
    { id, kind: 'member', name: 'Tom', role: 'traveller', rsvp: 'joined', readers: ['all'] },
    { id, kind: 'contact', email: 'tom@example.com', phoneE164: '+447400123456' },
    { id, kind: 'stay', dietary: 'No nuts' },
    { id, kind: 'emergency', name: 'Sam Okoro', readers: ['admins'] },
  ]);
});

test('an admin who enters the code keeps their role', () => {
  const trip = pureTrip();
  expect(trip.tryCode(trip.owner).documents).toEqual([]);
});

test('joining needs the right code and a profile', () => {
  const [trip, tom] = [pureTrip(), personNamed('Tom')];
  expect(trip.tryCode(tom, 'ZZZ999').refusal).toBe('Code invalid or expired');
  expect(trip.issue(tom, 'member.join', { code: 'ABC234' }).refusal).toContain('your profile');
});

test('the 500th member gets in and the 501st does not', () => {
  const { records, now } = pureTrip();
  const joinAfter = (count) =>
    peopleCommands['member.join'].decide(
      { ...records, member: { ...range(count) } },
      { code: 'ABC234' },
      { facts: personNamed('Tom'), now, newId },
    );
  expect(joinAfter(499).put[0].name).toBe('Tom');
  expect(joinAfter(500)).toEqual({ refusal: 'This trip is full: it already has 500 people' });
});
