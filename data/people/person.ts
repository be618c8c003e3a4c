import { compact } from 'es-toolkit';

import type { Person } from '../account/profile';
import { noRecords, type Table, type TripRecord, type TripRecords } from '../frame/records';
import type { PersonDetails } from './details';
import type { Member, Memo, Role } from './records';

export const invitedMember = (id: string, name: string): Member => ({
  kind: 'member',
  id,
  uid: null,
  name,
  role: 'traveller',
  rsvp: 'invited',
  shareLocation: false,
});

export const newMember = (id: string, { uid, displayName }: Person, role: Role): Member => ({
  ...invitedMember(id, displayName),
  uid,
  role,
  rsvp: 'joined',
});

export const memoOf = ({ memo }: TripRecords, id: string): Memo =>
  memo[id] ?? { kind: 'memo', id, notes: '', invitedAt: null, distinctIds: [], edits: {} };

export function detailsOf(records: TripRecords, { id, name }: Member): PersonDetails {
  const [contact, emergency] = [records.contact[id], records.emergency[id]];
  return {
    name,
    email: contact?.email ?? '',
    phoneE164: contact?.phoneE164 ?? '',
    dietary: records.stay[id]?.dietary ?? '',
    emergencyName: emergency?.name ?? '',
    emergencyPhoneE164: emergency?.phoneE164 ?? '',
    notes: records.memo[id]?.notes ?? '',
  };
}

/** The details that come from the person's own profile, which no admin can change. */
export const ownFields = (
  { contact, stay, emergency }: TripRecords,
  { id, uid }: Member,
): (keyof PersonDetails)[] =>
  compact<(keyof PersonDetails)[] | false | undefined>([
    uid !== null && ['name', 'email'],
    contact[id]?.isOwn && ['phoneE164'],
    stay[id]?.isOwn && ['dietary'],
    emergency[id]?.isOwn && ['emergencyName', 'emergencyPhoneE164'],
  ]).flat();

/** A member's records with what an admin typed, split by who may read it. */
export function withDetails(
  records: TripRecords,
  member: Member,
  details: PersonDetails,
): TripRecord[] {
  const { name, email, phoneE164, dietary, emergencyName, emergencyPhoneE164, notes } = details;
  const { id } = member;
  const memo = memoOf(records, id);
  const sourceIn = (table: Table<{ isOwn: boolean }>): { id: string; isOwn: boolean } => ({
    id,
    isOwn: table[id]?.isOwn ?? false,
  });
  return [
    { ...member, name },
    { kind: 'contact', ...sourceIn(records.contact), email, phoneE164 },
    { kind: 'stay', ...sourceIn(records.stay), dietary },
    {
      kind: 'emergency',
      ...sourceIn(records.emergency),
      name: emergencyName,
      phoneE164: emergencyPhoneE164,
    },
    ...(notes === memo.notes ? [] : [{ ...memo, notes }]),
  ];
}

/** The records of someone who is put on the roster and has no account yet. */
export const newPerson = (id: string, details: PersonDetails): TripRecord[] =>
  withDetails(noRecords, invitedMember(id, details.name), details);

/** A member's records with their profile laid on top. A blank in the profile erases nothing. */
export function withProfile(records: TripRecords, member: Member, person: Person): TripRecord[] {
  const { id } = member;
  const held = detailsOf(records, member);
  const { email, phoneE164, dietary } = person;
  // Replaced as a pair, or one person's name could end up beside another's number.
  const kin = person.emergencyName || person.emergencyPhoneE164 ? person : held;
  return [
    { ...member, name: person.displayName },
    { kind: 'contact', id, email, phoneE164: phoneE164 || held.phoneE164, isOwn: phoneE164 !== '' },
    { kind: 'stay', id, dietary: dietary || held.dietary, isOwn: dietary !== '' },
    {
      kind: 'emergency',
      id,
      name: kin.emergencyName,
      phoneE164: kin.emergencyPhoneE164,
      isOwn: kin === person,
    },
  ];
}
