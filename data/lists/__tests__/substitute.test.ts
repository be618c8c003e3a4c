import { pureTrip } from '@/test/support/pureTrip';

import { noDetails } from '../../people/details';
import { getRemovedNameHashes } from '../importing/removedNames';
import { called, cellsOf, preview, save } from './importing';

const ORIGINAL_FILE = `Name,Email,Coach,Hotel,Room,Flight in
Mira Holt,mira@example.com,A,Rocher,412,BA2 on 3 Jun
Tom Reyne,tom@example.com,B,Rocher,118,BA2 on 3 Jun`;
const UPDATED_FILE = ORIGINAL_FILE.replace('Tom Reyne,tom@', 'Ivan Petrov,ivan@');
const TOM_ROW_NUMBER = 3;

let trip;
beforeEach(() => {
  trip = pureTrip();
  save(trip, ORIGINAL_FILE);
  trip.run(trip.owner, 'member.replace', {
    memberId: called(trip, 'Tom Reyne').id,
    substitute: { ...noDetails, name: 'Ivan Petrov' },
  });
});

const deleteAccount = (name, email) =>
  trip.issue(undefined, 'account.erase', { uid: 'deleted', name, email, phoneE164: '' });

test('a substitute takes the imported room', () => {
  expect(cellsOf(trip, 'rooming').map((cells) => cells.slice(0, 2))).toEqual([
    ['Ivan Petrov', '118'],
    ['Mira Holt', '412'],
  ]);
});

test('a substitute takes the imported coach', () => {
  expect(cellsOf(trip, 'coaches')).toEqual([
    ['Mira Holt', 'Coach A'],
    ['Ivan Petrov', 'Coach B'],
  ]);
});

test('a file that lists the substitute updates them and adds nobody', () => {
  expect(preview(trip, UPDATED_FILE)).toMatchObject({
    added: [],
    changed: [{ id: called(trip, 'Ivan Petrov').id }],
    problems: [],
  });
});

describe('a file that still lists the replaced guest', () => {
  test('reports their row as removed', () => {
    expect(preview(trip, ORIGINAL_FILE)).toMatchObject({
      removedGuests: [{ name: 'Tom Reyne' }],
      problems: [],
    });
  });

  test('does not add them again', () => {
    expect(preview(trip, ORIGINAL_FILE, { makesSpace: true }).input.people).toEqual([]);
  });

  test('does not add them again after another import', () => {
    save(trip, UPDATED_FILE);
    expect(preview(trip, ORIGINAL_FILE, { makesSpace: true }).input.people).toEqual([]);
  });

  test('adds them again when the organiser confirms it', () => {
    const answers = { identities: { [TOM_ROW_NUMBER]: null }, makesSpace: true };
    save(trip, ORIGINAL_FILE, answers);
    expect(called(trip, 'Tom Reyne')).toBeDefined();
  });
});

describe('deleting an account', () => {
  test('erases the name hash of a replaced guest', () => {
    deleteAccount('Tom Reyne', 'tom@example.com');
    expect(getRemovedNameHashes(trip.records)).toEqual([]);
  });

  test('stores no name hash for a current member', () => {
    const expected = getRemovedNameHashes(trip.records);
    deleteAccount('M. Holt', 'mira@example.com');
    expect(getRemovedNameHashes(trip.records)).toEqual(expected);
  });
});
