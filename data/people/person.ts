import type { Person } from '../account/profile';
import type { EditMarks } from '../frame/edit';
import type { TripRecord, TripRecords } from '../frame/records';
import type { PersonDetails } from './details';
import type { Member, Role } from './records';

export const newMember = (id: string, person: Person, role: Role): Member => ({
  kind: 'member',
  id,
  uid: person.uid,
  name: person.displayName,
  role,
  rsvp: 'joined',
  shareLocation: false,
});

/** A member's records with their profile laid on top. A blank in the profile erases nothing. */
export function withProfile(records: TripRecords, member: Member, person: Person): TripRecord[] {
  const { id } = member;
  const [contact, stay, emergency] = [records.contact[id], records.stay[id], records.emergency[id]];
  const { emergencyName: name, emergencyPhoneE164: phoneE164 } = person;
  return [
    { ...member, name: person.displayName },
    {
      kind: 'contact',
      id,
      email: person.email,
      phoneE164: person.phoneE164 || (contact?.phoneE164 ?? ''),
    },
    { kind: 'stay', id, dietary: person.dietary || (stay?.dietary ?? '') },
    // Replaced as a pair, or one person's name could end up beside another's number.
    emergency && name + phoneE164 === '' ? emergency : { kind: 'emergency', id, name, phoneE164 },
  ];
}

export const invitedMember = (id: string, name: string): Member => ({
  kind: 'member',
  id,
  uid: null,
  name,
  role: 'traveller',
  rsvp: 'invited',
  shareLocation: false,
});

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

/** A member's records, split by who may read them. */
export function withDetails(
  member: Member,
  { name, email, phoneE164, dietary, emergencyName, emergencyPhoneE164, notes }: PersonDetails,
  edits: EditMarks<PersonDetails> = {},
): TripRecord[] {
  const { id } = member;
  const needsMemo = notes !== '' || Object.keys(edits).length > 0;
  return [
    { ...member, name },
    { kind: 'contact', id, email, phoneE164 },
    { kind: 'stay', id, dietary },
    { kind: 'emergency', id, name: emergencyName, phoneE164: emergencyPhoneE164 },
    ...(needsMemo ? [{ kind: 'memo', id, notes, edits } as const] : []),
  ];
}

/** The records of someone who is put on the roster and has no account yet. */
export const newPerson = (id: string, details: PersonDetails): TripRecord[] =>
  withDetails(invitedMember(id, details.name), details);
