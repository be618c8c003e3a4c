import { clientsTrip } from '@/test/support/clientsTrip';

import { getChangedKinds } from '../changedKinds';
import { applyChanges } from '../records';

let trip, mira;
beforeEach(() => {
  trip = clientsTrip();
  mira = trip.join('Mira');
});

const putRecord = (record) => applyChanges(trip.records, { put: [record] });

test('an edited item changes only its own kind', () => {
  const decided = putRecord({ ...trip.records.item[trip.raceId], notes: 'Gate 4' });
  expect(getChangedKinds(trip.records, decided)).toEqual(['item']);
});

test('a cached kind is checked again when a table that its readers depend on changes', () => {
  getChangedKinds(trip.records, trip.records);
  const decided = putRecord({ ...trip.records.member[mira.id], rsvp: 'declined' });
  expect(getChangedKinds(trip.records, decided)).toContain('contact');
});

test('a kind that is stored with outdated readers is changed', () => {
  const stored = putRecord({ ...trip.records.invite.invite, readers: ['all'] });
  expect(getChangedKinds(stored, stored)).toEqual(['invite']);
});

describe('a kind with redacted copies', () => {
  beforeEach(() => {
    const audience = [mira.key, trip.join('Tom').key];
    trip.send('announcement.post', { body: 'Lobby at six', urgent: false, audience });
  });

  test('is unchanged while its recipients are the same', () => {
    const decided = putRecord({ ...trip.records.member[mira.id], name: 'Mira Holt' });
    expect(getChangedKinds(trip.records, decided)).not.toContain('announcement');
  });

  test('is changed when a recipient no longer needs a copy', () => {
    const decided = putRecord({ ...trip.records.member[mira.id], role: 'coadmin' });
    expect(getChangedKinds(trip.records, decided)).toContain('announcement');
  });
});
