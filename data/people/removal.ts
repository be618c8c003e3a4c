import { removing } from '../frame/handOver';
import type { TripRecords } from '../frame/records';
import { countOf } from '../text/plural';
import type { Member } from './records';

/** What removing someone will do, read from the changes that the command itself would make. */
export function describeRemoval(records: TripRecords, { id, name }: Member): string {
  const items = removing(records, [id]).put.filter(({ kind }) => kind === 'item').length;
  const freed = items > 0 ? ` and comes off ${countOf(items, 'itinerary item')}` : '';
  return `${name} loses the trip at once${freed}. The current invite code will not let them back in.`;
}
