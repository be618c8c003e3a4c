import type { RecordRef } from './records';

type DocumentKey = { kind: string; id: string; recipientId?: string };

export const getDocumentName = ({ kind, id, recipientId }: DocumentKey): string =>
  recipientId ? `${kind}.${id}.${recipientId}` : `${kind}.${id}`;

/** Where the documents that both phone and server know lie in Firestore. */
export const paths = {
  profile: (uid: string): string => `users/${uid}`,
  notifications: (uid: string): string => `users/${uid}/settings/notifications`,
  accessList: (uid: string): string => `users/${uid}/trips`,
  access: (uid: string, tripId: string): string => `users/${uid}/trips/${tripId}`,
  invitations: 'invitations',
  trip: (tripId: string): string => `trips/${tripId}`,
  records: (tripId: string): string => `trips/${tripId}/records`,
  record: (tripId: string, ref: RecordRef): string =>
    `trips/${tripId}/records/${getDocumentName(ref)}`,
  log: (tripId: string): string => `trips/${tripId}/log`,
  readMarkers: (tripId: string): string => `trips/${tripId}/seen`,
  seen: (tripId: string, uid: string): string => `trips/${tripId}/seen/${uid}`,
  pings: (tripId: string): string => `trips/${tripId}/pings`,
  answers: (tripId: string, headcountId: string): string =>
    `trips/${tripId}/headcounts/${headcountId}/answers`,
};
