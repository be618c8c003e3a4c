import { countBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import type { Key } from '@/data/frame/keys';
import { describeGroups } from '@/data/groups/groups';
import { keysOf, type Roster } from '@/data/people/access';
import {
  currentAudience,
  namedSets,
  listAudienceMembers,
  withoutPeople,
  withPeople,
} from '@/data/people/audience';
import { getParticipants } from '@/data/people/participants';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { searchBy } from '@/data/text/search';

import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { Monogram } from '../ui/Monogram';
import { SearchableList } from './SearchableList';
import { SetChips } from './SetChips';
import { Sheet, type SheetBasics } from './Sheet';

type PickablePerson = { id: string; name: string; detail?: string };

type Props = SheetBasics & {
  roster: Roster;
  /** Who is offered, if not everyone who is coming. */
  people?: readonly PickablePerson[];
  /** How many can be chosen, if there is a limit. */
  most?: number | null;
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
  most,
  value,
  onChange,
  onClose,
  ...sheet
}: Props): ReactElement {
  const [draft, setDraft] = useState<Key[]>();
  const offered = useMemo(
    () =>
      people ??
      getParticipants(roster).map(({ id, name }) => ({
        id,
        name,
        detail: describeGroups(roster, id),
      })),
    [people, roster],
  );
  const sets = useMemo(() => {
    const members = offered.flatMap(({ id }) => roster.member[id] ?? []);
    const sizes = countBy(
      members.flatMap((member) => keysOf(member, roster)),
      (key) => key,
    );
    // An empty group is a valid audience, but selects nobody from a fixed list of `people`.
    const minSize = people ? 1 : 0;
    return namedSets(roster)
      .map((set) => ({ ...set, size: sizes[set.key] ?? 0 }))
      .filter(({ size }) => size >= minSize && size <= (most ?? Infinity));
  }, [offered, people, roster, most]);
  const audience = draft ?? value;
  const ticked = new Set(listAudienceMembers(audience, roster).map(idOf));
  const chosenIds = offered.map(idOf).filter((id) => ticked.has(id));

  const excess = chosenIds.length - (most ?? Infinity);
  const tick = (ids: string[], on: boolean): void =>
    setDraft((before = value) => (on ? withPeople : withoutPeople)(before, ids, roster));

  function close(): void {
    setDraft(undefined);
    onClose();
  }

  function finish(): void {
    onChange(currentAudience(audience, roster), chosenIds);
    close();
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      onClose={close}
      footer={
        <ActionButton
          label={
            excess > 0 ? `Choose ${excess} fewer` : dotted('Done', countOfPeople(chosenIds.length))
          }
          disabled={excess > 0}
          onPress={finish}
        />
      }
    >
      <SearchableList<PickablePerson>
        entries={offered}
        keyOf={idOf}
        textOf={textOf}
        renderSummary={(matches, query) => (
          <>
            <SetChips
              sets={searchBy(sets, query, ({ name }) => name)}
              audience={audience}
              onChange={setDraft}
            />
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
