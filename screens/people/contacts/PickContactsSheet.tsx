import type { ReactElement } from 'react';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { Monogram } from '@/components/ui/Monogram';
import type { PickedContact } from '@/data/people/contactReview';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';

import { useTicks } from '../useTicks';

type Props = {
  contacts: PickedContact[];
  onPick: (picked: PickedContact[]) => void;
  onClose: () => void;
};

const idOf = ({ id }: PickedContact): string => id;
const textOf = ({ name, phoneE164, email }: PickedContact): string =>
  dotted(name, phoneE164, email);

export function PickContactsSheet({ contacts, onPick, onClose }: Props): ReactElement {
  const { isTicked, tick } = useTicks();
  const picked = contacts.filter(({ id }) => isTicked(id));

  function finish(): void {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Who is coming?"
      onClose={onClose}
      footer={
        <ActionButton
          label={`Review ${countOfPeople(picked.length)}`}
          disabled={picked.length === 0}
          onPress={finish}
        />
      }
    >
      <SearchableList
        entries={contacts}
        keyOf={idOf}
        textOf={textOf}
        renderSummary={(matches) =>
          matches.length > 0 && (
            <CheckRow
              title={`Select all ${matches.length}`}
              checked={matches.map(idOf).every(isTicked)}
              onChange={(on) => tick(matches.map(idOf), on)}
            />
          )
        }
        renderRow={({ id, name, phoneE164, email }) => (
          <CheckRow
            leading={<Monogram name={name} />}
            title={name || 'No name'}
            detail={dotted(phoneE164, email)}
            checked={isTicked(id)}
            onChange={(on) => tick([id], on)}
          />
        )}
      />
    </Sheet>
  );
}
