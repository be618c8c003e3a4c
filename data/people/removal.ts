import { compact, countBy, uniq } from 'es-toolkit';

import { isCorporate } from '../clients/booking';
import { freeing } from '../frame/handOver';
import type { TripRecords } from '../frame/records';
import { groupsOf } from '../groups/groups';
import { packageOf } from '../packages/packages';
import { describeChildrenLeft } from '../parties/settling';
import { roomsOf } from '../rooms/beds';
import { roomName } from '../rooms/words';
import { listed } from '../text/join';
import { countOf, countOfPeople } from '../text/plural';
import { memoOf } from './person';
import type { Member } from './records';

/** "2 flights, Room 311 and Coach A", read from the changes that freeing them would make. */
export function describePlaces(records: TripRecords, members: Member[]): string {
  const ids = members.map(({ id }) => id);
  const { put, remove } = freeing(records, ids);
  const {
    item = 0,
    leg = 0,
    pass = 0,
    claim = 0,
  } = countBy([...put, ...remove], ({ kind }) => kind);
  const packages = uniq(compact(ids.map((id) => packageOf(records, id)?.name)));
  const rooms = uniq(ids.flatMap((id) => roomsOf(records, id))).map(roomName);
  const groups = uniq(ids.flatMap((id) => groupsOf(records, id))).map(({ name }) => name);
  const briefly = (names: string[], one: string): string[] =>
    names.length > 2 ? [countOf(names.length, one)] : names;
  return listed(
    compact([
      item > 0 && countOf(item, 'itinerary item'),
      leg > 0 && countOf(leg, 'flight'),
      pass > 0 && countOf(pass, 'seat'),
      claim > 0 && countOf(claim, 'experience'),
      ...briefly(packages, 'package'),
      ...briefly(rooms, 'room'),
      ...briefly(groups, 'group'),
    ]),
  );
}

export const whoTheyAre = ([first, ...others]: { name: string }[]): string =>
  first && others.length === 0 ? first.name : countOfPeople(first ? others.length + 1 : 0);

export function describeRemoval(records: TripRecords, members: Member[]): string {
  const places = describePlaces(records, members);
  return compact([
    `Takes ${whoTheyAre(members)} off the roster${places && `, and out of ${places}`}.`,
    members.some(({ uid }) => uid !== null) && 'The trip is erased from their phone.',
    members.some(({ id }) => records.contact[id]?.email) &&
      'The invite code will not let them back in.',
    describeChildrenLeft(records, members),
    'This cannot be undone.',
  ]).join(' ');
}

export const describeReplacement = (records: TripRecords, leaver: Member): string =>
  compact([
    'The substitute takes over the room, groups and itinerary items, and any package, passes, places and host.',
    isCorporate(records) &&
      leaver.id in records.approval &&
      'They get no pass until they are approved.',
    `${leaver.name} comes off the trip, and their flights, details and role go with them.`,
    describeChildrenLeft(records, [leaver]),
  ]).join(' ');

export const mayKnowCode = (records: TripRecords, { id, uid }: Member): boolean =>
  uid !== null || memoOf(records, id).invitedAt !== null;
