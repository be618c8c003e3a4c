import { zipObject } from 'es-toolkit';

import { clientsTrip } from '@/test/support/clientsTrip';

import { listOf } from './importing';

let trip, mira, tom, goldId;
beforeEach(() => {
  trip = clientsTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  goldId = trip.addPackage('Gold', 9, [mira]);
});

function getRows(type) {
  const { columns, lines } = listOf(trip, type).table();
  const headings = columns.map(({ heading }) => heading);
  return lines.map(({ cells }) => zipObject(headings, cells));
}

function getTotals(type) {
  const { totals } = listOf(trip, type).table();
  return Object.fromEntries(totals.map(({ label, value }) => [label, value]));
}

describe('pass allocation', () => {
  beforeEach(() => {
    const allotment = { area: 'North Stand', seats: 'Block 7B, row A, seats 1-3', gate: '14' };
    const allotmentId = trip.hold(allotment).id;
    trip.assign([
      { memberId: mira.id, seat: { allotmentId, number: 1 } },
      { memberId: tom.id, seat: { allotmentId, number: 2 } },
    ]);
    trip.send('pass.setReferences', { allotmentId, number: 1, references: ['0071', '0072'] });
  });

  test('has a row for each pass', () => {
    const location = { Area: 'North Stand', Gate: '14' };
    expect(getRows('passes')).toEqual([
      {
        Name: 'Mira',
        Seat: 'Block 7B, row A, seat 1',
        ...location,
        Package: 'Gold',
        Ticket: '0071',
      },
      { Name: 'Tom', Seat: 'Block 7B, row A, seat 2', ...location, Package: '', Ticket: '0072' },
    ]);
  });

  test('totals the passes by area', () => {
    expect(getTotals('passes')).toEqual({ Passes: 2, 'North Stand': 2 });
  });

  test('omits a removed member', () => {
    trip.remove(tom);
    expect(getRows('passes')).toMatchObject([{ Name: 'Mira' }]);
  });
});

describe('answers', () => {
  beforeEach(() => {
    const { id } = trip.ask({ audience: [mira.key, tom.key] });
    trip.answer(mira, id, mira, 'M');
  });

  test('distinguishes an unanswered question from one that was not asked', () => {
    trip.ask({ text: 'Cap size?', audience: [tom.key] });
    expect(getRows('answers')).toEqual([
      { Name: 'Mira', 'Shirt size?': 'M', 'Cap size?': '' },
      { Name: 'Tom', 'Shirt size?': 'No answer', 'Cap size?': 'No answer' },
    ]);
  });

  test('gives duplicate questions unique headings', () => {
    trip.ask({ audience: [tom.key] });
    expect(Object.keys(getRows('answers')[0])).toEqual(['Name', 'Shirt size?', 'Shirt size? (2)']);
  });

  test('totals each choice', () => {
    expect(getTotals('answers')).toEqual({
      'Shirt size? · S': 0,
      'Shirt size? · M': 1,
      'Shirt size? · L': 0,
    });
  });
});

describe('hospitality register', () => {
  beforeEach(() => {
    trip.makeCorporate();
    trip.setTerms({ limit: 200000, prices: { [goldId]: 100010 } });
    trip.givePackage(goldId, tom, trip.addToParty(mira, 'Jo', false));
    trip.affiliate(mira, { company: 'Kestrel', jobTitle: 'Partner', costCentre: '0410' });
    trip.host(trip.owner, mira);
  });

  test('has every column for an approved guest', () => {
    trip.approve(mira);
    expect(getRows('register')).toContainEqual({
      Name: 'Mira',
      Company: 'Kestrel',
      'Value (GBP)': 2000.2,
      Standing: 'Approved',
      'Job title': 'Partner',
      'Public official': 'No',
      Host: 'Niamh',
      'Cost centre': '0410',
      Package: 'Gold',
      Companions: 1,
      'Approved by': 'Compliance',
      'Approved on': '20 May 2027',
      Reason: 'Renewal talks',
    });
  });

  test('omits an approval that no longer covers the value', () => {
    trip.approve(mira);
    trip.affiliate(mira, { ownValue: 300000 });
    expect(getRows('register').find(({ Name }) => Name === 'Mira')).toMatchObject({
      Standing: 'Needs approval · value has risen',
      'Approved by': '',
    });
  });

  test('totals the values and standings', () => {
    expect(getTotals('register')).toEqual({
      Value: '£3,000.30',
      'Limit a guest': '£2,000',
      'Needs approval': 1,
      'In limit': 1,
    });
  });
});
