import { orderBy, uniqBy } from 'es-toolkit';

import type { Table } from '../frame/records';
import type { Venue } from '../map/place';
import { normalizeText } from '../text/search';
import type { Item } from './records';

/** Each venue once, with its pin if any item gives it one, and the latest used first. */
export function venuesUsed(items: Table<Item>): Venue[] {
  const withVenues = Object.values(items).filter(
    ({ venueName, place }) => venueName !== '' || place !== null,
  );
  const bestFirst = orderBy(
    withVenues,
    [({ place }) => place !== null, 'updatedAt'],
    ['desc', 'desc'],
  );
  const distinct = uniqBy(
    bestFirst,
    ({ venueName, place }) => normalizeText(venueName) || JSON.stringify(place),
  );
  return orderBy(distinct, ['updatedAt'], ['desc']).map(({ venueName: name, place }) => ({
    name,
    place,
  }));
}
