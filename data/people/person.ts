import type { Person } from '../account/profile';
import type { TripRecord, TripRecords } from '../frame/records';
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
