import { read, readRow, workbook } from './files';

test('reads every field, and no role', () => {
  const person = readRow({
    Email: ' Tom Reyne <TOM@Example.com>',
    Mobile: '+44 (0)20 7946 0022',
    Company: 'Kestrel',
    'Job title': 'Partner',
    Diet: 'Vegan',
    Allergies: 'Nuts\nShellfish',
    'Emergency contact': 'Jo Reyne (wife) - 020 7946 0099',
    Groups: 'Golf; VIP, golf',
    Coach: 'A',
    Package: 'Gold',
    Host: 'Holt, Mira',
    Hotel: 'Excelsior',
    Room: '="0412"',
    'Check-in': '4 March',
    'Arrival flight': 'ba 0283 / AZ-201',
    'Arrival date': '5/3/27',
    'Departure flight': 'Own travel',
    'Departure date': '8/3/27',
    'Room type': 'Superior TWN',
    Role: 'owner',
  });
  expect(person).toEqual({
    row: 2,
    name: 'Tom Reyne',
    email: 'tom@example.com',
    phoneE164: '+442079460022',
    company: 'Kestrel',
    jobTitle: 'Partner',
    dietary: 'Vegan; Nuts; Shellfish',
    emergencyName: 'Jo Reyne (wife)',
    emergencyPhoneE164: '+442079460099',
    rsvp: 'invited',
    groups: ['Golf', 'VIP', 'Coach A'],
    package: 'Gold',
    host: 'Mira Holt',
    hotel: 'Excelsior',
    room: '0412',
    roomType: 'twin',
    checkIn: '2027-03-04',
    checkOut: '2027-03-08',
    flights: [
      { number: 'BA283', date: '2027-03-05', direction: 'in' },
      { number: 'AZ201', date: '2027-03-05', direction: 'in' },
    ],
  });
});

test.each([
  [{ Name: '*Holt,Mira,Ms.' }, 'Mira Holt'],
  [{ Name: 'HOLT/MIRA MS' }, 'Mira Holt'],
  [{ Name: 'HOLT, Mira' }, 'Mira Holt'],
  [{ Name: 'VAN DER BERG, ANNA' }, 'Anna van der Berg'],
  [{ Name: "seán o'neil-mcbride" }, "Seán O'Neil-McBride"],
  [{ Name: 'AJ  deVries' }, 'AJ deVries'],
  [{ Name: 'Sam "Ace" Okoro, Jr.' }, 'Sam "Ace" Okoro, Jr.'],
  [{ Name: 'Okoro, Sam, Jr.' }, 'Sam Okoro, Jr.'],
  [{ Name: "'=SUM(A1,B1)" }, '=SUM(A1,B1)'],
  [{ Name: 'Sum Yee Wong' }, 'Sum Yee Wong'],
  [{ Name: 'Count Luca Rossi' }, 'Count Luca Rossi'],
  [{ Name: 'Mary Jane', Surname: 'Na' }, 'Mary Jane Na'],
  [{ Name: 'Tom Reyne', Surname: 'Reyne' }, 'Tom Reyne'],
  [{ Name: 'Müller', Vorname: 'Zoë' }, 'Zoë Müller'],
  [{ Name: 'ŽIŽEK, ÅSA' }, 'Åsa Žižek'],
  [{ Name: 'Anna DE SOUZA' }, 'Anna de Souza'],
  [{ Name: 'Ana', 'Primer apellido': 'Ruiz', 'Segundo apellido': 'Gil' }, 'Ana Ruiz Gil'],
  [{ Name: 'Ms Mira Holt', 'First name': 'Mira', 'Last name': 'Holt' }, 'Mira Holt'],
  [{ Name: 'Michael Herr', 'First name': 'Michael', 'Last name': 'Herr' }, 'Michael Herr'],
  [{ Name: '', 'First name': 'Mira', 'Middle name': 'N', 'Last name': 'Holt' }, 'Mira N Holt'],
])('the name in %j is %s', (cells, name) => {
  expect(readRow(cells)).toMatchObject({ name, rsvp: 'invited' });
});

test.each([
  '2027-03-05',
  '2027-03-05T23:30:00-05:00',
  '2027/3/5',
  '20270305',
  '05/03/2027',
  '3/5/27 10:05 PM',
  '5.3.',
  '05-MAR-27',
  '05MAR',
  'Friday, March 5th, 2027',
  'Fri 5 Mar 10:05',
  '5 Mar 9am',
  '5 Mar 10.05',
  '5. März 2027',
  '5 de marzo de 2027',
  '46451',
])('%s is 5 March', (Arrival) => {
  expect(readRow({ Arrival }).checkIn).toBe('2027-03-05');
});

test('a date with no year can be either side of New Year', () => {
  const trip = { startDate: '2027-12-30', endDate: '2028-01-02' };
  expect(readRow({ Arrival: '30 Dec', Departure: '2 Jan' }, trip)).toMatchObject({
    checkIn: '2027-12-30',
    checkOut: '2028-01-02',
  });
});

test('a date that fits the trip both ways follows the other dates, or is asked about', () => {
  const trip = { startDate: '2027-03-01', endDate: '2027-04-20' };
  expect(readRow({ Arrival: '03/04/27', Departure: '15/04/27' }, trip).checkIn).toBe('2027-04-03');
  expect(readRow({ Arrival: '03/04/27', Departure: '04/15/27' }, trip).checkIn).toBe('2027-03-04');
  expect(readRow({ Arrival: '03/04/27' }, trip).reason).toContain('Sat 3 Apr or Thu 4 Mar');
});

test.each([
  ['Attending', 'invited'],
  ['No response', 'invited'],
  ['Not Attending', 'declined'],
  ['CANCELLED', 'declined'],
  ['No', 'declined'],
  ['Absent', 'declined'],
  ['Absage', 'declined'],
])('the status %s is %s', (Status, rsvp) => {
  expect(readRow({ Status }).rsvp).toBe(rsvp);
});

test.each(['n/a', 'TBC', '-', 'None', '#N/A'])('%s is a blank', (blank) => {
  expect(readRow({ Email: blank, Phone: blank, Room: blank, Flight: blank })).toMatchObject({
    email: '',
    phoneE164: '',
    room: '',
    flights: [],
  });
});

test.each([
  [{ Phone: '4.474E+11' }, 'phone', 'Check phone number', 'digits are lost'],
  [{ Phone: '4,47400E+11' }, 'phone', 'Check phone number', 'digits are lost'],
  [{ Phone: '+07400123456' }, 'phone', 'Check phone number', 'not a valid number'],
  [{ Phone: '61491570156' }, 'phone', 'Check phone number', 'country code'],
  [{ Email: 'tom at example' }, 'email', 'Check e-mail address', 'not one address'],
  [{ Name: 'TBC', Room: '214' }, 'name', 'Check name', 'no name'],
  [{ Name: 'Zo\ufffd Holt' }, 'name', 'Check name', 'letter was lost'],
  [{ Name: 'ZoÃ« Holt' }, 'name', 'Check name', 'garbled'],
  [{ Name: 'Anna WeiÃŸ' }, 'name', 'Check name', 'garbled'],
  [{ Company: 'Citro&#235;n' }, 'company', 'Check company', 'garbled'],
  [{ Name: 'RenŽ Holt' }, 'name', 'Check name', 'garbled'],
  [{ Name: 'Anna Wa³êsa' }, 'name', 'Check name', 'garbled'],
  [{ Company: 'as above' }, 'company', 'Check company', 'another row'],
  [{ Room: '"' }, 'room', 'Check room', 'another row'],
  [{ Flight: 'BA552 10.05' }, 'flightIn', 'Check arrival flight', 'not a flight number'],
  [{ Flight: 'BA552 5/3/27, AZ201 6/3/27' }, 'flightIn', 'Check arrival flight', 'not a flight'],
  [{ Company: '#REF!' }, 'company', 'Check company', 'spreadsheet error'],
  [{ Diet: 'no '.repeat(900) }, 'dietary', 'Check dietary notes', '500 characters'],
  [{ Room: '04-Dec' }, 'room', 'Check room', 'taken it for a date'],
  [{ Flight: 'British Airways' }, 'flightIn', 'Check arrival flight', 'not a flight number'],
  [{ Flight: 'BA552' }, 'dateIn', 'Check arrival date', 'no date'],
  [{ Arrival: '31/02/2027' }, 'dateIn', 'Check arrival date', 'not a date'],
  [{ Departure: '08/03/2026' }, 'dateOut', 'Check departure date', '30 days from the trip'],
])('%j is a problem', (cells, field, message, reason) => {
  expect(readRow(cells)).toMatchObject({
    row: 2,
    field,
    message,
    reason: expect.stringContaining(reason),
  });
});

test('a rounded number is not mended by being saved in a workbook', () => {
  const file = workbook({
    Guests: [
      ['Name', 'Mobile'],
      ['Tom Reyne', 4.474e11],
    ],
  });
  expect(read(file)).toMatchObject({ people: [], problems: [{ message: 'Check phone number' }] });
});

test('each field at fault is fixed in place, and the other rows go in meanwhile', () => {
  const file = 'Name,Email,Phone\nTom Reyne,tom,12\nOla Reyne,,';
  expect(read(file)).toMatchObject({
    people: [{ name: 'Ola Reyne' }],
    problems: [
      { row: 2, name: 'Tom Reyne', field: 'email', written: 'tom' },
      { row: 2, name: 'Tom Reyne', field: 'phone', written: '12' },
    ],
  });
  expect(read(file, { fixes: { 2: { email: '', phone: '020 7946 0022' } } })).toMatchObject({
    people: [{ phoneE164: '+442079460022' }, { name: 'Ola Reyne' }],
    problems: [],
  });
});

test('a comma that shifts a row is asked about', () => {
  expect(read('Name,Company,Room\nTom Reyne,Byrne, Hale,214').problems).toMatchObject([
    { row: 2, message: 'Check this row', isDoubt: true },
  ]);
});

test('a second row with the same name and mobile is a likely duplicate, until confirmed', () => {
  const file = [
    'Name,Email,Mobile',
    'Tom Reyne,work@example.com,020 7946 0022',
    'Ola Reyne,work@example.com,020 7946 0022',
    'TOM REYNE,home@example.com,+442079460022',
    'Tom Reyne,other@example.com,020 7946 0023',
  ].join('\n');
  const { people, problems } = read(file);
  expect(people.map(({ row }) => row)).toEqual([2, 3, 5]);
  expect(problems).toMatchObject([
    {
      row: 4,
      message: 'Likely duplicate',
      reason: 'Tom Reyne in row 2 has the same phone number.',
      isDoubt: true,
    },
  ]);
  expect(read(file, { fixes: { 4: { confirmed: true } } }).people).toHaveLength(4);
});

test('the earlier flight is the arrival, whichever is called "out"', () => {
  const cells = {
    'Flight out': 'BA552',
    'Date out': '5 Mar',
    'Flight in': 'BA553',
    'Date in': '8 Mar',
  };
  expect(readRow(cells).flights).toEqual([
    { number: 'BA552', date: '2027-03-05', direction: 'in' },
    { number: 'BA553', date: '2027-03-08', direction: 'home' },
  ]);
});

test.each(['Tom & Ola Reyne', 'Mr and Mrs Reyne', 'Tom Reyne / Ola Reyne', 'Tom Reyne +1'])(
  'the name %j needs confirmation as one person',
  (Name) => {
    expect(readRow({ Name })).toMatchObject({
      reason: expect.stringContaining('more than one person'),
      isDoubt: true,
    });
  },
);

test.each(['Coach A', 'Hotel Excelsior', 'Late additions:'])(
  'the subheading %j needs confirmation as a person',
  (subheading) => {
    expect(read(`Name,Room\nTom Reyne,214\n${subheading},`).problems).toMatchObject([
      { row: 3, reason: expect.stringContaining('heading'), isDoubt: true },
    ]);
  },
);

test.each(['Room total', 'Number of guests'])('skips the footer %j', (footer) => {
  expect(read(`Name,Room\nTom Reyne,214\n${footer},1`)).toMatchObject({
    people: [{ name: 'Tom Reyne' }],
    problems: [],
  });
});

test.each([
  [{ Vegan: 'x', 'Nut allergy?': 'Yes', Halal: 'N' }, 'Vegan; Nut allergy'],
  [{ 'Nut allergy': 'Severe' }, 'Nut allergy: Severe'],
  [{ Vegetarian: 'FALSE', Allergien: 'keine' }, ''],
  [{ 'Allergies?': 'Yes', 'If yes, which?': 'Sesame' }, 'Sesame'],
  [{ 'Allergies?': 'Yes', 'If yes, which?': '' }, 'Yes'],
])('the diet in %j is %j', (cells, expected) => {
  expect(readRow(cells).dietary).toBe(expected);
});

test.each([
  [{ 'Country code': 'France (+33)', Mobile: '06 12 34 56 78' }, '+33612345678'],
  [{ 'Country code': '33', Mobile: '+44 20 7946 0022' }, '+442079460022'],
  [{ 'Country code': 'GB', Mobile: '020 7946 0022' }, '+442079460022'],
  [{ Phone: '020 7946 0022 (work)' }, '+442079460022'],
])('the phone number in %j is %s', (cells, expected) => {
  expect(readRow(cells).phoneE164).toBe(expected);
});

test("takes an Exchange contact's address from the display name", () => {
  const cells = {
    'E-mail Address': '/o=ExchangeLabs/ou=Exchange Administrative Group/cn=Recipients/cn=treyne',
    'E-mail Display Name': 'Tom Reyne (tom@example.com)',
  };
  expect(readRow(cells).email).toBe('tom@example.com');
});

test.each([
  { Flight: 'BA552 on 5 Mar' },
  { Flight: 'BA 552, 05/03/2027' },
  { Flight: 'BA552 LHR-FCO', Date: '5 Mar' },
  { Flight: 'BA552 LHR/FCO 10:05', Date: '5 Mar' },
])('%j is BA552 on 5 March', (cells) => {
  expect(readRow(cells).flights).toMatchObject([{ number: 'BA552', date: '2027-03-05' }]);
});

test.each([
  ['Importiert am 1.5.', []],
  ['Reyne-5-3-A1B2', []],
  ['Importers 2027', ['Importers 2027']],
])('the group cell %j gives %j', (Group, expected) => {
  expect(readRow({ Group }).groups).toEqual(expected);
});

test.each(['Room 214', '#214'])('strips the prefix from the room number %j', (Room) => {
  expect(readRow({ Room }).room).toBe('214');
});

describe('correcting one of two ambiguous dates', () => {
  const file = 'Name,Check-in\nTom Reyne,03/04/27\nOla Reyne,03/04/27';
  const trip = { startDate: '2027-03-01', endDate: '2027-04-20' };

  test('applies the selected day/month order to the other row', () => {
    const { people } = read(file, { ...trip, fixes: { 2: { checkIn: '2027-03-04' } } });
    expect(people.map(({ checkIn }) => checkIn)).toEqual(['2027-03-04', '2027-03-04']);
  });

  test('leaves the other row ambiguous if the correction matches neither order', () => {
    const { problems } = read(file, { ...trip, fixes: { 2: { checkIn: '2027-03-10' } } });
    expect(problems).toMatchObject([{ row: 3, field: 'checkIn' }]);
  });
});
