import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { checkContact, type PickedContact } from '@/data/people/contactReview';

import { DetailField } from '../editor/DetailField';

type Props = {
  contact: PickedContact;
  country: string;
  onDone: (corrected: PickedContact) => void;
};

const FIELDS = ['name', 'phoneE164', 'email'] as const;

/** Closing it keeps what was typed, as the review beneath shows any error that is left. */
export function CorrectContactSheet({ contact, country, onDone }: Props): ReactElement {
  const [draft, setDraft] = useState(contact);
  const { errors } = checkContact(draft, country);
  const finish = (): void => onDone(draft);

  return (
    <Sheet
      visible
      title="Check their details"
      onClose={finish}
      footer={<ActionButton label="Done" onPress={finish} />}
    >
      {FIELDS.map((name) => (
        <DetailField
          key={name}
          name={name}
          value={draft[name]}
          error={errors[name]}
          onChange={(value) => setDraft({ ...draft, [name]: value })}
        />
      ))}
    </Sheet>
  );
}
