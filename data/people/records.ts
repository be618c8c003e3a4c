import type { EditMarks } from '../frame/edit';
import type { Instant } from '../time/instant';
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

/** Set while the person's own profile supplies the number, the diet or the emergency contact. */
type Source = { isOwn: boolean };

export type Contact = Source & { kind: 'contact'; id: string; email: string; phoneE164: string };

export type Stay = Source & { kind: 'stay'; id: string; dietary: string };

export type Emergency = Source & { kind: 'emergency'; id: string; name: string; phoneE164: string };

/** What only admins keep on a person, once there is something to keep. */
export type Memo = {
  kind: 'memo';
  id: string;
  notes: string;
  /** When their present address was last sent an invitation. */
  invitedAt: Instant | null;
  /** Members who look like the same person, and are not. */
  distinctIds: string[];
  /** For all of the person's details, whichever record holds them. */
  edits: EditMarks<PersonDetails>;
};

export type PeopleRecord = Member | Contact | Stay | Emergency | Memo;

export const noPeopleRecords = { member: {}, contact: {}, stay: {}, emergency: {}, memo: {} };
