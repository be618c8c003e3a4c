import { clientsTrip } from '@/test/support/clientsTrip';
import { june, RACE } from '@/test/support/samples';

import { itineraryText } from '../../lists/personal/letters';
import { passLists } from '../../lists/tables/stay';
import { swappingSeats } from '../../passes/assigning';
import { describeReplacement } from '../../people/removal';
import { formatMoney, moneyAsTyped, typedMoneySchema } from '../money';
import { printedReport } from '../printedReport';
import { approvalsOwed } from '../register';
import { buildTripReport } from '../report';

let trip, mira, tom, gold;

beforeEach(() => {
  trip = clientsTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  trip.makeCorporate();
  gold = trip.addPackage('Gold', 9, [mira]);
  trip.hold({ seats: 'Row A, seats 1-9' });
  trip.setTerms({ limit: 200000, prices: { [gold]: 100010 } });
});

function bringPartner() {
  const partner = trip.addToParty(mira, 'Jo', false);
  trip.givePackage(gold, partner);
  return partner;
}

test.each([
  ['1,850', 185000],
  ['£0.29', 29],
  ['1.1', 110],
  ['19.99', 1999],
  ['0', 0],
  ['', null],
])('"%s" is read as %s hundredths', (typed, amount) => {
  expect(typedMoneySchema.parse(typed)).toBe(amount);
  expect(typedMoneySchema.parse(moneyAsTyped(amount))).toBe(amount);
});

test.each(['12,50', '1.005', '-5', '1e3', '1.850,00', '9999999999999'])(
  '"%s" is no amount',
  (typed) => {
    expect(typedMoneySchema.safeParse(typed).success).toBe(false);
  },
);

test('a guest’s value is their package and their companions’, to the penny', () => {
  const partner = bringPartner();
  expect(formatMoney(trip.lineOf(mira).value, 'GBP')).toBe('£2,000.20');
  expect(approvalsOwed(trip.records)).toMatchObject([
    { member: { id: mira.id }, owed: 'over the limit' },
  ]);
  trip.decline(partner);
  expect(trip.lineOf(mira)).toMatchObject({ value: 100010, owed: undefined });
});

test.each([
  [0, undefined],
  [200000, undefined],
  [200001, 'over the limit'],
])('an override of %i stands in for the packages', (ownValue, owed) => {
  bringPartner();
  trip.affiliate(mira, { ownValue });
  expect(trip.lineOf(mira)).toMatchObject({ value: ownValue, owed });
});

test('neither a guest nor their companion is seated until it is approved, and the admin is told why', () => {
  const partner = bringPartner();
  trip.seatEveryone();
  expect(trip.seating()).toEqual(['A1 Tom']);
  expect(trip.assign(swappingSeats(trip.records, trip.passOf(tom), partner.id)).refusal).toBe(
    'Mira needs approval first: over the limit',
  );

  trip.approve(mira);
  trip.seatEveryone();
  expect(trip.seating()).toHaveLength(3);
  expect(trip.lineOf(mira).grants).toMatchObject([
    {
      approver: 'Compliance',
      recordedBy: trip.owner.id,
      at: trip.now,
      reason: 'Renewal talks',
      value: 200020,
    },
  ]);
});

describe('once approved and seated', () => {
  beforeEach(() => {
    trip.affiliate(mira, { ownValue: 300000 });
    trip.approve(mira);
    trip.seatEveryone();
  });

  test('a lower value is still covered', () => {
    trip.affiliate(mira, { ownValue: 250000 });
    expect(trip.heldOf(mira, mira)).toContain('pass');
  });

  test.each([
    ['value has risen', () => trip.affiliate(mira, { ownValue: 300001 })],
    ['public official', () => trip.affiliate(mira, { isOfficial: true })],
    ['over the limit', () => trip.setTerms({ currency: 'EUR' })],
  ])('the pass is held until a new approval: %s', (owed, change) => {
    change();
    expect(trip.lineOf(mira).owed).toBe(owed);
    expect(trip.heldOf(mira, mira)).not.toContain('pass');
    expect(
      trip.send('pass.handOver', {
        passId: trip.passOf(mira).id,
        memberId: mira.id,
        isHandedOver: true,
      }).refusal,
    ).toContain(owed);
    trip.approve(mira);
    expect(trip.heldOf(mira, mira)).toContain('pass');
  });

  test('the personal itinerary omits the pass while a new approval is required', () => {
    const getItinerary = () =>
      itineraryText(trip.records, trip.records.member[mira.id], 'Niamh', trip.now);
    expect(getItinerary()).toContain('Your pass');
    trip.affiliate(mira, { isOfficial: true });
    expect(getItinerary()).not.toContain('Your pass');
  });

  test('the venue’s pass list omits a guest who requires a new approval', () => {
    trip.affiliate(mira, { isOfficial: true });
    const [list] = passLists(trip.records);
    expect(list.table().lines.map(({ id }) => id)).toEqual([tom.id]);
    expect(list.gap).toContain('1 person left off until approved');
  });

  test('a substitute gets the seat but not the approval', () => {
    trip.send('member.replace', { memberId: mira.id, substitute: tom.id });
    expect(trip.lineOf(tom)).toMatchObject({ owed: 'substitute', grants: [] });
    expect(trip.heldOf(tom, tom)).not.toContain('pass');
    trip.approve(tom);
    expect(trip.heldOf(tom, tom)).toContain('pass');
  });

  test('the admin is warned that a substitute needs approval', () => {
    expect(describeReplacement(trip.records, mira)).toContain('no pass until they are approved');
    expect(describeReplacement(trip.records, tom)).not.toContain('approved');
  });
});

describe('a substitute for an unapproved guest with an overridden value', () => {
  const replaceMira = () => trip.send('member.replace', { memberId: mira.id, substitute: tom.id });
  beforeEach(
    () => void trip.affiliate(mira, { ownValue: 300000, costCentre: 'Sales', company: 'Lumen' }),
  );

  test('inherits the value, and so needs approval', () => {
    replaceMira();
    expect(trip.lineOf(tom)).toMatchObject({ value: 300000, owed: 'over the limit' });
  });

  test('inherits the cost centre but not the company', () => {
    replaceMira();
    expect(trip.lineOf(tom).affiliation).toMatchObject({ costCentre: 'Sales', company: '' });
  });

  test('is valued at the package price if the override included companions', () => {
    bringPartner();
    replaceMira();
    expect(trip.lineOf(tom).value).toBe(100010);
  });
});

test('an approval of a value that has since changed is refused', () => {
  bringPartner();
  expect(trip.approve(mira, 200001).refusal).toContain('The value is now £2,000.20');
});

test('a merge keeps the mark of a public official', () => {
  const row = trip.add('Mira H');
  trip.affiliate(row, { isOfficial: true, company: 'Port' });
  trip.affiliate(mira, { jobTitle: 'Chair' });
  trip.send('member.merge', { memberId: row.id, otherId: mira.id });
  expect(trip.lineOf(mira)).toMatchObject({
    owed: 'public official',
    affiliation: { id: mira.id, company: 'Port', jobTitle: 'Chair' },
  });
});

describe('the report', () => {
  beforeEach(() => {
    const zoe = trip.add('Zoe');
    bringPartner();
    trip.affiliate(mira, { company: '<b>Lumen</b>', costCentre: 'Sales' });
    trip.affiliate(zoe, { company: '<b>lumen</b>', costCentre: 'Sales', ownValue: 500 });
    trip.affiliate(tom, { ownValue: 10 });
    trip.host(trip.owner, mira, zoe);
    trip.decline(zoe);
    trip.approve(mira);
    trip.seatEveryone();
    const { id: headcountId } = trip.send('headcount.open', { label: 'Gate', audience: [tom.key] });
    trip.send('headcount.close', { headcountId });
    trip.issue(undefined, 'headcount.storeResult', { headcountId }, { facts: [] });
  });

  test('adds up by company, host, fixture and cost centre', () => {
    expect(buildTripReport(trip.records, RACE.startAt)).toMatchObject({
      turnout: { invited: 4, attending: 2, absent: 2 },
      byCompany: [
        { invited: 3, attending: 2, absent: 1 },
        { name: 'No company', invited: 1, attending: 0 },
      ],
      byHost: [
        { name: 'Niamh', invited: 3, attending: 2 },
        { name: 'No host', invited: 1 },
      ],
      passes: [{ held: 9, given: 3, used: 2 }],
      byCostCentre: [
        { name: 'Sales', guests: 2, value: 200020 },
        { name: 'No cost centre', guests: 1, value: 10 },
      ],
      value: 200030,
      unusedValue: 10,
      approved: 1,
    });
  });

  test('counts replies until the trip starts', () => {
    trip.add('Unanswered guest');
    expect(buildTripReport(trip.records, june(2, '23:59'))).toMatchObject({
      text: { attending: 'Accepted', absent: 'Declined' },
      turnout: { invited: 5, attending: 3, absent: 1 },
      unusedValue: 0,
    });
  });

  test('counts attendance from the trip’s first day', () => {
    expect(buildTripReport(trip.records, june(3, '00:00'))).toMatchObject({
      text: { attending: 'Came', absent: 'Did not' },
      turnout: { invited: 4, attending: 2, absent: 2 },
    });
  });

  test('prints no attendance before the trip starts', () => {
    const printed = printedReport(trip.records, june(2, '23:59')).html;
    expect(printed).not.toMatch(/\bcame\b|did not/i);
  });

  test('counts no pass as used before its fixture starts', () => {
    const { passes } = buildTripReport(trip.records, RACE.startAt - 1);
    expect(passes).toMatchObject([{ given: 3, used: 0 }]);
  });

  test('counts no pass as used for a cancelled fixture', () => {
    trip.editItem(trip.raceId, { state: 'cancelled' });
    const { passes } = buildTripReport(trip.records, RACE.startAt);
    expect(passes).toMatchObject([{ given: 3, used: 0 }]);
  });

  test('labels a truncated chart', () => {
    for (const company of 'ABCDEFGHI') trip.affiliate(trip.add(`Guest ${company}`), { company });
    expect(printedReport(trip.records, trip.now).html).toContain('The 10 largest of 11');
  });

  test('prints users’ text as text', () => {
    const printed = printedReport(trip.records, trip.now).html;
    expect(printed).toMatch(/Northgate[^]*£2,000\.30[^]*&lt;b&gt;Lumen/i);
    expect(printed).not.toMatch(/<b>lumen/i);
  });
});
