import { isEqual } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EVERYONE, type Key } from '@/data/frame/keys';
import { isForEveryone, namedSets, namesIn } from '@/data/people/audience';
import type { FieldProps } from '@/hooks/useFields';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

type Props = FieldProps<Key[]>;

/** Everyone or one group in a tap, and any other mix through the picker. */
export function AudienceChips({ value, onChange, error }: Props): ReactElement {
  const { records } = useTrip();
  const sheets = useSheets<'people'>();
  const sets = [{ key: EVERYONE, name: 'Everyone' }, ...namedSets(records)];
  const chosen = sets.find(({ key }) => isEqual(value, [key]));
  const [everyone, ...groups] = sets.map(({ key, name }) => (
    <Chip key={key} label={name} selected={key === chosen?.key} onPress={() => onChange([key])} />
  ));

  return (
    <FieldFrame label="To" error={error} hint={chosen ? undefined : namesIn(value, records)}>
      <ChipRow label="To">
        {everyone}
        <Chip
          icon={Users}
          label="Choose"
          selected={!chosen}
          onPress={() => sheets.open('people')}
        />
        {groups}
      </ChipRow>
      <PeoplePickerSheet
        {...sheets.props('people')}
        title="Who is it for?"
        roster={records}
        value={isForEveryone(value) ? [] : value}
        onChange={(audience) => onChange(audience)}
      />
    </FieldFrame>
  );
}
