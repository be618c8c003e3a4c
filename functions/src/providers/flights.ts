import type { FlightStatus } from '@/data/flights/records';
import type { Day } from '@/data/time/day';

/** One sector. Times are ISO 8601 with an offset, and `date` is the local date of departure. */
export type SourceFlight = {
  flightIata: string;
  date: string;
  status: FlightStatus;
  /** For a codeshare, the number under which it is flown. */
  operatedBy?: string | null;
  depIata?: string | null;
  arrIata?: string | null;
  depTerminal?: string | null;
  arrTerminal?: string | null;
  schedDep?: string | null;
  estDep?: string | null;
  schedArr?: string | null;
  estArr?: string | null;
};

export interface FlightSource {
  /** Every sector that this number flies on this day. `signal` aborts once the answer is too late. */
  lookUp(flightIata: string, date: Day, signal: AbortSignal): Promise<SourceFlight[]>;
}
