import type { EditMarks } from '../frame/edit';
import type { PersonDetails } from './details';

export type Role = 'owner' | 'coadmin' | 'traveller';
export type Rsvp = 'invited' | 'joined' | 'declined';

// Rules cannot hide a field, so a person is one record for each audience, all with the member's id.

export type Member = {
  kind: 'member';
  id: string;
  /** Null for someone who has no account. */
  uid: string | null;
  name: string;
  role: Role;
  rsvp: Rsvp;
  shareLocation: boolean;
};

export type Contact = { kind: 'contact'; id: string; email: string; phoneE164: string };

export type Stay = { kind: 'stay'; id: string; dietary: string };

export type Emergency = { kind: 'emergency'; id: string; name: string; phoneE164: string };

/** What only admins keep on a person. The marks cover all of the person's details. */
export type Memo = { kind: 'memo'; id: string; notes: string; edits: EditMarks<PersonDetails> };

export type PeopleRecord = Member | Contact | Stay | Emergency | Memo;

export const noPeopleRecords = { member: {}, contact: {}, stay: {}, emergency: {}, memo: {} };
