import { compact, upperFirst } from 'es-toolkit';

import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { packageName } from '../packages/words';
import { countOf } from '../text/plural';
import type { Admission, Allotment, AllotmentFields, Pass, SeatRange } from './records';

export const admissionNames: Record<Admission, string> = {
  seats: 'Seats',
  suite: 'Suite',
  standing: 'Standing',
};

/** "Block 7B, row 22, seats 1-30", as it would be typed. */
export const describeRange = ({ block, row, first, last }: SeatRange): string =>
  upperFirst(
    compact([
      block && `block ${block}`,
      row && `row ${row}`,
      first === last ? `seat ${first}` : `seats ${first}-${last}`,
    ]).join(', '),
  );

export const areaName = ({ area, admission }: Pick<Allotment, 'area' | 'admission'>): string =>
  area || (admission === 'seats' ? '' : admissionNames[admission]);

export const describeAllotment = (
  held: SeatRange & Pick<Allotment, 'area' | 'admission'>,
): string =>
  held.admission === 'seats'
    ? describeRange(held)
    : `${areaName(held)}, ${countOf(held.last, 'place')}`;

/** "Block 7B, row 22, seat 9" or "Suite 4". */
export const describeSeat = (
  seat: Pick<Pass, 'admission' | 'area' | 'block' | 'row' | 'number'>,
): string =>
  seat.admission === 'seats'
    ? describeRange({ block: seat.block, row: seat.row, first: seat.number, last: seat.number })
    : areaName(seat);

/** Prefixes `gate` with "Gate", unless it is empty or already contains that word. */
export const formatGate = (gate: string): string =>
  gate === '' || /gate/i.test(gate) ? gate : `Gate ${gate}`;

export const countOfPasses = (count: number): string => countOf(count, 'pass', 'passes');

export function allotmentName({ allotment }: TripRecords, id: string): string {
  return allotment[id] ? describeAllotment(allotment[id]) : 'some seats';
}

export const describeAllotmentFields = (
  fields: Partial<AllotmentFields>,
  records: TripRecords,
): Description['typed'] =>
  typedLines<AllotmentFields>(fields, {
    area: ['Stand or suite'],
    gate: ['Gate'],
    block: ['Block'],
    row: ['Row'],
    first: ['From'],
    last: ['Up to'],
    packageId: ['For', (id) => packageName(records, id)],
  });
