import { groupBy } from 'es-toolkit';

import { MINUTE } from '@/data/time/instant';
import type { SourceFlight } from '@/functions/src/providers/flights';

export const flightKey = ({
  flightIata,
  date,
}: Pick<SourceFlight, 'flightIata' | 'date'>): string => `${flightIata} ${date}`;

export const flightAnswers = (flights: SourceFlight[]): Record<string, SourceFlight[]> =>
  groupBy(flights, flightKey);

export function delayed(flight: SourceFlight, minutes: number): SourceFlight {
  const later = (time?: string | null): string | null =>
    time && minutes > 0 ? new Date(Date.parse(time) + minutes * MINUTE).toISOString() : null;
  return { ...flight, estDep: later(flight.schedDep), estArr: later(flight.schedArr) };
}

export const minutesLate = ({ schedDep, estDep }: SourceFlight): number =>
  schedDep && estDep ? (Date.parse(estDep) - Date.parse(schedDep)) / MINUTE : 0;
