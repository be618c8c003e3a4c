import type { Refusal } from '@/data/frame/refusal';
import type { PickedContact } from '@/data/people/contactReview';

export type Contacts = {
  /** What the button that reads them says, and what to expect of it. */
  label: string;
  detail: string;
  /** Gives nothing if the user cancels. */
  read: () => Promise<PickedContact[] | Refusal | 'denied' | undefined>;
};
