import { type Changes, mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { currentAudience } from '../people/audience';
import { filterParticipantIds } from '../people/participants';
import { countOf } from '../text/plural';
import type { Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import { storing } from './fields';
import { itemsStartingOn, placeAt, placeByTime } from './order';
import type { Item, ItemFields } from './records';

export const MAX_ITEMS = 2000;

export const itemGone: Refusal = refuse('This item is no longer in the itinerary');

export const titleOf = (records: TripRecords, itemId: string): string =>
  records.item[itemId]?.title ?? 'an item';

export const checkRoomFor = (count: number, records: TripRecords): Refusal | undefined =>
  Object.keys(records.item).length + count > MAX_ITEMS
    ? refuse(`An itinerary holds at most ${countOf(MAX_ITEMS, 'item')}`)
    : undefined;

export function restOfItsDay({ id, startAt }: Item, records: TripRecords): Item[] {
  const { timeZone } = tripOf(records);
  return itemsStartingOn(dayAt(startAt, timeZone), records.item, timeZone).filter(
    (other) => other.id !== id,
  );
}

type WholeItem = Item & ItemFields;

export const newItem = (id: string, fields: ItemFields, updatedAt: Instant): WholeItem => ({
  ...fields,
  kind: 'item',
  id,
  sortIndex: fields.startAt,
  change: null,
  isOffWithFixture: false,
  updatedAt,
  edits: {},
});

export const saveInPlace = (records: TripRecords, item: WholeItem): Changes =>
  storing(
    {
      ...item,
      audience: currentAudience(item.audience, records),
      organiserIds: filterParticipantIds(records, item.organiserIds),
    },
    records.supplier[item.id],
  );

/** For an item that is new or retimed. The rest of its day keeps its order. */
export function saveByTime(records: TripRecords, item: WholeItem): Changes {
  const others = restOfItsDay(item, records);
  const { sortIndex, displaced } = placeAt(placeByTime(others, item.startAt), item, others);
  return mergeChanges(saveInPlace(records, { ...item, sortIndex }), { put: displaced });
}
