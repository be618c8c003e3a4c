import { flyingTrip } from '@/test/support/flights';
import { newId } from '@/test/support/samples';

import { countChoices } from '../countChoices';
import { peopleCounted } from '../recipients';

let trip, mira, tom, ola;
beforeEach(() => {
  trip = flyingTrip();
  [mira, tom, ola] = ['Mira', 'Tom', 'Ola'].map((name) => trip.join(name));
  trip.addLeg('BA2', [mira, tom]);
  trip.addLeg('BA4', [ola]);
});

const getCountChoice = (occasionId) =>
  countChoices(trip.records, trip.now).find((choice) => choice.occasionId === occasionId);

const openHeadcount = (occasionId) => trip.send('headcount.open', getCountChoice(occasionId)).id;

const getCountedIds = (headcountId) =>
  peopleCounted(trip.records.headcount[headcountId], trip.records).map(({ id }) => id);

const rebookTom = () =>
  trip.send('leg.rebook', {
    fromLegId: trip.leg('BA2').id,
    toLegId: trip.leg('BA4').id,
    alsoLegIds: [],
    memberIds: [tom.id],
    offers: [],
    tell: true,
  });

describe('a rebooked guest', () => {
  test('is in a later headcount of the new flight', () => {
    rebookTom();
    expect(getCountedIds(openHeadcount(trip.leg('BA4').id))).toEqual([tom.id, ola.id]);
  });

  test('leaves the open headcount of the old flight', () => {
    const headcountId = openHeadcount(trip.leg('BA2').id);
    rebookTom();
    expect(getCountedIds(headcountId)).toEqual([mira.id]);
  });

  test('joins the open headcount of the new flight', () => {
    const headcountId = openHeadcount(trip.leg('BA4').id);
    rebookTom();
    expect(getCountedIds(headcountId)).toEqual([tom.id, ola.id]);
  });

  test('syncs only the headcount of the new flight', () => {
    openHeadcount(trip.leg('BA2').id);
    const headcountId = openHeadcount(trip.leg('BA4').id);
    rebookTom();
    expect(Object.keys(trip.getSyncedRecords(tom).headcount)).toEqual([headcountId]);
  });

  test('stays in a closed headcount of the old flight', () => {
    const headcountId = openHeadcount(trip.leg('BA2').id);
    trip.send('headcount.close', { headcountId });
    rebookTom();
    expect(getCountedIds(headcountId)).toEqual([mira.id, tom.id]);
  });

  test('is not alerted by a headcount that was sent with the old passenger list', () => {
    const staleChoice = getCountChoice(trip.leg('BA2').id);
    rebookTom();
    expect(trip.send('headcount.open', staleChoice).alerts).toMatchObject([
      { memberIds: [mira.id] },
    ]);
  });
});

test('a substitute joins the open roll call of an item that they inherit', () => {
  const itemId = trip.addItem({ audience: [mira.key, tom.key] });
  const headcountId = newId();
  trip.send('headcount.callRoll', { ...getCountChoice(itemId), id: headcountId });
  trip.send('member.replace', { memberId: tom.id, substitute: ola.id });
  expect(getCountedIds(headcountId)).toEqual([mira.id, ola.id]);
});
