import { compact } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { passesOf } from '../passes/passes';
import { describeSeat } from '../passes/words';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import { formatDay, formatMoment } from '../time/words';
import type { Answer, Presence, Sighting } from '../updates/records';
import { isMissing, latestOn, linesFor } from '../updates/roll';
import type { GuestBrief } from './records';

export function describeLanding(landing: GuestBrief['landing']): string {
  if (!landing) return 'No flight';
  const { flight, status, day, at, zone } = landing;
  if (status === 'cancelled' || status === 'diverted') return `${flight} is ${status}`;
  return `${flight} ${status === 'landed' ? 'landed' : 'lands'} ${at ? formatMoment(at, zone) : formatDay(day)}`;
}

const presenceNames: Record<Presence, string> = {
  here: 'Counted',
  away: 'Not with group',
  excused: 'Excused',
};

export type CountStanding = { label: string; isMissing: boolean };

/** Where a guest stands in the count that is running, from their own answer and the admins' mark. */
export function countStandingOf(
  guest: Member,
  mark: Sighting | null,
  answers: Answer[],
): CountStanding {
  const [sighting = null] = linesFor([guest], answers).map((line) =>
    latestOn({ ...line, marks: compact([mark]) }),
  );
  return {
    label: sighting ? presenceNames[sighting.presence] : 'Not counted',
    isMissing: isMissing({ sighting }),
  };
}

/** "Block 7B, row 22, seat 9", with each one's fixture if there are several. */
export function describeSeats(records: TripRecords, memberId: string): string {
  const passes = passesOf(records, memberId);
  return passes
    .map((pass) =>
      dotted(passes.length > 1 && records.item[pass.itemId]?.title, describeSeat(pass)),
    )
    .join('\n');
}
