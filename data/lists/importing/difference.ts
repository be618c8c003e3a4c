import type { TripRecords } from '../../frame/records';
import type { RowProblem } from '../reading/people';
import type { GuestRow } from './matching';
import type { GuestUpdate } from './schema';
import type { Mover } from './space';

/** Why a row cannot go in as it is, and what its field holds. */
export type RowFault = Pick<RowProblem, 'field' | 'written' | 'reason'>;

/** What a row would change. `kept` says what it asks for and does not get. */
export type Difference = Mover & {
  to: GuestUpdate;
  lines: string[];
  kept: string[];
  faults: RowFault[];
};

/** `staged` is the trip with the places that the file needs. `id` is empty for someone new. */
export type Comparison = { records: TripRecords; staged: TripRecords; id: string; guest: GuestRow };

export type Compare = (comparison: Comparison) => Partial<Difference>[];

export const combined = (parts: Partial<Difference>[]): Difference => ({
  to: parts.reduce<GuestUpdate>(
    (all, { to }) => ({
      ...all,
      ...to,
      ...(all.flights && to?.flights && { flights: [...all.flights, ...to.flights] }),
    }),
    {},
  ),
  lines: parts.flatMap(({ lines = [] }) => lines),
  kept: parts.flatMap(({ kept = [] }) => kept),
  faults: parts.flatMap(({ faults = [] }) => faults),
  joins: parts.flatMap(({ joins = [] }) => joins),
  leaves: parts.flatMap(({ leaves = [] }) => leaves),
});

export const fromTo = (label: string, was: string, now: string): string =>
  `${label}: ${was || 'none'} → ${now || 'none'}`;
