import { chunk, groupBy } from 'es-toolkit';
import {
  collection,
  doc,
  type DocumentSnapshot,
  query,
  serverTimestamp,
  type Timestamp,
  where,
} from 'firebase/firestore';

import { paths } from '@/data/frame/paths';
import type { Answer, ReadMarker, RollLine } from '@/data/updates/records';

import type { CountRef, UpdatesBackend } from './backend';
import type { Firebase } from './firebase';
import { listenToDocument, listenToQuery, listenToQueryThrottled } from './listen';
import { writeNow } from './request';

const answersPath = ({ tripId, headcountId }: CountRef): string =>
  paths.answers(tripId, headcountId);

const answerIn = (snapshot: DocumentSnapshot): Answer => ({
  ...(snapshot.data() as Answer),
  at: (snapshot.get('at') as Timestamp).toMillis(),
});

/** A query can name 30 values. */
const MOST_IN_QUERY = 30;

export function updatesBackend(firebase: Firebase): UpdatesBackend {
  const { db } = firebase;
  return {
    watchSeen: (tripId, uid, listener) =>
      listenToDocument(doc(db, paths.seen(tripId, uid)), listener, (seen) =>
        seen.exists() ? (seen.data() as ReadMarker) : null,
      ),

    saveSeen: (tripId, uid, seen) => writeNow(firebase, paths.seen(tripId, uid), seen),

    watchReadMarkers: (tripId, listener) =>
      listenToQueryThrottled(collection(db, paths.readMarkers(tripId)), listener, ({ docs }) =>
        docs.map((marker) => marker.data() as ReadMarker),
      ),

    watchClosedRoll: ({ tripId, headcountId: id }, listener) =>
      listenToDocument(
        doc(db, paths.record(tripId, { kind: 'closedRoll', id })),
        listener,
        (roll) => roll.get('lines') as RollLine[],
      ),

    watchAnswers: (count, listener) =>
      listenToQueryThrottled(collection(db, answersPath(count)), listener, ({ docs }) =>
        docs.map(answerIn),
      ),

    watchOwnAnswer: (count, uid, listener) =>
      listenToDocument(doc(db, answersPath(count), uid), listener, (answer) =>
        answer.exists() ? answerIn(answer) : null,
      ),

    watchAnswersOf(tripId, wanted, listener) {
      const queries = Object.entries(groupBy(wanted, ({ headcountId }) => headcountId)).flatMap(
        ([headcountId, refs]) =>
          chunk(
            refs.map(({ memberId }) => memberId),
            MOST_IN_QUERY,
          ).map((ids) =>
            query(
              collection(db, answersPath({ tripId, headcountId })),
              where('memberId', 'in', ids),
            ),
          ),
      );
      const heard = new Map<number, Answer[]>();
      const stops = queries.map((each, index) => {
        function onValue(answers: Answer[]): void {
          if (heard.set(index, answers).size === queries.length)
            listener.onValue([...heard.values()].flat());
        }
        return listenToQuery(each, { ...listener, onValue }, ({ docs }) => docs.map(answerIn));
      });
      return () => stops.forEach((stop) => stop());
    },

    saveAnswer: (count, answerId, answer) =>
      writeNow(firebase, `${answersPath(count)}/${answerId}`, { ...answer, at: serverTimestamp() }),
  };
}
