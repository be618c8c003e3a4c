import { clientsTrip } from '@/test/support/clientsTrip';

import { canListAttendees } from '../attendees';

let trip, viewers, audiences;
beforeEach(() => {
  trip = clientsTrip();
  const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  trip.addGroup('Coach A', [mira, tom]);
  viewers = { admin: trip.owner, traveller: mira };
  audiences = {
    everyone: ['all'],
    'a group': Object.keys(trip.records.group).map((id) => `group:${id}`),
    'two members': [mira.key, tom.key],
    'only the traveller': [mira.key],
  };
});

test.each([
  ['open', 'traveller', 'a group', true],
  ['open', 'traveller', 'two members', true],
  ['discreet', 'admin', 'a group', true],
  ['discreet', 'traveller', 'everyone', true],
  ['discreet', 'traveller', 'only the traveller', true],
  ['discreet', 'traveller', 'a group', false],
  ['discreet', 'traveller', 'two members', false],
])('privacy %s, viewer %s, item for %s: %s', (privacy, viewerName, audienceName, expected) => {
  trip.setPrivacy(privacy);
  const itemId = trip.addItem({ audience: audiences[audienceName] });
  const viewer = trip.records.member[viewers[viewerName].id];
  const records = trip.getSyncedRecords(viewer);

  expect(canListAttendees(records.item[itemId], records, viewer)).toBe(expected);
});
