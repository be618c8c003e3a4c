import type { Person } from '@/data/account/profile';
import { airportWithCode } from '@/data/flights/airports';
import type { Direction, Side } from '@/data/flights/records';
import { acceptedRun, planTransfers } from '@/data/flights/transferPlan';
import { usualRules } from '@/data/flights/transfers';
import type { Day } from '@/data/time/day';
import type { ClockTime } from '@/data/time/instant';
import { firstInstantAt } from '@/data/time/zoned';
import { refreshOnOpening } from '@/functions/src/flights/refresh';
import type { SourceFlight } from '@/functions/src/providers/flights';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import type { Services } from '@/functions/src/services';

import type { DeskClient } from '../desk/client';
import { flightAnswers } from '../desk/flightAnswers';
import { runAs } from './stage';

/** An end is an airport, its local time and perhaps a terminal: "FCO 11:55 3". */
export function timetabled(
  flightIata: string,
  date: Day,
  from: string,
  to: string,
  more?: Partial<SourceFlight>,
): SourceFlight {
  function read(end: string): [code: string, time: string, terminal?: string] {
    const [code = '', time, terminal] = end.split(' ');
    const instant = firstInstantAt(
      { day: date, time: time as ClockTime },
      airportWithCode(code).zone,
    );
    return [code, new Date(instant).toISOString(), terminal];
  }
  const [[depIata, schedDep, depTerminal], [arrIata, schedArr, arrTerminal]] = [
    read(from),
    read(to),
  ];
  return {
    flightIata,
    date,
    status: 'scheduled',
    depIata,
    schedDep,
    depTerminal,
    arrIata,
    schedArr,
    arrTerminal,
    ...more,
  };
}

export type Booked = [flight: SourceFlight, direction: Direction, memberIds: string[]];

/** Tells the stand-in source of these flights, adds them by number and date, and has them checked. */
export async function stageFlights(
  services: Services,
  desk: DeskClient,
  tripId: string,
  admin: Person,
  booked: Booked[],
): Promise<void> {
  await desk.source('flights').change({ answers: flightAnswers(booked.map(([flight]) => flight)) });
  await runAs(
    services,
    tripId,
    admin,
    booked.map(([{ flightIata: number, date }, direction, memberIds]) => ({
      name: 'leg.add',
      input: { number, date: date as Day, direction, memberIds, typed: {} },
    })),
  );
  const { leg } = await runnerFor(services).read(tripId);
  await refreshOnOpening(services, { tripId, legIds: Object.keys(leg) }, admin);
}

export async function stageTransfers(
  services: Services,
  tripId: string,
  admin: Person,
  { side, seats, memberIds }: { side: Side; seats: number; memberIds: string[] },
): Promise<void> {
  const rules = { ...usualRules[side], seats };
  const { runs } = planTransfers(await runnerFor(services).read(tripId), side, rules, memberIds);
  await runAs(services, tripId, admin, [
    { name: 'transfer.plan', input: { side, rules, runs: runs.map(acceptedRun) } },
  ]);
}
