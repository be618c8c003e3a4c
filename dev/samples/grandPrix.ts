import { nextThursday } from 'date-fns/nextThursday';
import { chunk } from 'es-toolkit';

import type { Person } from '@/data/account/profile';
import { addDays, dayFromLocalDate, dayToLocalDate } from '@/data/time/day';
import { DAY } from '@/data/time/instant';
import { dayAt } from '@/data/time/zoned';
import type { TripFields } from '@/data/trips/records';
import type { Services } from '@/functions/src/services';

import { stageFamily } from './clients';
import { stageMonacoPasses } from './packages';
import { guests } from './people';
import { announcing, ordersFor, type Planned } from './plan';
import { stageHotel } from './rooms';
import { bringIn, earlier, runAs, signUp, stageTrip } from './stage';
import { stageTies } from './ties';

const airport = { venueName: 'Nice Airport, Terminal 2', place: { lat: 43.6598, lng: 7.2051 } };
const hotel = { venueName: 'Hôtel du Rocher', place: { lat: 43.7392, lng: 7.4273 } };
const yacht = { venueName: 'Aboard Mistral, Port Hercule', place: { lat: 43.7355, lng: 7.4235 } };

const session = {
  competition: 'Formula 1',
  gatesLead: 240,
  bagRule: 'No glass or hard cases',
  bring: 'sun cream and a hat',
  afterPoint: 'the tender dock',
};

// prettier-ignore
const plan: Planned[] = [
  [1, '14:00', '14:15', 'transfer', 'Helicopter from Nice', { ...airport, supplierName: 'Riviera Rotors', bookingReference: 'RR-2291', supplierPhone: '+442079460952', notes: 'One soft bag each. The rest follows by road.' }],
  [1, '15:00', '11:00', 'hotel', hotel.venueName, { ...hotel, endDay: 5 }],
  [1, '20:00', '22:30', 'meal', 'Dinner on the terrace', hotel],
  [2, '10:00', '11:00', 'experience', 'Pit lane walk', { timing: 'pencilled', meetPoint: 'the paddock gate', dressCode: 'Closed shoes' }],
  [2, '13:30', '18:00', 'event', 'Practice', { ...session, lineUp: 'First and second practice', venueName: 'Grandstand K', place: { lat: 43.7366, lng: 7.4219 } }],
  [3, '16:00', '17:00', 'event', 'Qualifying', { ...yacht, ...session, timing: 'pencilled' }],
  [4, '13:30', '14:45', 'meal', 'Lunch on deck', yacht],
  [4, '15:00', '17:00', 'event', 'Monaco Grand Prix', { ...yacht, ...session, lineUp: 'Race', dressCode: 'Soft soles on deck', meet: '13:15', meetPoint: 'tender dock', notes: 'The last tender leaves at 13:30. Ear defenders are on board.' }],
  [4, '22:30', '01:30', 'experience', 'After-party', { endDay: 5, venueName: 'La Rascasse', place: { lat: 43.7325, lng: 7.4227 }, dressCode: 'Cocktail' }],
  [5, '11:30', '12:15', 'transfer', 'Cars to Nice Airport', { ...hotel, meet: '11:20', meetPoint: 'hotel entrance' }],
];

/** A private party of 8, three months off, with the race on a Sunday. */
export async function stageGrandPrix(
  services: Services,
  { owner, friend }: Record<'owner' | 'friend', Person>,
): Promise<void> {
  const inTwelveWeeks = addDays(dayAt(services.now(), 'Europe/Monaco'), 84);
  const startDate = dayFromLocalDate(nextThursday(dayToLocalDate(inTwelveWeeks)));
  const trip: TripFields = {
    name: 'Monaco from the Harbour',
    sport: 'motor',
    eventName: 'Grand Prix',
    city: 'Monaco',
    countryCode: 'MC',
    timeZone: 'Europe/Monaco',
    startDate,
    endDate: addDays(startDate, 4),
  };

  const theOtherDay = earlier(services, 2 * DAY);
  const staged = await stageTrip(theOtherDay, owner, trip);
  const { tripId } = staged;
  const party = await Promise.all(guests(3, 200).map((newcomer) => signUp(theOtherDay, newcomer)));
  const [lead, ...friends] = await bringIn(theOtherDay, tripId, [friend, ...party]);
  const family = await stageFamily(
    theOtherDay,
    staged,
    lead?.memberId ?? '',
    addDays(startDate, -30),
  );
  const pairs = chunk(
    [staged.owner, ...friends].map(({ memberId }) => memberId),
    2,
  );
  await stageHotel(
    theOtherDay,
    staged,
    hotel.venueName,
    [...pairs, family].map((ids, index) => [
      '',
      (['twin', 'double'] as const)[index] ?? 'family',
      ...ids,
    ]),
  );
  await runAs(theOtherDay, tripId, owner, [
    ...ordersFor(trip, plan),
    announcing(
      'The berth is confirmed: first row, by the swimming pool section. Check that your passports are in date.',
    ),
  ]);
  await stageMonacoPasses(theOtherDay, staged, [...pairs.flat(), ...family]);
  await stageTies(theOtherDay, staged, ['Pit lane walk', 'Lunch on deck', 'After-party']);
}
