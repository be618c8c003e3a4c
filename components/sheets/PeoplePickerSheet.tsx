import { difference, union } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';

import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { Monogram } from '../ui/Monogram';
import { SearchableList } from './SearchableList';
import { Sheet, type SheetBasics } from './Sheet';

export type PickablePerson = { id: string; name: string; detail?: string };

type Props = SheetBasics & {
  people: readonly PickablePerson[];
  /** The ids that are ticked when the sheet opens. */
  value: readonly string[];
  /** Called by Done. Closing the sheet any other way changes nothing. */
  onChange: (ids: string[]) => void;
};

const idOf = (person: PickablePerson): string => person.id;

const textOf = ({ name, detail }: PickablePerson): string => dotted(name, detail);

export function PeoplePickerSheet({
  people,
  value,
  onChange,
  onClose,
  ...sheet
}: Props): ReactElement {
  const [draft, setDraft] = useState<readonly string[]>();
  const ticked = new Set(draft ?? value);
  const chosenIds = people.map(idOf).filter((id) => ticked.has(id));

  const tick = (ids: string[], on: boolean): void =>
    setDraft((before = value) => (on ? union(before, ids) : difference(before, ids)));

  function close(): void {
    setDraft(undefined);
    onClose();
  }

  function finish(): void {
    onChange(chosenIds);
    close();
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      onClose={close}
      footer={
        <ActionButton label={dotted('Done', countOfPeople(chosenIds.length))} onPress={finish} />
      }
    >
      <SearchableList
        entries={people}
        keyOf={idOf}
        textOf={textOf}
        renderSummary={(matches) =>
          matches.length > 0 && (
            <CheckRow
              title={`Select all ${matches.length}`}
              checked={matches.every(({ id }) => ticked.has(id))}
              onChange={(on) => tick(matches.map(idOf), on)}
            />
          )
        }
        renderRow={({ id, name, detail }) => (
          <CheckRow
            leading={<Monogram name={name} />}
            title={name}
            detail={detail}
            checked={ticked.has(id)}
            onChange={(on) => tick([id], on)}
          />
        )}
      />
    </Sheet>
  );
}
