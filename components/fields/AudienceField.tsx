import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { EVERYONE, type Key } from '@/data/frame/keys';
import type { Roster } from '@/data/people/access';
import { isForEveryone, namedSets, namesIn } from '@/data/people/audience';
import { listedBriefly } from '@/data/text/join';

import { PeoplePickerSheet } from '../sheets/PeoplePickerSheet';
import { ChoiceChips } from './ChoiceChips';
import type { FieldWords } from './FieldFrame';
import { PickerField } from './PickerField';

type Props = FieldWords & {
  roster: Roster;
  /** What choosing only some people means, if not that the rest cannot see it. */
  reach?: string;
  value: Key[];
  onChange: (audience: Key[]) => void;
};

const reaches = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen people' },
] as const;

export function AudienceField({ roster, value, onChange, reach, ...words }: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const isEveryone = isForEveryone(value);
  const sets = namedSets(roster).filter(({ key }) => value.includes(key));
  const following =
    sets.length > 0
      ? ` It follows whoever is in ${listedBriefly(sets.map(({ name }) => name))}.`
      : '';

  return (
    <>
      <ChoiceChips
        {...words}
        options={reaches}
        value={isEveryone ? 'everyone' : 'chosen'}
        onChange={(chosen) => (chosen === 'everyone' ? onChange([EVERYONE]) : setPicking(true))}
      />
      {!isEveryone && (
        <PickerField
          label="People"
          icon={Users}
          placeholder="Nobody yet"
          hint={reach ?? `Only they and the organisers see it.${following}`}
          value={namesIn(value, roster)}
          onPress={() => setPicking(true)}
        />
      )}
      <PeoplePickerSheet
        visible={isPicking}
        title={words.label}
        roster={roster}
        value={isEveryone ? [] : value}
        onChange={(audience) => onChange(audience)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
