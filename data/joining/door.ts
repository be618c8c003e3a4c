import { compact, isEqual, unionBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { hashText } from '../text/hashText';
import { inviteOf } from '../trips/trip';
import type { Admits, Door } from './records';

export const admitsWords: Record<Admits, { title: string; detail: string }> = {
  anyone: { title: 'Anyone with the code', detail: 'They join at once' },
  approved: {
    title: 'Anyone, once approved',
    detail: 'Those not on the roster wait for an organiser',
  },
  roster: {
    title: 'Only people on the roster',
    detail: 'They sign in with the e-mail you have for them',
  },
};

export const doorOf = ({ door }: TripRecords): Door =>
  door.door ?? { kind: 'door', id: 'door', admits: 'anyone', bars: [] };

/** Recognises an address without keeping it, since its owner is no longer on the trip. */
const hashEmail = (email: string): number => hashText(email, 2 ** 45 - 55);

/** Gives, for an address, the code that stood when its owner was sent away. */
export function barsOf(records: TripRecords): (email: string) => string | undefined {
  const codes = new Map(doorOf(records).bars.map(({ mark, code }) => [mark, code]));
  return (email) => codes.get(hashEmail(email));
}

/** The door with some addresses barred and others welcome again, if that changes it. */
export function doorAfter(
  records: TripRecords,
  { barred = [], welcome = [] }: { barred?: string[]; welcome?: string[] },
): Door[] {
  const [door, code = ''] = [doorOf(records), inviteOf(records)?.code];
  const lifted = new Set(welcome.map(hashEmail));
  const added = compact(barred).map((email) => ({ mark: hashEmail(email), code }));
  const bars = unionBy(added, door.bars, ({ mark }) => mark).filter(
    ({ mark }) => !lifted.has(mark),
  );
  return isEqual(bars, door.bars) ? [] : [{ ...door, bars }];
}
