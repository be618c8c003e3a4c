import { invariant, noop } from 'es-toolkit';

import { Refused } from '@/api/failure';
import { opens } from '@/data/frame/keys';
import { commandCallSchema } from '@/data/frame/protocol';
import { CODE_REFUSED } from '@/data/trips/invite';
import { covers, nothingSeen } from '@/data/updates/seen';

import { userNamed } from './samples';

/** One phone's `Backend`, over the real runner. It refuses the reads of records that the rules do. */
export function memoryBackend({ ledger, runner }, line, signedInUser) {
  let user = signedInUser;
  let onUser = noop;

  function become(nextUser) {
    user = nextUser;
    onUser(user?.uid);
  }

  function readable(tripId, keys) {
    const held = ledger.accessOf(user.uid).get(tripId)?.keys ?? [];
    if (keys.some((key) => !held.includes(key))) throw new Error('Permission denied');
    const documents = [...ledger.trip(tripId).documents.values()];
    return documents.filter(({ readers }) => opens(keys, readers));
  }

  function counted(documents) {
    backend.recordsRead += documents.length;
    return documents;
  }

  const write = (change) =>
    line.request(() => {
      change();
      ledger.announceChange();
    });

  async function join({ operationId: id, code }) {
    const tripId = ledger.tripIdsByCode.get(code);
    if (!tripId) throw new Refused(CODE_REFUSED);
    const order = { name: 'member.join', input: { code } };
    const { refusal, visibleAt } = await runner.issue(tripId, order, { user, id });
    if (refusal) throw new Refused(refusal);
    return { tripId, visibleAt };
  }

  const answersTo = ({ tripId, headcountId }) => ledger.trip(tripId).answersTo(headcountId);
  const seenBy = (tripId, uid) => ledger.trip(tripId).seen.get(uid) ?? null;

  const backend = {
    /** How many documents of records this phone has been sent. */
    recordsRead: 0,
    muted: [],

    watchUser(report) {
      onUser = report;
      report(user?.uid);
      return () => (onUser = noop);
    },
    verifiedEmail: () => line.request(() => user.email),
    requestSignInCode: () => line.request(noop),
    signIn: ({ email }) => line.request(() => become(userNamed(email.split('@')[0]))),
    signOut: async () => become(undefined),
    watchProfile: (uid, listener) => line.listen(listener, () => ledger.profiles.get(uid) ?? null),
    saveProfile: (uid, profile) => write(() => ledger.profiles.set(uid, profile)),
    watchMuted: (_uid, listener) => line.listen(listener, () => backend.muted),
    saveMuted: (_uid, muted) => write(() => (backend.muted = muted)),
    registerDevice: () => line.request(noop),
    unregisterDevice: () => line.request(noop),

    watchAccess: (uid, listener) =>
      line.listen(listener, () => Object.fromEntries(ledger.accessOf(uid))),
    fetchCover: (tripId) =>
      line.request(() => counted(readable(tripId, ['all']).filter(({ id }) => id === 'trip'))[0]),
    fetchRecords: (tripId, keys) => line.request(() => counted(readable(tripId, keys))),
    watchRecords(tripId, keys, cursor, listener) {
      let heardUpTo = cursor;
      function onValue(documents) {
        const news = documents.filter(({ seq }) => seq > heardUpTo);
        heardUpTo = Math.max(heardUpTo, ...news.map(({ seq }) => seq));
        listener.onValue(counted(news));
      }
      return line.listen({ ...listener, onValue }, () =>
        readable(tripId, keys).filter(({ seq }) => seq > cursor),
      );
    },
    runCommands: (call) =>
      line.request((sent) => runner.runCall(commandCallSchema.parse(sent), user), call),
    joinTrip: (call) => line.request(join, call),
    reconnect: async () => undefined,

    // The in-memory server stores no invitations, pings or log, and has no providers.
    watchInvitations: (_email, listener) => line.listen(listener, () => []),
    watchPings: (_tripId, listener) => line.listen(listener, () => []),
    fetchLog: () => line.request(() => []),
    refreshAdvice: () => line.request(noop),
    refreshFlights: () => line.request(() => ({})),

    watchSeen: (tripId, uid, listener) => line.listen(listener, () => seenBy(tripId, uid)),
    saveSeen: (tripId, uid, marker) =>
      write(() => {
        invariant(covers(marker, seenBy(tripId, uid) ?? nothingSeen), 'Permission denied');
        ledger.trip(tripId).seen.set(uid, marker);
      }),
    watchReadMarkers: (tripId, listener) => line.listen(listener, () => ledger.readMarkers(tripId)),
    watchClosedRoll: ({ tripId, headcountId }, listener) =>
      line.listen(
        listener,
        () => ledger.trip(tripId).documents.get(`closedRoll.${headcountId}`).lines,
      ),
    watchAnswers: (count, listener) => line.listen(listener, () => [...answersTo(count).values()]),
    watchOwnAnswer: (count, uid, listener) =>
      line.listen(listener, () => answersTo(count).get(uid) ?? null),
    watchAnswersOf: (tripId, answerRefs, listener) =>
      line.listen(listener, () =>
        answerRefs.flatMap(({ headcountId, memberId }) =>
          [...answersTo({ tripId, headcountId }).values()].filter(
            (answer) => answer.memberId === memberId,
          ),
        ),
      ),
    saveAnswer: (count, uid, answer) =>
      write(() => answersTo(count).set(uid, { ...answer, at: Date.now() })),
  };
  return backend;
}
