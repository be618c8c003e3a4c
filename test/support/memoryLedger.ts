import { memoize } from 'es-toolkit';

import { getDocumentName } from '@/data/frame/paths';

/** A `Ledger`, together with the rest of what Firestore would hold. */
export function memoryLedger() {
  const watchers = new Set();

  const ledger = {
    profiles: new Map(),
    tripIdsByCode: new Map(),
    /** A user's access, by trip. */
    accessOf: memoize(() => new Map()),
    trip: memoize(() => ({
      commits: [],
      documents: new Map(),
      receipts: new Map(),
      seen: new Map(),
      answersTo: memoize(() => new Map()),
    })),

    /** Replace it to make the database turn a change down every time. */
    isUnfit: () => false,

    watch(onChange) {
      watchers.add(onChange);
      return () => watchers.delete(onChange);
    },
    readMarkers: (tripId) => [...ledger.trip(tripId).seen.values()],
    announceChange: () => watchers.forEach((onChange) => onChange()),

    async readCallState(tripId, operationIds) {
      const { commits, receipts } = ledger.trip(tripId);
      const found = [...receipts].filter(([id]) => operationIds.includes(id));
      return { seq: commits.length, createdAt: commits[0]?.at, receipts: new Map(found) };
    },

    documentsAfter: async (tripId, cursor) =>
      [...ledger.trip(tripId).documents.values()].filter(({ seq }) => seq > cursor),

    async commit(tripId, receipts, change) {
      const trip = ledger.trip(tripId);
      if (change && ledger.isUnfit(change)) return 'unfit';
      if (change && change.seq <= trip.commits.length) return 'beaten';
      if ([...receipts.keys()].some((id) => trip.receipts.has(id))) return 'beaten';

      for (const [id, receipt] of receipts) trip.receipts.set(id, receipt);
      if (change) store(tripId, change);
      return 'stored';
    },

    outside: (tripId, user) => ({
      async caller() {
        const profile = ledger.profiles.get(user?.uid);
        return profile && { ...profile, ...user };
      },
      profile: async (uid) => ledger.profiles.get(uid),
      async unusedInviteCode() {
        const code = String(ledger.tripIdsByCode.size).padStart(6, 'A');
        ledger.tripIdsByCode.set(code, tripId);
        return code;
      },
      eraseTrip: async () => void ledger.trip.cache.delete(tripId),
      pushable: async (uids) => uids,
      readMarkers: async () => ledger.readMarkers(tripId),
      answers: async (headcountId) => [...ledger.trip(tripId).answersTo(headcountId).values()],
    }),
  };

  function store(tripId, change) {
    const { commits, documents } = ledger.trip(tripId);
    commits.push(change);
    for (const document of change.documents) documents.set(getDocumentName(document), document);
    for (const name of change.deleted) documents.delete(name);
    for (const { uid, access } of change.access) {
      if (access) ledger.accessOf(uid).set(tripId, access);
      else ledger.accessOf(uid).delete(tripId);
    }
    ledger.announceChange();
  }

  return ledger;
}
