import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { EVERYONE, type Key } from '@/data/frame/keys';
import type { Roster } from '@/data/people/access';
import { isForEveryone, namesIn } from '@/data/people/audience';

import { PeoplePickerSheet } from '../sheets/PeoplePickerSheet';
import { ChoiceChips } from './ChoiceChips';
import type { FieldWords } from './FieldFrame';
import { PickerField } from './PickerField';

type Props = FieldWords & {
  roster: Roster;
  value: Key[];
  onChange: (audience: Key[]) => void;
};

const reaches = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen people' },
] as const;

export function AudienceField({ roster, value, onChange, ...words }: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const isEveryone = isForEveryone(value);

  return (
    <>
      <ChoiceChips
        {...words}
        options={reaches}
        value={isEveryone ? 'everyone' : 'chosen'}
        onChange={(reach) => (reach === 'everyone' ? onChange([EVERYONE]) : setPicking(true))}
      />
      {!isEveryone && (
        <PickerField
          label="People"
          icon={Users}
          placeholder="Nobody yet"
          hint="Only they and the organisers see it."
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
