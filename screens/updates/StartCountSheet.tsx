import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { NothingYet } from '@/components/ui/NothingYet';
import { isForEveryone } from '@/data/people/audience';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { searchBy } from '@/data/text/search';
import { countChoices } from '@/data/updates/countChoices';
import { MAX_COUNT_LABEL_LENGTH } from '@/data/updates/headcountCommands';
import { recipientsOf } from '@/data/updates/recipients';
import { useNow } from '@/hooks/useNow';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { selectIsOnline } from '@/store/sync/connection';

import { useStartCount } from './useStartCount';

const MOST_SHOWN = 16;
const MOST_WITHOUT_SEARCH = 6;

export function StartCountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, me } = useTrip();
  const [now, isOnline] = [useNow(), useAppState(selectIsOnline)];
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [tapped, setTapped] = useState<string>();
  const { start, busy, problem } = useStartCount((headcountId) => {
    onClose();
    navigate('Headcount', { tripId, headcountId });
  });

  const choices = useMemo(() => countChoices(records, now), [records, now]);
  const usualLabel = typed.trim() || choices[0]?.label;
  const shown = searchBy(choices, query, ({ name }) => name)
    .slice(0, MOST_SHOWN)
    .map((choice) => ({
      ...choice,
      key: choice.occasionId ?? choice.audience.join(),
      label: typed.trim() || choice.label,
      size: recipientsOf({ ...choice, createdBy: me.id }, records).length,
    }))
    .filter(({ size }) => size > 0);

  function renderChoice(choice: (typeof shown)[number]): ReactElement {
    const { key, name, label, size, audience } = choice;
    const who = isForEveryone(audience) ? countOfPeople(size) : name;
    const button = (isRollCall: boolean): ReactElement => (
      <ActionButton
        compact
        variant={isRollCall === isOnline ? 'outline' : 'lime'}
        label={isRollCall ? 'Roll call' : 'Ask'}
        spokenLabel={isRollCall ? `Roll call of ${who}` : `Ask ${who}`}
        busy={busy && !isRollCall && key === tapped}
        onPress={() => {
          setTapped(isRollCall ? undefined : key);
          start({ ...choice, isRollCall });
        }}
      />
    );
    return (
      <ListRow
        key={key}
        title={name}
        detail={dotted(countOfPeople(size), label !== name && label !== usualLabel && label)}
        hairline={choice !== shown.at(-1)}
        trailing={
          <>
            {button(true)}
            {button(false)}
          </>
        }
      />
    );
  }

  return (
    <Sheet
      visible
      eyebrow="Headcount"
      title="Who are you counting?"
      detail="Ask puts a card on their phones. A roll call asks nobody, and needs no signal."
      footer={problem && <Callout tone="alarm" title={problem.message} />}
      onClose={onClose}
    >
      {shown.length === 0 && query === '' ? (
        <NothingYet icon={UserPlus} title="Nobody to count yet" detail="Invite your group first." />
      ) : (
        <>
          <TextField
            label="What it is for"
            placeholder={usualLabel}
            maxLength={MAX_COUNT_LABEL_LENGTH}
            value={typed}
            onChange={setTyped}
          />
          {choices.length > MOST_WITHOUT_SEARCH && (
            <SearchField label="Find a group, item or flight" value={query} onChange={setQuery} />
          )}
          <View>{shown.map(renderChoice)}</View>
          {shown.length === 0 && <NothingYet title="Nothing matches" detail="Try another name." />}
        </>
      )}
    </Sheet>
  );
}
