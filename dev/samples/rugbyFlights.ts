import { hasLanded } from '@/data/flights/facts';
import { legsInOrder } from '@/data/flights/journeys';
import { ways } from '@/data/flights/records';
import { addDays, type Day } from '@/data/time/day';
import { MINUTE } from '@/data/time/instant';
import { firstInstantAt } from '@/data/time/zoned';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import type { DeskClient } from '../desk/client';
import { delayed } from '../desk/flightAnswers';
import { type Booked, stageFlights, stageTransfers, timetabled } from './flights';
import { earlier, runAs, type StagedTrip } from './stage';

type Weekend = StagedTrip & { startDate: Day; memberIds: string[] };

/** Most flew in yesterday, two are late today, and one flight home is cancelled. */
export async function stageRugbyFlights(
  services: Services,
  desk: DeskClient,
  { tripId, owner, startDate, memberIds }: Weekend,
): Promise<void> {
  const [matchDay, lastDay] = [addDays(startDate, 1), addDays(startDate, 3)];
  const people = (from: number, to?: number): string[] => memberIds.slice(from, to);
  const landed = { status: 'landed' } as const;
  const [viaLondon, londoners, latecomers] = [people(1, 3), people(3, 9), people(60, 62)];

  const fromEdinburgh = [owner.memberId, ...people(0, 1), ...people(9, 48)];

  // prettier-ignore
  const booked: Booked[] = [
    [timetabled('BA1433', startDate, 'EDI 06:05', 'LHR 07:35 5', landed), 'in', viaLondon],
    [timetabled('BA548', startDate, 'LHR 08:50 5', 'FCO 12:25 3', landed), 'in', people(1, 9)],
    [timetabled('AA6610', startDate, 'LHR 08:50 5', 'FCO 12:25 3', { ...landed, operatedBy: 'BA548' }), 'in', people(62, 65)],
    [timetabled('U23285', startDate, 'EDI 08:10', 'FCO 12:10 1', landed), 'in', fromEdinburgh],
    [timetabled('LH232', startDate, 'FRA 10:45 1', 'FCO 12:35 1', landed), 'in', people(48, 57)],
    [timetabled('LS135', startDate, 'GLA 07:45', 'FCO 11:55 3', landed), 'in', people(69)],
    [delayed(timetabled('KL1603', matchDay, 'AMS 10:20', 'FCO 12:35 1'), 110), 'in', latecomers],
    [timetabled('BA553', lastDay, 'FCO 11:55 3', 'LHR 13:45 5'), 'home', londoners],
    [delayed(timetabled('U23286', lastDay, 'FCO 16:20 1', 'EDI 18:30'), 40), 'home', fromEdinburgh],
    [timetabled('LH243', lastDay, 'FCO 18:05 1', 'FRA 20:05 1'), 'home', people(48, 57)],
    [timetabled('BA559', lastDay, 'FCO 18:15 3', 'LHR 20:00 5'), 'home', viaLondon],
    [timetabled('BA1464', lastDay, 'LHR 21:25 5', 'EDI 22:45'), 'home', viaLondon],
    [timetabled('LS136', lastDay, 'FCO 19:10 3', 'GLA 21:25'), 'home', [...people(60, 65), ...people(69)]],
  ];

  const beforehand = earlier(
    services,
    services.now() - firstInstantAt({ day: startDate, time: '13:15' }, 'Europe/Rome'),
  );
  await stageFlights(
    beforehand,
    desk,
    tripId,
    owner,
    booked.map(([flight, ...rest]) => [delayed(flight, 0), ...rest]),
  );
  await stageTransfers(beforehand, tripId, owner, {
    side: 'arrival',
    seats: 4,
    memberIds: latecomers,
  });
  await stageTransfers(beforehand, tripId, owner, {
    side: 'departure',
    seats: 8,
    memberIds: people(1, 9),
  });
  await runAs(
    beforehand,
    tripId,
    owner,
    ways.map((way) => ({
      name: 'ownWay.set',
      input: { memberIds: people(57, 60), way, isOwnWay: true },
    })),
  );

  const arrived = legsInOrder(await runnerFor(services).read(tripId)).filter(hasLanded);
  await runAs(
    beforehand,
    tripId,
    owner,
    arrived.map(({ id: legId, travellerIds }) => ({
      name: 'leg.markMet',
      input: { legId, side: 'arrival', memberIds: travellerIds, isMet: true },
    })),
  );

  const latest = booked.map(([flight, ...rest]): Booked => [
    flight.flightIata === 'BA553' ? { ...flight, status: 'cancelled' } : flight,
    ...rest,
  ]);
  // The server stops checking KL1603 six hours after its scheduled arrival.
  const lastCheckTime = Math.min(
    services.now() - 2 * MINUTE,
    firstInstantAt({ day: matchDay, time: '18:00' }, 'Europe/Rome'),
  );
  const atLastCheck = earlier(services, services.now() - lastCheckTime);
  await stageFlights(atLastCheck, desk, tripId, owner, latest);
}
