import { range } from 'es-toolkit';

import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { peopleCounted } from '../recipients';
import { resultsToStore } from '../resultCommand';
import { describeTally, linesFor, marksIn, rollOf, tallyOf, withMarks } from '../roll';

/** Niamh's count of some guests. Mira is a co-admin outside it. */
export function counting(size, command = 'headcount.open') {
  const trip = pureTrip();
  const mira = trip.join('Mira', 'coadmin');
  const guests = range(size).map((number) => trip.join(`Guest${number}`));
  const start = { id: newId(), label: 'Coach', audience: guests.map(({ key }) => key) };
  const opened = trip.run(trip.owner, command, start);
  const [headcountId] = Object.keys(trip.records.headcount);
  const answers = new Map();
  const run = (name, input, { by = trip.owner, ...options } = {}) =>
    trip.run(by, name, { headcountId, ...input }, options);

  const count = {
    trip,
    mira,
    guests,
    start,
    opened,
    headcountId,
    run,
    record: () => trip.records.headcount[headcountId],
    answers: () => [...answers.values()],
    say(answer, ...people) {
      for (const { id } of people) answers.set(id, { memberId: id, answer, at: trip.now });
    },
    mark: ({ id }, presence = 'here', options = {}) =>
      run('headcount.mark', { memberId: id, presence }, options),
    roll() {
      const lines = linesFor(peopleCounted(count.record(), trip.records), count.answers());
      return rollOf(
        withMarks(lines, marksIn(trip.records.marks, headcountId)),
        trip.records.member,
      );
    },
    tally: () => describeTally(tallyOf(count.roll())),
    /** Runs the timed work that is due, and gives the stored tally. */
    result() {
      for (const { name, input } of resultsToStore(trip.records)) {
        trip.issue(undefined, name, input, { facts: count.answers() });
      }
      return describeTally(trip.records.headcountResult[headcountId].tally);
    },
  };
  return count;
}
