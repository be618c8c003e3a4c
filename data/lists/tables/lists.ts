import { difference } from 'es-toolkit';

import { byTables } from '../../frame/byTables';
import { type Kind, noRecords, type TripRecords } from '../../frame/records';
import { noUpdatesRecords } from '../../updates/records';
import { changesBetween, type LineChange } from '../sent/changes';
import { answersList, emergencySheet, registerList } from './office';
import { wholeRoster } from './roster';
import { dietaryList, passLists, roomingLists } from './stay';
import type { TripList } from './table';
import { buildCoachList, flightList, transferList } from './travel';

// Nothing in Updates is on a list, and it is what changes most.
const listedKinds = difference(Object.keys(noRecords), Object.keys(noUpdatesRecords)) as Kind[];

/** The lists that have someone on them, or had when they were sent. */
export const tripLists = byTables(['member', ...listedKinds], (tables): TripList[] => {
  const records = { ...noRecords, ...tables };
  return [
    ...roomingLists(records),
    flightList(records, 'arrival'),
    flightList(records, 'departure'),
    transferList(records),
    buildCoachList(records),
    dietaryList(records),
    ...passLists(records),
    answersList(records),
    registerList(records),
    emergencySheet(records),
    wholeRoster(records),
  ].filter(({ id, size }) => size > 0 || id in records.sentList);
});

const knownChanges = new WeakMap<TripList, LineChange[]>();

/** Nothing, for a list that has never been sent. */
export function changesSinceSent(records: TripRecords, list: TripList): LineChange[] {
  const sent = records.sentList[list.id];
  const changes =
    knownChanges.get(list) ?? (sent ? changesBetween(sent, list.table(), records) : []);
  knownChanges.set(list, changes);
  return changes;
}

/** The lists whose readers hold an old version. Each opens at the route `List`, by its id. */
export const outOfDateLists = (
  records: TripRecords,
): { list: TripList; changes: LineChange[] }[] =>
  Object.keys(records.sentList).length === 0
    ? []
    : tripLists(records)
        .map((list) => ({ list, changes: changesSinceSent(records, list) }))
        .filter(({ changes }) => changes.length > 0);
