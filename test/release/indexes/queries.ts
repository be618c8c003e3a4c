import { DUE_TIME_FIELDS } from '@/functions/src/trips/dueTrips';

export type QueryShape = {
  collectionId: string;
  isCollectionGroup?: boolean;
  /** Maps each filtered field to its operator. */
  where: Record<string, string>;
  orderBy?: { field: string; direction: 'asc' | 'desc' };
};

/** `clauses` lists a file's `where`, `orderBy` and `collectionGroup` calls, in source order. */
type FileQueries = { clauses: string[]; queries: QueryShape[] };

/** Every filtered or ordered Firestore query in the app and the functions, by source file. */
export const QUERIES_BY_FILE: Record<string, FileQueries> = {
  'api/desk.ts': {
    clauses: ["where 'aboutIds' 'array-contains'", "where 'seq' '<'", "orderBy 'seq' 'desc'"],
    queries: [
      { collectionId: 'log', where: { seq: '<' }, orderBy: { field: 'seq', direction: 'desc' } },
      {
        collectionId: 'log',
        where: { aboutIds: 'array-contains', seq: '<' },
        orderBy: { field: 'seq', direction: 'desc' },
      },
    ],
  },
  'api/map.ts': {
    clauses: ["where 'memberId' '=='", "where 'at' '>'"],
    queries: [
      { collectionId: 'pings', where: { memberId: '==' } },
      { collectionId: 'pings', where: { at: '>' } },
    ],
  },
  'api/trips.ts': {
    clauses: ["where 'readers' 'array-contains-any'", "where 'seq' '>'", "where 'email' '=='"],
    queries: [
      { collectionId: 'records', where: { readers: 'array-contains-any' } },
      { collectionId: 'records', where: { readers: 'array-contains-any', seq: '>' } },
      { collectionId: 'invitations', where: { email: '==' } },
    ],
  },
  'api/updates.ts': {
    clauses: ["where 'memberId' 'in'"],
    queries: [{ collectionId: 'answers', where: { memberId: 'in' } }],
  },
  'functions/src/account/deleteAccount.ts': {
    clauses: [
      "collectionGroup 'operations'",
      "where 'uid' '=='",
      "collectionGroup 'records'",
      "where 'email' '=='",
      "where 'tripId' '=='",
      "where recipients 'array-contains'",
      "where 'role' '=='",
      "where 'dueAt' '<='",
    ],
    queries: [
      { collectionId: 'operations', isCollectionGroup: true, where: { uid: '==' } },
      { collectionId: 'records', isCollectionGroup: true, where: { email: '==' } },
      { collectionId: 'deliveries', where: { tripId: '==' } },
      { collectionId: 'deliveries', where: { unsent: 'array-contains' } },
      { collectionId: 'deliveries', where: { sent: 'array-contains' } },
      { collectionId: 'trips', where: { role: '==' } },
      { collectionId: 'deletedAccounts', where: { dueAt: '<=' } },
    ],
  },
  'functions/src/account/exportAccount.ts': {
    clauses: [
      "orderBy 'seq'",
      "where 'email' '=='",
      "collectionGroup 'records'",
      "where 'email' '=='",
      "where field 'array-contains-any'",
    ],
    queries: [
      { collectionId: 'log', where: {}, orderBy: { field: 'seq', direction: 'asc' } },
      { collectionId: 'invitations', where: { email: '==' } },
      { collectionId: 'records', isCollectionGroup: true, where: { email: '==' } },
      { collectionId: 'deliveries', where: { sent: 'array-contains-any' } },
      { collectionId: 'deliveries', where: { unsent: 'array-contains-any' } },
    ],
  },
  'functions/src/account/scrub.ts': {
    clauses: ["where 'verdict.status' '=='"],
    queries: [{ collectionId: 'operations', where: { 'verdict.status': '==' } }],
  },
  'functions/src/deliveries/retryDeliveries.ts': {
    clauses: ["where 'dueAt' '<='", "orderBy 'dueAt'"],
    queries: [
      {
        collectionId: 'deliveries',
        where: { dueAt: '<=' },
        orderBy: { field: 'dueAt', direction: 'asc' },
      },
    ],
  },
  'functions/src/map/expirePings.ts': {
    clauses: ["collectionGroup 'pings'", "where 'at' '<='"],
    queries: [{ collectionId: 'pings', isCollectionGroup: true, where: { at: '<=' } }],
  },
  'functions/src/runner/firestoreLedger.ts': {
    clauses: ["where 'seq' '>'"],
    queries: [{ collectionId: 'records', where: { seq: '>' } }],
  },
  'functions/src/sign-in/accounts.ts': {
    clauses: ["where 'uid' '=='"],
    queries: [{ collectionId: 'accounts', where: { uid: '==' } }],
  },
  'functions/src/sign-in/codes.ts': {
    clauses: ["where 'expiresAt' '>'", "orderBy 'expiresAt' 'desc'"],
    queries: [
      {
        collectionId: 'signInCodes',
        where: { expiresAt: '>' },
        orderBy: { field: 'expiresAt', direction: 'desc' },
      },
    ],
  },
  'functions/src/trips/dueTrips.ts': {
    clauses: ["where field '<='"],
    queries: DUE_TIME_FIELDS.map((field) => ({ collectionId: 'trips', where: { [field]: '<=' } })),
  },
  'functions/src/trips/eraseTrip.ts': {
    clauses: ["where 'tripId' '=='"],
    queries: [
      { collectionId: 'deliveries', where: { tripId: '==' } },
      { collectionId: 'inviteCodes', where: { tripId: '==' } },
    ],
  },
};
