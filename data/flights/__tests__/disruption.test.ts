import { flown, flyingTrip, idsOf, when } from '@/test/support/flights';

import { memberKey } from '../../frame/keys';
import { consequenceName, consequencesOf, missedByRebooking } from '../consequences';
import { journeysOf } from '../journeys';
import { connectionsAffected, offersOnRebooking } from '../rebooking';
import { offerTransfer } from '../transferOffer';
import { ridesOf } from '../transfers';

/** Four land at 10:00, one of them from Edinburgh by way of London, and two land at 15:00. */
function scene() {
  const trip = flyingTrip();
  const guests = trip.guests(4);
  trip.addLeg('BA1', [guests[0]], flown('EDI LHR', '3 05:00', '3 06:30'));
  trip.addLeg('BA2', guests, flown('LHR NCE', '3 08:00', '3 10:00'));
  trip.addLeg('AF3', trip.guests(2), flown('CDG NCE', '3 13:30', '3 15:00'));
  trip.planTransfers('arrival', { seats: 4 });
  trip.addItem({ title: 'Lunch', type: 'meal', startAt: when('3 13:00') });
  trip.addItem({
    title: 'Dinner',
    type: 'meal',
    startAt: when('3 20:00'),
    audience: [memberKey(guests[1].id)],
  });
  trip.addItem({ title: 'Race', startAt: when('6 15:00') });

  const missed = (number) =>
    consequencesOf(trip.leg(number), trip.records, trip.now).map(
      (each) => `${consequenceName(each)} ×${each.memberIds.length}`,
    );

  function rebooking(people, lands, route = 'LHR NCE') {
    trip.addLeg('U24', [], flown(route, '3 12:00', lands));
    const move = { from: trip.leg('BA2'), to: trip.leg('U24'), memberIds: idsOf(people) };
    const alsoLeft = connectionsAffected(trip.records, move).flatMap(({ leg, stillFits }) =>
      stillFits ? [] : leg,
    );
    const offers = offersOnRebooking(trip.records, move, alsoLeft);
    return {
      fromLegId: move.from.id,
      toLegId: move.to.id,
      alsoLegIds: idsOf(alsoLeft),
      memberIds: move.memberIds,
      offers,
      tell: true,
    };
  }
  return { trip, guests, missed, rebooking };
}

test.each([
  ['BA2', { estDep: when('3 08:15') }, []],
  ['BA2', { estDep: when('3 08:40') }, ['Airport pick-up ×4']],
  ['BA2', { estArr: when('3 12:00') }, ['Airport pick-up ×4', 'Lunch ×4']],
  ['BA2', { status: 'cancelled' }, ['Airport pick-up ×4', 'Lunch ×4', 'Dinner ×1']],
  ['BA1', { estArr: when('3 07:15') }, []],
  ['BA1', { estArr: when('3 07:20') }, ['Connection to BA 2 ×1', 'Airport pick-up ×1', 'Lunch ×1']],
  ['BA1', { status: 'diverted' }, ['Connection to BA 2 ×1', 'Airport pick-up ×1', 'Lunch ×1']],
])('%s with %j misses %j', (number, news, expected) => {
  const { trip, missed } = scene();
  trip.type(number, news);
  expect(missed(number)).toEqual(expected);
});

test('a missed pick-up that is theirs alone moves with them', () => {
  const { trip, guests, missed } = scene();
  trip.type('BA2', { estArr: when('3 11:00') });
  const [leg, memberIds] = [trip.leg('BA2'), idsOf(guests)];
  const offer = offerTransfer(trip.records, { memberIds, leg, formerLegs: [leg] }, 'arrival');
  const { alerts } = trip.send('transfer.change', { legId: leg.id, memberIds, offer });

  expect(offer.how).toBe('retime');
  expect(trip.transfers()).toEqual(['11:45 ×4', '15:45 ×2']);
  expect(alerts).toMatchObject([
    { memberIds, body: 'Your airport pick-up is on Thu 3 Jun 11:45.' },
  ]);
  expect(missed('BA2')).toEqual([]);
});

test.each([
  ['join one that has room', 2, '3 14:40', ['10:45 ×2', '15:45 ×4']],
  ['get their own when it has none', 3, '3 14:40', ['10:45 ×1', '15:25 ×3', '15:45 ×2']],
  ['get their own when it leaves too soon', 1, '3 15:10', ['10:45 ×3', '15:45 ×2', '15:55 ×1']],
  ['take theirs along when all of them move', 4, '3 18:00', ['15:45 ×2', '18:45 ×4']],
])('rebooked people %s', (_, count, lands, expected) => {
  const { trip, guests, rebooking } = scene();
  const moving = guests.slice(0, count);
  const { alerts } = trip.send('leg.rebook', rebooking(moving, lands));

  expect(trip.transfers()).toEqual(expected);
  expect(trip.leg('BA2').travellerIds).toEqual(idsOf(guests.slice(count)));
  expect(ridesOf(trip.leg('U24'), trip.records)).toMatchObject([{ memberIds: idsOf(moving) }]);
  expect(alerts).toMatchObject([{ memberIds: idsOf(moving), title: 'You are now on U2 4' }]);
});

test('a transfer that filled while a rebooking waited offline is not overfilled', () => {
  const { trip, guests, rebooking } = scene();
  const [mine, yours] = [
    rebooking(guests.slice(0, 2), '3 14:40'),
    rebooking(guests.slice(2), '3 14:40'),
  ];
  trip.send('leg.rebook', mine);
  trip.send('leg.rebook', yours);
  expect(trip.transfers()).toEqual(['15:45 ×2', '15:45 ×4']);
  expect(trip.send('leg.rebook', mine)).toEqual({ refusal: 'They are no longer on that flight' });
});

test('a direct flight replaces the connection too', () => {
  const { trip, guests, rebooking } = scene();
  trip.send('leg.rebook', rebooking([guests[0]], '3 14:40', 'EDI NCE'));
  expect(journeysOf(trip.records, guests[0].id)).toMatchObject([[{ number: 'U24' }]]);
});

test('people who are rebooked to land later are still shown what they will miss', () => {
  const { trip, guests, rebooking } = scene();
  const { memberIds } = rebooking(guests, '3 14:40');
  const move = { from: trip.leg('BA2'), to: trip.leg('U24'), memberIds };
  expect(missedByRebooking(trip.records, move).map(consequenceName)).toEqual(['Lunch']);
});

test('a pick-up that someone else joined while its move waited offline loses those who moved', () => {
  const { trip, guests, rebooking } = scene();
  const move = rebooking(guests, '3 18:00');
  trip.editItem(move.offers[0].itemId, { audience: [...guests, trip.owner].map(({ key }) => key) });
  trip.send('leg.rebook', move);
  expect(trip.transfers()).toEqual(['10:45 ×1', '15:45 ×2', '18:45 ×4']);
});

test('a late flight breaks nothing once it is a day old', () => {
  const { trip, missed } = scene();
  trip.type('BA2', { estArr: when('3 10:20') });
  trip.now = when('3 12:00');
  expect(missed('BA2')).toEqual(['Airport pick-up ×4']);
  trip.now = when('4 12:00');
  expect(missed('BA2')).toEqual([]);
});

test.each([
  ['3 05:45', '3 07:15', []],
  ['3 06:20', '3 07:50', ['Connection to BA 2']],
  ['3 09:00', '3 10:30', ['Connection to BA 2']],
])('a first leg rebooked to fly from %s to %s misses %j', (leaves, lands, expected) => {
  const { trip, guests, missed } = scene();
  trip.addLeg('BA9', [], flown('EDI LHR', leaves, lands));
  const [from, to, memberIds] = [trip.leg('BA1'), trip.leg('BA9'), [guests[0].id]];
  expect(missedByRebooking(trip.records, { from, to, memberIds }).map(consequenceName)).toEqual(
    expected,
  );
  expect(offersOnRebooking(trip.records, { from, to, memberIds }, [])).toEqual([]);

  trip.send('leg.rebook', {
    fromLegId: from.id,
    toLegId: to.id,
    alsoLegIds: [],
    memberIds,
    offers: [],
    tell: true,
  });
  expect(journeysOf(trip.records, guests[0].id)).toMatchObject([
    [{ number: 'BA9' }, { number: 'BA2' }],
  ]);
  expect(missed('BA9').slice(0, 1)).toEqual(expected.map((name) => `${name} ×1`));
});

test('only those who have a place miss an experience', () => {
  const { trip, missed } = scene();
  const mira = trip.join('Mira');
  trip.addLeg('BA2', [mira]);
  const id = trip.addItem({ title: 'Garage tour', type: 'experience', startAt: when('3 12:00') });
  trip.send('experience.edit', { id, from: {}, to: { places: 8, isClaimable: true } });
  trip.run(mira, 'place.claim', { itemId: id });
  trip.type('BA2', { estArr: when('3 11:00') });
  expect(missed('BA2')).toEqual(['Airport pick-up ×4', 'Garage tour ×1']);
});
