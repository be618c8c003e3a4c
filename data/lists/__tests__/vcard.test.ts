import { readContactCards } from '../reading/vcard';

const card = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

test("reads an iPhone's cards, and takes the mobile", () => {
  const mira = card(
    '3.0',
    'N:Holt;Mira;;;',
    'FN:Mira Holt',
    'ORG:Byrne\\, Hale & Co;Sales',
    'TITLE:Senior',
    '  partner',
    'EMAIL;type=INTERNET;type=HOME:home@example.com',
    'item1.EMAIL;type=INTERNET;type=pref:mira@example.com',
    'TEL;type=WORK;type=VOICE;type=pref:020 7946 0900',
    'TEL;type=CELL;type=VOICE:020 7946 0021',
  );
  const zoe = card('3.0', 'N:Müller;Zoë;;;', 'TEL;type=WORK;type=FAX:020 7946 0901');
  expect(readContactCards(Buffer.from(mira + zoe))).toEqual([
    {
      name: 'Mira Holt',
      email: 'mira@example.com',
      phone: '020 7946 0021',
      company: 'Byrne, Hale & Co',
      jobTitle: 'Senior partner',
    },
    { name: 'Zoë Müller', email: '', phone: '', company: '', jobTitle: '' },
  ]);
});

test('reads version 2.1, as Android and Outlook write it', () => {
  const text = card(
    '2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C5=81=75=6B=61=73=7A=20=57=C3=',
    '=B3=6A=63=69=6B',
    'TEL;WORK;VOICE:020 7946 0900',
    'TEL;CELL;VOICE:+1 202 555 0143',
    'EMAIL;PREF;INTERNET:lukasz@example.com',
    'ORG:Lumen, Inc.;Sales',
    'TITLE;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Associ=E9, Europe',
    'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
    'SkZJRg==',
    '',
  );
  expect(readContactCards(text)).toEqual([
    {
      name: 'Łukasz Wójcik',
      email: 'lukasz@example.com',
      phone: '+1 202 555 0143',
      company: 'Lumen, Inc.',
      jobTitle: 'Associé, Europe',
    },
  ]);
});

test('reads version 4, whose numbers are links', () => {
  const text = card(
    '4.0',
    'FN:Tom Reyne',
    'TEL;VALUE=uri;TYPE="voice,home":tel:+44-20-7946-0900',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+44-20-7946-0022',
    'EMAIL:home@example.com',
    'EMAIL;PREF=1:tom@example.com',
  );
  expect(readContactCards(text)).toMatchObject([
    { phone: '+44-20-7946-0022', email: 'tom@example.com' },
  ]);
});

test.each([
  ['Name,Email', 'This file holds no contacts'],
  ['BEGIN:VCARD\nFN:Tom', 'This contacts file is damaged. Export it again.'],
])('refuses %j', (text, refusal) => {
  expect(readContactCards(text)).toEqual({ refusal });
});

test.each([
  ['FN:Dr. Mira Holt\nN:Holt;Mira;;Dr.;', 'Mira Holt'],
  ['FN:Michael Herr\nN:Herr;Michael;;;', 'Michael Herr'],
  ['FN:Sig Hansen', 'Sig Hansen'],
])('the name in %j is %s', (lines, expected) => {
  expect(readContactCards(`BEGIN:VCARD\n${lines}\nEND:VCARD`)[0].name).toBe(expected);
});
