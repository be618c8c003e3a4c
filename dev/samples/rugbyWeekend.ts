import type { Person } from '@/data/account/profile';
import { addDays } from '@/data/time/day';
import { DAY, MINUTE } from '@/data/time/instant';
import { dayAt } from '@/data/time/zoned';
import type { TripFields } from '@/data/trips/records';
import type { Services } from '@/functions/src/services';

import type { DeskClient } from '../desk/client';
import { stageCorporate } from './clients';
import { stageInvitees } from './invitees';
import { stageSentLists } from './lists';
import { stageRugbyPackages } from './packages';
import { guests } from './people';
import { stagePings } from './pings';
import { announcing, ordersFor, type Planned } from './plan';
import { lodgeGroup } from './rooms';
import { stageRugbyFlights } from './rugbyFlights';
import { bringIn, earlier, runAs, signUp, stageTrip } from './stage';
import { stageTies } from './ties';
import { stageMatchMorning } from './updates';

const airport = { venueName: 'Fiumicino, Terminal 3', place: { lat: 41.7953, lng: 12.2507 } };
const hotel = { venueName: 'Hotel Villa Flaminia', place: { lat: 41.9152, lng: 12.4742 } };
const stadium = { venueName: 'Stadio Olimpico', place: { lat: 41.9341, lng: 12.4547 } };
const coaches = {
  supplierName: 'Tevere Coaches',
  bookingReference: 'TC-48213',
  supplierPhone: '+442079460950',
};

const match = {
  competition: 'Six Nations',
  gatesLead: 130,
  dressCode: 'Smart casual',
  bagRule: 'Bags up to A4',
  needsId: true,
  afterPoint: 'the obelisk, south end',
};

// prettier-ignore
const plan: Planned[] = [
  [1, '13:30', '14:30', 'transfer', 'Coaches from the airport', { ...airport, ...coaches, notes: 'Look for the Northgate signs after customs.' }],
  [1, '15:00', '11:00', 'hotel', hotel.venueName, { ...hotel, endDay: 4, bookingReference: 'NORTHGATE-62', notes: 'Breakfast is from 07:00 on the terrace. Bring your passport to the desk.' }],
  [1, '19:30', '22:30', 'meal', 'Welcome dinner', { venueName: 'Terrazza del Pincio', place: { lat: 41.9113, lng: 12.4784 }, dressCode: 'Smart casual' }],
  [2, '11:30', '12:10', 'transfer', 'Coaches to the stadium', { ...hotel, ...coaches, meet: '11:15', meetPoint: 'hotel lobby', notes: 'Bags no larger than A4. Bring photo ID, as tickets are named.' }],
  [2, '12:30', '14:00', 'meal', 'Lunch in the suite', { ...stadium, meetPoint: 'Suite 4', dressCode: 'Jacket, no tie' }],
  [2, '15:10', '17:00', 'event', 'Italy v Scotland', { ...stadium, ...match }],
  [2, '17:30', '18:15', 'experience', 'Pitchside with the captain', { ...stadium, meet: '17:15', meetPoint: 'players’ tunnel' }],
  [2, '18:45', '19:15', 'transfer', 'Coaches to the hotel', { ...stadium, ...coaches, meet: '18:30', meetPoint: 'the obelisk' }],
  [2, '20:00', null, 'meal', 'Team dinner', { timing: 'pencilled', state: 'draft', supplierName: 'Osteria del Ponte', supplierPhone: '+442079460951' }],
  [3, '09:30', '12:00', 'experience', 'Colosseum before the crowds', { venueName: 'Colosseum', place: { lat: 41.8902, lng: 12.4922 }, meet: '09:00', meetPoint: 'hotel lobby', dressCode: 'Flat shoes' }],
  [3, '13:00', '18:00', 'free', 'Afternoon in Rome'],
  [3, '16:00', '17:30', 'experience', 'Boat on the Tiber', { state: 'cancelled', notes: 'The river is too high.' }],
  [3, '19:30', '22:00', 'meal', 'Farewell supper', { venueName: 'Trastevere', place: { lat: 41.8894, lng: 12.4701 } }],
  [3, '22:15', '23:30', 'experience', 'Nightcap with a Lions legend', hotel],
];

/** Creates a corporate trip of 125 people, on its second day with a headcount open, and returns its id. */
export async function stageRugbyWeekend(
  services: Services,
  desk: DeskClient,
  { owner, coadmin, guest }: Record<'owner' | 'coadmin' | 'guest', Person>,
): Promise<string> {
  const startDate = addDays(dayAt(services.now(), 'Europe/Rome'), -1);
  const trip: TripFields = {
    name: 'Rome Rugby Weekend',
    sport: 'rugby',
    eventName: 'Italy v Scotland',
    city: 'Rome',
    countryCode: 'IT',
    timeZone: 'Europe/Rome',
    startDate,
    endDate: addDays(startDate, 3),
  };

  const lastWeek = earlier(services, 5 * DAY);
  const staged = await stageTrip(lastWeek, owner, trip);
  const { tripId } = staged;
  const others = await Promise.all(guests(117).map((newcomer) => signUp(lastWeek, newcomer)));
  const group = await bringIn(lastWeek, tripId, [coadmin, guest, ...others]);
  await runAs(lastWeek, tripId, owner, [
    { name: 'member.setRole', input: { memberId: group[0]?.memberId ?? '', role: 'coadmin' } },
    ...ordersFor(trip, plan),
    announcing(
      'Welcome to Northgate’s weekend in Rome. The whole plan is in Itinerary, and it works without a signal.',
    ),
  ]);

  await stageTies(lastWeek, staged, [
    'Coaches to the stadium',
    'Lunch in the suite',
    'Pitchside with the captain',
    'Coaches to the hotel',
  ]);
  await stagePings(services, tripId, [staged.owner, ...group.slice(2, 20)], hotel.place);
  const everyoneIds = [staged.owner, ...group].map(({ memberId }) => memberId);
  await lodgeGroup(lastWeek, staged, { name: hotel.venueName, startDate }, everyoneIds);
  await stageRugbyPackages(lastWeek, staged, everyoneIds);
  await stageMatchMorning(services, staged, group);

  const memberIds = group.map(({ memberId }) => memberId);
  await stageRugbyFlights(services, desk, { ...staged, startDate, memberIds });
  await stageSentLists(earlier(services, 2 * DAY), staged, memberIds.slice(7, 9));
  await stageInvitees(earlier(services, 20 * MINUTE), staged);
  await stageCorporate(earlier(services, 3 * DAY), staged, memberIds);
  return staged.tripId;
}
