import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';

import { EVERYONE, type Key, memberKey } from '@/data/frame/keys';
import type { Table } from '@/data/frame/records';
import { isForEveryone, namesIn, peopleIn } from '@/data/people/audience';
import { byName } from '@/data/people/members';
import type { Member } from '@/data/people/records';

import { PeoplePickerSheet } from '../sheets/PeoplePickerSheet';
import { ChoiceChips } from './ChoiceChips';
import type { FieldWords } from './FieldFrame';
import { PickerField } from './PickerField';

type Props = FieldWords & {
  members: Table<Member>;
  value: Key[];
  onChange: (audience: Key[]) => void;
};

const reaches = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen people' },
] as const;

export function AudienceField({ members, value, onChange, ...words }: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const people = useMemo(() => byName(peopleIn([EVERYONE], members)), [members]);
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
          value={namesIn(value, members)}
          onPress={() => setPicking(true)}
        />
      )}
      <PeoplePickerSheet
        visible={isPicking}
        title={words.label}
        people={people}
        value={isEveryone ? [] : peopleIn(value, members).map(({ id }) => id)}
        onChange={(ids) => onChange(ids.map(memberKey))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
