import { useState } from 'react';

import { isRefusal, refuse } from '@/data/frame/refusal';
import type { PickedContact } from '@/data/people/contactReview';
import { byName } from '@/data/people/members';
import { addressBook } from '@/device/contacts';
import type { Contacts } from '@/device/contacts/types';

type Book = { contacts?: PickedContact[]; problem?: string; isDenied?: boolean; busy?: boolean };

export type AddressBook = Book & { open: () => Promise<void>; close: () => void };

function bookFrom(read: Awaited<ReturnType<Contacts['read']>>): Book {
  if (read === undefined) return {};
  if (read === 'denied') return { isDenied: true };
  if (isRefusal(read)) return { problem: read.refusal };
  const contacts = read.filter(({ name, email, phoneE164 }) => name || email || phoneE164);
  return contacts.length === 0
    ? { problem: 'There are no contacts to choose from' }
    : { contacts: byName(contacts) };
}

/** Holds the whole address book only while someone is choosing from it. */
export function useAddressBook(): AddressBook {
  const [book, setBook] = useState<Book>({});

  async function open(): Promise<void> {
    setBook({ busy: true });
    setBook(
      bookFrom(
        await addressBook.read().catch(() => refuse('Your contacts could not be read. Try again.')),
      ),
    );
  }

  return { ...book, open, close: () => setBook({}) };
}
