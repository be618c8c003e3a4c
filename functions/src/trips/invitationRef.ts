import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { paths } from '@/data/frame/paths';

import { hashedId } from '../hashedId';

export const invitationRef = (db: Firestore, tripId: string, email: string): DocumentReference =>
  db.collection(paths.invitations).doc(`${tripId}.${hashedId(email)}`);
