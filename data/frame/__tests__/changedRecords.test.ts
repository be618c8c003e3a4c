import { clientsTrip } from '@/test/support/clientsTrip';

import { listChangedRecords, listDeletedRecords } from '../changedRecords';
import { applyChanges } from '../records';

let trip, mira;
beforeEach(() => {
  trip = clientsTrip();
  mira = trip.join('Mira');
});

const putRecord = (record) => applyChanges(trip.records, { put: [record] });

const getChangedKinds = (stored, decided) =>
  listChangedRecords(stored, decided).map(({ kind }) => kind);

test('an edited item is the only changed record', () => {
  const decided = putRecord({ ...trip.records.item[trip.raceId], notes: 'Gate 4' });
  expect(getChangedKinds(trip.records, decided)).toEqual(['item']);
});

test('a cached kind is checked again when a table that its readers depend on changes', () => {
  getChangedKinds(trip.records, trip.records);
  const decided = putRecord({ ...trip.records.member[mira.id], rsvp: 'declined' });
  expect(getChangedKinds(trip.records, decided)).toContain('contact');
});

test('a record that is stored with outdated readers is changed', () => {
  const stored = putRecord({ ...trip.records.invite.invite, readers: ['all'] });
  expect(getChangedKinds(stored, stored)).toEqual(['invite']);
});

test('a record whose readers stay the same is skipped when another of its kind changes', () => {
  trip.join('Tom');
  const decided = putRecord({ ...trip.records.member[mira.id], rsvp: 'declined' });
  const changed = listChangedRecords(trip.records, decided);
  expect(changed.filter(({ kind }) => kind === 'contact')).toEqual([decided.contact[mira.id]]);
});

test('a cached kind is checked again when a lead gains a ward', () => {
  const wardId = trip.add('Kit').id;
  trip.send('ownWay.set', { memberIds: [wardId], way: 'home', isOwnWay: true });
  getChangedKinds(trip.records, trip.records);
  const decided = putRecord({ kind: 'companion', id: wardId, leadId: mira.id, isChild: false });
  expect(getChangedKinds(trip.records, decided)).toContain('ownWay');
});

test('a removed record is the only deleted record', () => {
  const contact = trip.records.contact[mira.id];
  const decided = applyChanges(trip.records, { remove: [contact] });
  expect(listDeletedRecords(trip.records, decided)).toEqual([contact]);
});

describe('a record with redacted copies', () => {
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
