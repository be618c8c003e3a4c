import { unionBy } from 'es-toolkit';
import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactElement, useMemo, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import {
  type ContactsForm,
  contactsFormSchema,
  firstError,
  type PickedContact,
  reviewContacts,
} from '@/data/people/contactReview';
import type { PersonDetails } from '@/data/people/details';
import { whoTheyAre } from '@/data/people/removal';
import { countOfPeople } from '@/data/text/plural';
import { addressBook } from '@/device/contacts';
import { homeCountry } from '@/device/region';
import { openSystemSettings } from '@/device/system-settings';
import { useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../../shared/FormPage';
import { useGoBack } from '../../shared/useGoBack';
import { NumberCountryField } from '../editor/NumberCountryField';
import { CorrectContactSheet } from './CorrectContactSheet';
import { PickContactsSheet } from './PickContactsSheet';
import { ReviewRow } from './ReviewRow';
import { useAddressBook } from './useAddressBook';

export function AddContactsScreen(): ReactElement {
  const { tripId, records } = useTrip();
  const [goBack, toast, book] = [useGoBack(), useToast(), useAddressBook()];
  const [correcting, setCorrecting] = useState<PickedContact>();
  const form = useFields<ContactsForm, PersonDetails[], string>({
    schema: contactsFormSchema(records),
    initial: { country: homeCountry(), contacts: [] },
    send: (people) => queueCommand(tripId, { name: 'member.add', input: { people } }),
    onDone(_result, people) {
      toast({ message: `Added ${whoTheyAre(people)}` });
      goBack();
    },
  });

  const { country, contacts } = form.values;
  const { onChange: setContacts, error } = form.field('contacts');
  const reviewed = useMemo(
    () => reviewContacts(contacts, country, records),
    [contacts, country, records],
  );
  const faulty = reviewed.find(firstError)?.contact;
  const count = reviewed.filter((each) => each.details ?? firstError(each)).length;
  const isEmpty = contacts.length === 0;

  function correct(corrected: PickedContact): void {
    setContacts(contacts.map((contact) => (contact.id === corrected.id ? corrected : contact)));
    setCorrecting(undefined);
  }

  return (
    <FormPage
      scroll={false}
      title="Add from contacts"
      form={{
        ...form,
        hasFieldErrors: false,
        ...(isEmpty && { submit: book.open, busy: Boolean(book.busy) }),
      }}
      submitLabel={isEmpty ? addressBook.label : `Save ${countOfPeople(count)}`}
      secondAction={isEmpty ? undefined : { label: 'Choose more', onPress: book.open }}
      warning={
        error && !isEmpty ? (
          <Callout
            tone="alarm"
            title={error}
            detail={faulty?.name}
            action={faulty && { label: 'Correct', onPress: () => setCorrecting(faulty) }}
          />
        ) : null
      }
    >
      <LongList
        rows={reviewed}
        keyOf={({ contact }) => contact.id}
        header={
          <>
            {book.isDenied && (
              <Callout
                tone="alarm"
                title="Awayside cannot see your contacts"
                detail="Allow Contacts in your phone’s settings, or go back and add people by hand."
                action={openSystemSettings && { label: 'Settings', onPress: openSystemSettings }}
              />
            )}
            {book.problem ? <Callout tone="alarm" title={book.problem} /> : null}
            {!isEmpty && <NumberCountryField {...form.field('country')} />}
            {!isEmpty && <GroupLabel label="Check before saving" note="Tap to correct" />}
          </>
        }
        empty={<NothingYet icon={BookUser} title="Nobody chosen yet" detail={addressBook.detail} />}
        renderRow={(row) => (
          <ReviewRow
            reviewed={row}
            onCorrect={() => setCorrecting(row.contact)}
            onLeaveOut={() => setContacts(contacts.filter(({ id }) => id !== row.contact.id))}
          />
        )}
      />
      {book.contacts && (
        <PickContactsSheet
          contacts={book.contacts}
          onPick={(picked) => setContacts(unionBy(contacts, picked, ({ id }) => id))}
          onClose={book.close}
        />
      )}
      {correcting && (
        <CorrectContactSheet contact={correcting} country={country} onDone={correct} />
      )}
    </FormPage>
  );
}
