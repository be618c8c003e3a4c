import type { FlightSource, SourceFlight } from '@/functions/src/providers/flights';

import { deskClient } from '../desk/client';
import { flightKey } from '../desk/flightAnswers';

/** Answers with whatever has been set on the dev desk. */
export const deskFlightSource = (deskUrl: string): FlightSource => ({
  lookUp: async (flightIata, date, signal) =>
    (await deskClient(deskUrl)
      .source<SourceFlight[]>('flights')
      .ask(flightKey({ flightIata, date }), signal)) ?? [],
});

/** What the functions load through FLIGHTS_MODULE. */
export const source = deskFlightSource(process.env.DESK_URL ?? '');
