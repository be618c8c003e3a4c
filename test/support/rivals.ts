import { MINUTE } from '@/data/time/instant';

/**
 * Repeats the tests with each of two edits arriving first. They get a function that runs Mira's
 * earlier edit and Niamh's later one on a `pureTrip`, and gives what either of them is told.
 */
export const inEitherOrder = (defineTests) =>
  describe.each(['earlier', 'later'])('when the %s edit arrives first', (first) =>
    defineTests((trip, earlier, later) => {
      const edits = [
        [trip.join('Mira', 'coadmin'), earlier, trip.now + MINUTE],
        [trip.owner, later, trip.now + 2 * MINUTE],
      ];
      const refusals = (first === 'earlier' ? edits : edits.reverse()).flatMap(
        ([editor, order, madeAt]) => {
          const { refusal } = trip.run(editor, ...order, { madeAt });
          return refusal ? { to: editor.displayName, refusal } : [];
        },
      );
      const losses = Object.values(trip.records.notice).flatMap(({ memberId, lost }) =>
        lost ? { to: trip.records.member[memberId].name, lost } : [],
      );
      return [...refusals, ...losses];
    }, first),
  );
