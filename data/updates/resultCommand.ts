import { serverCommand } from '../frame/command';
import { memoizeByIdentity } from '../frame/memoizeByIdentity';
import type { TripRecords } from '../frame/records';
import type { TimedOrder } from '../frame/timedWork';
import { whichCount } from './counts';
import { lastCountedIn } from './lastCounted';
import { peopleCounted } from './recipients';
import type { ClosedRoll, Headcount } from './records';
import { linesFor, marksIn, missingFrom, rollOf, tallyOf, withMarks } from './roll';

/** A step after closing, by when the rules have stopped taking answers. Late marks bring it round again. */
export const storeResult = serverCommand({
  input: whichCount,
  who: 'server',
  worksWhenArchived: true,
  gather: (outside, { headcountId }) => outside.answers(headcountId),
  decide(records, { headcountId: id }, { facts: answers }) {
    const count = records.headcount[id];
    if (!count) return {};
    const marks = marksIn(records.marks, id);
    const filed = records.closedRoll[id]?.lines ?? linesFor(peopleCounted(count, records), answers);
    const lines = withMarks(filed, marks).filter(
      ({ memberId }) => !count.counterIds.includes(memberId),
    );
    const roll = rollOf(lines, records.member);
    const closedRoll: ClosedRoll = { kind: 'closedRoll', id, lines };
    const missingIds = missingFrom(roll).map((member) => member.id);
    return {
      put: [
        { kind: 'headcountResult', id, tally: tallyOf(roll), missingIds },
        closedRoll,
        lastCountedIn(Object.values({ ...records.closedRoll, [id]: closedRoll })),
      ],
      remove: marks,
    };
  },
});

// Cached, because every commit checks every closed roll, and each has a line for each member.
const includesCounter = memoizeByIdentity(({ lines }: ClosedRoll, counterIds: string[]) =>
  lines.some(({ memberId }) => counterIds.includes(memberId)),
);

/** A second counter whose start arrives after the close must come off the roll, as their marks go on. */
export function resultsToStore(records: TripRecords): TimedOrder[] {
  const marked = new Set(Object.values(records.marks).map(({ headcountId }) => headcountId));
  function isFiled({ id, counterIds }: Headcount): boolean {
    const roll = records.closedRoll[id];
    return roll !== undefined && !marked.has(id) && !includesCounter(roll, counterIds);
  }
  return Object.values(records.headcount).flatMap((count) =>
    count.closedAt === null || isFiled(count)
      ? []
      : [
          {
            name: 'headcount.storeResult',
            input: { headcountId: count.id },
            dueAt: count.closedAt,
          },
        ],
  );
}
