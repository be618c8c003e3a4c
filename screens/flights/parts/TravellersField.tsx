import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { PickerField } from '@/components/fields/PickerField';
import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { travellerNames } from '@/data/flights/words';
import { memberKey } from '@/data/frame/keys';
import type { TripRecords } from '@/data/frame/records';
import { byName, membersAmong } from '@/data/people/members';
import type { FieldProps } from '@/hooks/useFields';

type Props = FieldProps<string[]> & {
  label: string;
  records: TripRecords;
  /** Who is offered, if not everyone who is coming. */
  among?: string[];
};

export function TravellersField({
  records,
  among,
  value,
  onChange,
  ...words
}: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  return (
    <PickerField
      {...words}
      icon={Users}
      placeholder="Nobody yet"
      value={travellerNames(value, records)}
      onPress={() => setPicking(true)}
    >
      <PeoplePickerSheet
        visible={isPicking}
        title={words.label}
        roster={records}
        people={among && byName(membersAmong(records, among))}
        value={value.map(memberKey)}
        onChange={(_audience, memberIds) => onChange(memberIds)}
        onClose={() => setPicking(false)}
      />
    </PickerField>
  );
}
