import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { TripRecords } from '../frame/records';
import { noDetails, type PersonDetails, personFormSchema } from './details';
import { detailsOf } from './person';
import { getPersonNameKey } from './personNameKey';

/** Someone from an address book, as it has them or as the admin has corrected them. */
export type PickedContact = Pick<PersonDetails, 'name' | 'email' | 'phoneE164'> & { id: string };

type ContactErrors = Partial<Record<keyof PersonDetails, string>>;

export type ReviewedContact = {
  contact: PickedContact;
  errors: ContactErrors;
  /** What will be saved. Missing for a contact that has errors or is left out. */
  details?: PersonDetails;
  note?: string;
};

export function checkContact(contact: PickedContact, country: string): ReviewedContact {
  const { data, error } = personFormSchema.safeParse({ ...noDetails, ...contact, country });
  const errors = error?.issues.map(({ path: [field], message }) => [field, message]) ?? [];
  return { contact, errors: Object.fromEntries(errors), details: data };
}

/** Only the same name with the same number and address is surely the same person. */
const traitsOf = ({
  name,
  email,
  phoneE164,
}: PersonDetails): [whole: string, number: string, name: string] => [
  [getPersonNameKey(name), phoneE164, email].join('\n'),
  phoneE164,
  getPersonNameKey(name),
];

export function reviewContacts(
  contacts: PickedContact[],
  country: string,
  records: TripRecords,
): ReviewedContact[] {
  const holders = new Map<string, string>();
  function remember(details: PersonDetails): void {
    for (const trait of compact(traitsOf(details)))
      holders.set(trait, holders.get(trait) ?? details.name);
  }
  for (const member of Object.values(records.member)) remember(detailsOf(records, member));

  return contacts.map((contact) => {
    const checked = checkContact(contact, country);
    if (!checked.details) return checked;
    const [same, byNumber, byName] = traitsOf(checked.details).map((trait) => holders.get(trait));
    if (same) return { contact, errors: {}, note: 'Already listed, so left out' };
    remember(checked.details);
    const lookalike = byNumber ?? byName;
    return {
      ...checked,
      note: lookalike && `Same ${byNumber ? 'number' : 'name'} as ${lookalike}`,
    };
  });
}

export const firstError = ({ errors }: ReviewedContact): string | undefined =>
  Object.values(errors)[0];

export type ContactsForm = { country: string; contacts: PickedContact[] };

export const contactsFormSchema = (
  records: TripRecords,
): z.ZodType<PersonDetails[], ContactsForm> =>
  z.custom<ContactsForm>().transform(({ contacts, country }, context) => {
    const reviewed = reviewContacts(contacts, country, records);
    const people = compact(reviewed.map(({ details }) => details));
    const [message] = compact([
      ...reviewed.map(firstError),
      people.length === 0 && 'Choose someone who is not on the roster yet',
    ]);
    if (message) context.addIssue({ code: 'custom', path: ['contacts'], message });
    return people;
  });
