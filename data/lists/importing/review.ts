import { intersection, partition, sortBy, uniqBy } from 'es-toolkit';

import type { TripRecords } from '../../frame/records';
import type { Refusal } from '../../frame/refusal';
import { checkRosterSize } from '../../people/members';
import { countOfPeople } from '../../text/plural';
import { listFieldLabels } from '../reading/fields';
import type { RowProblem } from '../reading/people';
import type { RowFault } from './difference';
import type { GuestRow } from './matching';
import type { ComparedList, ComparedRow } from './plan';
import type { ListImport } from './schema';
import { type Berth, berthName, fitIn, largestSizeOf, sizeOf } from './space';

export type ImportReview = {
  added: ComparedRow[];
  changed: ComparedRow[];
  unchanged: ComparedRow[];
  /** The first problem of each row that has any. */
  problems: RowProblem[];
  /** What would have to grow for every row to fit. */
  tooSmall: { berth: Berth; size: number }[];
  input: ListImport;
  refusal: Refusal | undefined;
};

const problemFrom = ({ row, name }: GuestRow, fault: RowFault): RowProblem => ({
  ...fault,
  row,
  name,
  message: `Check ${listFieldLabels[fault.field].toLowerCase()}`,
  isDoubt: false,
});

function noSpaceIn(berth: Berth, guest: GuestRow, limit: number): RowFault {
  const reason = `${berthName(berth)} takes ${countOfPeople(limit)}, and is full.`;
  return berth.kind === 'group'
    ? { field: 'groups', written: guest.groups.join('; '), reason }
    : { field: berth.kind, written: guest[berth.kind], reason };
}

/** What saving would do, given the rows that the admin has unticked. */
export function reviewImport(
  records: TripRecords,
  list: ComparedList,
  { unticked, makesSpace }: { unticked: number[]; makesSpace: boolean },
): ImportReview {
  const skipped = new Set(unticked);
  const [sound, faulty] = partition(list.rows, ({ faults }) => faults.length === 0);
  const [unchanged, differing] = partition(
    sound,
    ({ id, lines }) => id !== '' && lines.length === 0,
  );
  const ticked = differing.filter(({ guest }) => !skipped.has(guest.row));

  const limitOf = makesSpace ? largestSizeOf : sizeOf;
  const { turnedAway, overfull } = fitIn(records, ticked, limitOf);
  const saved = ticked.filter((row) => !turnedAway.has(row));
  const [added, changed] = partition(
    differing.filter((row) => !turnedAway.has(row)),
    ({ id }) => id === '',
  );
  const problems = [
    ...list.problems,
    ...faulty.flatMap(({ guest, faults }) => faults.map((fault) => problemFrom(guest, fault))),
    ...[...turnedAway].map(([{ guest }, berth]) =>
      problemFrom(guest, noSpaceIn(berth, guest, limitOf(berth))),
    ),
  ];

  return {
    added,
    changed,
    unchanged,
    problems: sortBy(
      uniqBy(problems, ({ row }) => row),
      ['row'],
    ),
    tooSmall: fitIn(records, ticked, largestSizeOf).overfull,
    refusal: checkRosterSize(records, saved.filter(({ id }) => !id).length) ?? list.refusal,
    input: {
      people: saved.map(({ id, guest, to }) => ({
        row: guest.row,
        memberId: id || null,
        listedAs: guest.name,
        to,
      })),
      hotels: list.hotels,
      sizes: overfull.map(({ berth: { kind, id }, size }) => ({ kind, id, size })),
      newHosts: intersection(
        list.notStaff.map(({ ref }) => ref),
        saved.flatMap(({ to }) => to.host ?? []),
      ),
      seenIds: Object.keys(records.member),
    },
  };
}
