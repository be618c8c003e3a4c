import { byTables } from '../frame/byTables';
import { opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { isScheduled } from '../itinerary/schedule';
import { lineTo } from '../map/globe';
import { keysOf } from '../people/access';
import { membersAmong } from '../people/members';
import { HOUR } from '../time/instant';
import { endOf } from './facts';
import type { Airport, Leg, Side } from './records';

const AIRPORT_METRES = 3000;
const EARLIEST_SET_OFF = 6 * HOUR;
export const LATEST_PICK_UP = 3 * HOUR;

export const isAtAirport = ({ place }: Item, airport: Airport | null): boolean =>
  place !== null && airport !== null && lineTo(airport.place, place).metres < AIRPORT_METRES;

const namesAirport = ({ title, venueName }: Item, { code }: Airport): boolean =>
  [title, venueName].some((text) => /airport/i.test(text) || text.split(/\W/).includes(code));

const getScheduledTransfers = byTables(['item'], (tables) =>
  Object.values(tables.item).filter((item) => item.type === 'transfer' && isScheduled(item)),
);

const isForAnyTraveller = ({ audience }: Item, leg: Leg, records: TripRecords): boolean =>
  membersAmong(records, leg.travellerIds).some((member) =>
    opens(keysOf(member, records), audience),
  );

/** Those of its people's transfers that serve one end of a leg, going by their time and their words or pin. */
export function airportRunsFor(
  leg: Leg,
  side: Side,
  records: TripRecords,
): { item: Item; gap: number }[] {
  const { airport, scheduledAt, at } = endOf(leg, side);
  if (!airport || !at) return [];
  const first = Math.min(scheduledAt ?? at, at);
  const [from, until] =
    side === 'arrival'
      ? [first, Math.max(scheduledAt ?? at, at) + LATEST_PICK_UP]
      : [first - EARLIEST_SET_OFF, at];
  return getScheduledTransfers(records)
    .filter(({ startAt }) => from <= startAt && startAt <= until)
    .filter((item) => namesAirport(item, airport) || isAtAirport(item, airport))
    .filter((item) => isForAnyTraveller(item, leg, records))
    .map((item) => ({ item, gap: Math.abs(item.startAt - first) }));
}
