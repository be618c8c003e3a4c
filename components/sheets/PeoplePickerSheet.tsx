import { xor } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { EVERYONE, type Key } from '@/data/frame/keys';
import type { Roster } from '@/data/people/access';
import { namedSets, peopleIn, withoutPeople, withPeople } from '@/data/people/audience';
import { byName } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';

import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Monogram } from '../ui/Monogram';
import { SearchableList } from './SearchableList';
import { Sheet, type SheetBasics } from './Sheet';

export type PickablePerson = { id: string; name: string; detail?: string };

type Props = SheetBasics & {
  roster: Roster;
  /** Who is offered, if not everyone who is coming. */
  people?: readonly PickablePerson[];
  /** What is ticked when the sheet opens. */
  value: Key[];
  /** Done gives the choice as a live audience, and as its people now. Closing changes nothing. */
  onChange: (audience: Key[], memberIds: string[]) => void;
};

const idOf = (person: PickablePerson): string => person.id;

const textOf = ({ name, detail }: PickablePerson): string => dotted(name, detail);

export function PeoplePickerSheet({
  roster,
  people,
  value,
  onChange,
  onClose,
  ...sheet
}: Props): ReactElement {
  const [draft, setDraft] = useState<Key[]>();
  const offered = useMemo(() => people ?? byName(peopleIn([EVERYONE], roster)), [people, roster]);
  const sets = namedSets(roster);
  const audience = draft ?? value;
  const ticked = new Set(peopleIn(audience, roster).map(idOf));
  const chosenIds = offered.map(idOf).filter((id) => ticked.has(id));

  const tick = (ids: string[], on: boolean): void =>
    setDraft((before = value) => (on ? withPeople : withoutPeople)(before, ids, roster));

  function close(): void {
    setDraft(undefined);
    onClose();
  }

  function finish(): void {
    onChange(audience, chosenIds);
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
      <SearchableList<PickablePerson>
        entries={offered}
        keyOf={idOf}
        textOf={textOf}
        renderSummary={(matches) => (
          <>
            {sets.length > 0 && (
              <ChipRow label="Groups">
                {sets.map(({ key, name }) => (
                  <Chip
                    key={key}
                    role="checkbox"
                    label={name}
                    selected={audience.includes(key)}
                    onPress={() => setDraft(xor(audience, [key]))}
                  />
                ))}
              </ChipRow>
            )}
            {matches.length > 0 && (
              <CheckRow
                title={`Select all ${matches.length}`}
                checked={matches.every(({ id }) => ticked.has(id))}
                onChange={(on) => tick(matches.map(idOf), on)}
              />
            )}
          </>
        )}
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
