import { groupBy, pick, range, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { listAudienceMembers } from '../people/audience';
import { byName } from '../people/members';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import type { Allotment, Pass, SeatRange, SeatRef } from './records';
import { describeRange } from './words';

export const seatId = ({ allotmentId, number }: SeatRef): string => `${allotmentId}-0${number}`;

export const seatCount = ({ first, last }: SeatRange): number => last - first + 1;

export const hasSeat = ({ first, last }: SeatRange, number: number): boolean =>
  number >= first && number <= last;

export const seatsIn = ({ id: allotmentId, first, last }: Allotment): SeatRef[] =>
  range(first, last + 1).map((number) => ({ allotmentId, number }));

export const passFor = (
  allotment: Allotment,
  { number, memberId, isHandedOver }: Pick<Pass, 'number' | 'memberId' | 'isHandedOver'>,
): Pass => ({
  ...pick(allotment, ['itemId', 'admission', 'area', 'gate', 'block', 'row']),
  kind: 'pass',
  id: seatId({ allotmentId: allotment.id, number }),
  allotmentId: allotment.id,
  number,
  memberId,
  reference: allotment.references[number] ?? '',
  isHandedOver,
});

const passIndex = byTables(['pass'], ({ pass }) => ({
  byMember: groupBy(Object.values(pass), ({ memberId }) => memberId),
  byAllotment: groupBy(Object.values(pass), ({ allotmentId }) => allotmentId),
}));

/** Leaves out those to a deleted fixture, which are kept only for Undo. */
export const passesOf = (records: TripRecords, memberId: string): Pass[] =>
  passIndex(records).byMember[memberId]?.filter(({ itemId }) => records.item[itemId]) ?? [];

export const passOf = (records: TripRecords, itemId: string, memberId: string): Pass | undefined =>
  passIndex(records).byMember[memberId]?.find((pass) => pass.itemId === itemId);

export const passesIn = (records: TripRecords, { id }: Allotment): Pass[] =>
  passIndex(records).byAllotment[id] ?? [];

const allotmentsByItem = byTables(['allotment'], ({ allotment }) => {
  const named = Object.values(allotment).map((held) => ({
    id: held.id,
    name: dotted(held.area, describeRange(held)),
    held,
  }));
  return groupBy(
    byName(named).map(({ held }) => held),
    ({ itemId }) => itemId,
  );
});

/** What is held for a fixture, by stand, block, row and seat. */
export const allotmentsOf = (records: TripRecords, itemId: string): Allotment[] =>
  allotmentsByItem(records)[itemId] ?? [];

export const passesTo = (records: TripRecords, itemId: string): Pass[] =>
  allotmentsOf(records, itemId).flatMap((held) => sortBy(passesIn(records, held), ['number']));

export const freeSeatsIn = ({ pass }: TripRecords, allotment: Allotment): SeatRef[] =>
  seatsIn(allotment).filter((seat) => !pass[seatId(seat)]);

/** Nobody, until some seats are held. */
export const withoutPass = (records: TripRecords, item: Item): Member[] =>
  allotmentsOf(records, item.id).length === 0
    ? []
    : byName(
        listAudienceMembers(item.audience, records).filter(
          ({ id }) => !passOf(records, item.id, id),
        ),
      );
