import { pureTrip } from '@/test/support/pureTrip';

import { isUnread } from '../seen';
import { timelineOf } from '../timeline';

let trip, tom;
beforeEach(() => {
  trip = pureTrip();
  tom = trip.join('Tom');
});

const post = (body, urgent = false) => trip.run(trip.owner, 'announcement.post', { body, urgent });

test('only an urgent announcement alerts, and never its author', () => {
  expect(post('Dinner at 8').alerts).toEqual([]);
  expect(post('Coach moved', true).alerts).toEqual([
    {
      topic: 'announcements',
      memberIds: [tom.id],
      title: 'Urgent: Monaco weekend',
      body: 'Coach moved',
      urgent: true,
    },
  ]);
});

test('an announcement has 1 to 1,000 characters', () => {
  expect(post(' \n')).toEqual({ refusal: 'Write what you want to say', field: 'body' });
  expect(post('x'.repeat(1001)).refusal).toBe('Keep this to 1,000 characters');
  expect(post('x'.repeat(1000)).documents).toHaveLength(1);
});

test('updates go by their commits and not the clock, and are unread past the marker', () => {
  const [{ position }] = post('First').documents;
  trip.now -= 1;
  post('Second');
  const timeline = timelineOf(trip.records);
  const unreadBy = ({ id }, upTo) =>
    timeline.filter((update) => isUnread(update, id, { upTo, ids: [] })).map(({ body }) => body);

  expect(unreadBy(tom, 0)).toEqual(['Second', 'First']);
  expect(unreadBy(tom, position)).toEqual(['Second']);
  expect(unreadBy(trip.owner, 0)).toEqual([]);
});
