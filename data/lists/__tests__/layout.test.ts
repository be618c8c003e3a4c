import { listFieldLabels } from '../reading/fields';
import { filledColumns, guessLayout } from '../reading/layout';
import { readPeople } from '../reading/people';
import { readSheets } from '../reading/sheets';
import { read, ROME } from './files';

const matched = (text) =>
  guessLayout(readSheets(text)[0])
    .columns.map((field) => field ?? '-')
    .join(' ');

test.each([
  ['GUEST NAME ,e-mail address,Mobile No.,Organisation,Room #', 'name email phone company room'],
  ['first_name,lastName,Contact number,Allergies?', 'firstName lastName phone dietary'],
  ['Forename(s),Surname,Phone (mobile),Email (assistant)', 'firstName lastName phone -'],
  ['Timestamp,What is your full name?,Any dietary requirements?', '- name dietary'],
  ['Guest,Host name,Host e-mail,Hotel name,Hotel phone,Room type', 'name host - hotel - roomType'],
  ['Name,Next of kin,Emergency contact no.,Package', 'name emergencyName emergencyPhone package'],
  [
    'Name,Emergency contact name,Emergency contact phone number',
    'name emergencyName emergencyPhone',
  ],
  ['Name,Role,Admin,Order date,Date of birth,Passport number', 'name - - - - -'],
  ['Name,Title\nTom Reyne,Partner', 'name jobTitle'],
  ['Name,Title\nTom Reyne,Mr', 'name -'],
  [
    'Vorname;Name;E-Mail-Adresse;Handynummer;Zimmer-Nr.;Anreise;Rückflug',
    'firstName name email phone room dateIn flightOut',
  ],
  ["Prénom;Nom;Téléphone;N° de chambre;Date d'arrivée", 'firstName name phone room dateIn'],
  ['Cognome;Nome;Camera;Arrivo;Partenza', 'lastName name room dateIn dateOut'],
  ['Name,Flight in,Date in,Flight out,Date out', 'name flightIn dateIn flightOut dateOut'],
  ['Name,Flight out,Date out,Flight back,Date back', 'name flightIn dateIn flightOut dateOut'],
  [
    'Name,Outbound flight,Departure date,Return flight,Return date',
    'name flightIn dateIn flightOut dateOut',
  ],
  [
    'Name,Outbound flight,Arrival date,Return flight,Departure date',
    'name flightIn dateIn flightOut dateOut',
  ],
  ['Name,Departs,Flight home,Arrives,Flight in', 'name dateOut flightOut dateIn flightIn'],
  [
    'Name,Outbound flight,Arrival,Inbound flight,Departure',
    'name flightIn dateIn flightOut dateOut',
  ],
  [
    'Name,Inbound flight,Arrival,Outbound flight,Departure',
    'name flightIn dateIn flightOut dateOut',
  ],
  ['Name,Arr. Date,Flight,Dep. Date,Flight', 'name dateIn flightIn dateOut flightOut'],
  ['Name,Flight,Date,Return flight,Date', 'name flightIn dateIn flightOut dateOut'],
  ['Name,Date,Flight,Date,Flight', 'name dateIn flightIn dateOut flightOut'],
  ['Name,Arrival date (dd/mm/yyyy),Arrival time,Arrival airport', 'name dateIn - -'],
  ['Name,Arrival,Departure\nTom Reyne,BA552,Heathrow', 'name flightIn -'],
  [
    'Name,Arrival,,Departure,,Emergency contact,\n,Flight,Date,Flight,Date,Name,Phone',
    'name flightIn dateIn flightOut dateOut emergencyName emergencyPhone',
  ],
  ['Hotel,Excelsior,Arrival,5 March\nName,Room,Phone,Notes', 'name room phone -'],
  ['Tom Reyne\ttom@example.com\t020 7946 0022\t2027-03-05', 'name email phone -'],
  ['Tom\tReyne\ttom@example.com', 'firstName lastName email'],
  ['Reyne, Tom\nvan der Berg, Anna', 'lastName firstName'],
  ['Item,Price\nScarf,12', '- -'],
  ['Name of guest,Company / Club,Arrival date & time', 'name company dateIn'],
  [
    'Contact,Email,Flight 1,Flight 1 date,Flight 2,Flight 2 date',
    'name email flightIn dateIn flightOut dateOut',
  ],
  ['Please return this by Friday', '-'],
  ['Attendee #,Guest,Group #,Phone #', '- name groups phone'],
  [
    'Name,Arrival flight,Date,Return flight,Departure date',
    'name flightIn dateIn flightOut dateOut',
  ],
  ['Vor- und Nachname;Telefon geschäftlich;Notfallnummer', 'name phone emergencyPhone'],
  ['Name;Essenswünsche;Unverträglichkeiten;Zusage', 'name dietary dietary rsvp'],
  ['Nom et prénom;Adresse de messagerie;Personne à prévenir', 'name email emergencyName'],
  ['Nombre;Primer apellido;Segundo apellido;Nº de teléfono', 'name lastName secondSurname phone'],
  ['Nombre;Entrada;Salida\nAna Ruiz;05/03/2027;08/03/2027', 'name dateIn dateOut'],
  ['Nombre;Entrada\nAna Ruiz;Tribuna', 'name -'],
  ['Name,Space number,Space category', 'name room roomType'],
  ['Name,Country code,Mobile,Will you be attending?', 'name diallingCode phone rsvp'],
  [
    'Name,Allergies?,If yes please specify,Parking?,If yes please specify',
    'name dietary dietary - -',
  ],
])('matches %j', (text, fields) => {
  expect(matched(text)).toBe(fields);
});

test("the app's own labels match their fields", () => {
  const { phoneKind, ...labels } = listFieldLabels;
  expect(matched(Object.values(labels).join())).toBe(Object.keys(labels).join(' '));
});

describe('columns with unknown headings', () => {
  const [sheet] = readSheets('Name,Shirt,Fax,Looked after by,\nTom Reyne,L,,Mira Holt,late');

  test('are listed without a field, unless they are empty', () => {
    const unmatchedColumns = filledColumns(sheet, guessLayout(sheet)).filter(({ field }) => !field);
    expect(unmatchedColumns.map(({ heading }) => heading)).toEqual([
      'Shirt',
      'Looked after by',
      'Column 5',
    ]);
  });

  test('are read once they are assigned a field', () => {
    const layout = guessLayout(sheet);
    layout.columns[3] = 'host';
    expect(readPeople(sheet, layout, ROME).people).toMatchObject([{ host: 'Mira Holt' }]);
  });
});

test.each([
  [
    'Google Contacts',
    'First Name,Middle Name,Last Name,Phonetic First Name,Name Prefix,File As,Organization Name,Organization Title,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    'Mira,,Holt,Meera,Ms,,Kestrel,Partner,Golf ::: Imported on 1/5 ::: * myContacts,* Work,mira@example.com ::: m@example.com,Work,020 7946 0900,Mobile,020 7946 0021 ::: 020 7946 0022',
  ],
  [
    'the older Google Contacts',
    'Name,Given Name,Family Name,Occupation,Group Membership,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Organization 1 - Name,Organization 1 - Title',
    'Mira Holt,Mira,Holt,Law,* starred ::: Golf,mira@example.com,Work Fax,020 7946 0900,Home,020 7946 0021,Kestrel,Partner',
  ],
  [
    'Outlook',
    "Title,First Name,Last Name,Company,Job Title,Assistant's Phone,Business Phone,Company Main Phone,Mobile Phone,Categories,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address",
    'Ms,Mira,Holt,Kestrel,Partner,020 7946 0901,020 7946 0902,020 7946 0903,020 7946 0021,Golf,,SMTP,Mira,mira@example.com',
  ],
  [
    'Eventbrite',
    'Order ID,Buyer first name,Buyer last name,Buyer email,Event name,Attendee first name,Attendee last name,Attendee email,Home Phone,Cell Phone,Job Title,Company,Group',
    '9001,Tom,Reyne,tom@example.com,Rome,Mira,Holt,mira@example.com,020 7946 0900,020 7946 0021,Partner,Kestrel,Golf',
  ],
])('reads an export of %s', (_, header, row) => {
  expect(read(`${header}\n${row}`).people).toMatchObject([
    {
      name: 'Mira Holt',
      email: 'mira@example.com',
      phoneE164: '+442079460021',
      company: 'Kestrel',
      jobTitle: 'Partner',
      groups: ['Golf'],
    },
  ]);
});
