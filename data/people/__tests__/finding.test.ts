import { bookEverything } from '@/test/support/bookings';
import { pureTrip } from '@/test/support/pureTrip';

import { contactsFormSchema, firstError, reviewContacts } from '../contactReview';
import { getRosterFilters, rosterRows, searchRoster } from '../roster';

const trip = pureTrip();
bookEverything(trip, trip.add('Zoë O’Neill', { phoneE164: '+442079460001', dietary: 'Vegan' }));
trip.decline(trip.add('Ola Muñoz', { phoneE164: '+442079460214', dietary: 'Halal' }));

const namesOf = (rows) => rows.map(({ member }) => member.name);

test.each([
  "o'neill zoe",
  'O’NEILL, Zoë',
  '214',
  'coach a',
  'vegan',
  '020 7946 0001',
  '+44 (0)20 7946 0001',
])('a search for %s finds only Zoë', (query) => {
  expect(namesOf(searchRoster(rosterRows(trip.records), query))).toEqual(['Zoë O’Neill']);
});

test('someone who declined is in no count, and a traveller is not told what they cannot know', () => {
  const counts = (forAdmin) =>
    Object.fromEntries(
      getRosterFilters(trip.records, forAdmin).map(({ label, rows }) => [label, rows.length]),
    );
  expect(counts(true)).toEqual({
    All: 3,
    Joined: 1,
    Invited: 1,
    Declined: 1,
    'No room': 1,
    Diets: 1,
    Organisers: 1,
    'No emergency contact': 1,
    'Coach A': 1,
  });
  expect(counts(false)).toMatchObject({ 'No room': 0, 'No emergency contact': 0 });
});

test('the rows are not worked out again when something else changes', () => {
  const rows = rosterRows(trip.records);
  trip.addItem({});
  expect(rosterRows(trip.records)).toBe(rows);
});

test('a review of contacts names errors and look-alikes, and leaves out who is there already', () => {
  const contacts = [
    ['Sam Okoro', '12', ''],
    ["Zoe O'Neill", '020 7946 0001', ''],
    ['Tom Reyne', '07400 111222', 'tom@work.example'],
    ['T. Reyne', '+447400111222', 'tom@home.example'],
    ['', '', 'x@example.com'],
  ].map(([name, phoneE164, email]) => ({ id: name, name, phoneE164, email }));
  expect(
    reviewContacts(contacts, 'GB', trip.records).map((row) => firstError(row) ?? row.note),
  ).toEqual([
    'Check phone number',
    'Already listed, so left out',
    undefined,
    'Same number as Tom Reyne',
    'Enter their name',
  ]);
  const saved = contactsFormSchema(trip.records).parse({
    country: 'GB',
    contacts: contacts.slice(1, 4),
  });
  expect(saved.map(({ name }) => name)).toEqual(['Tom Reyne', 'T. Reyne']);
});
