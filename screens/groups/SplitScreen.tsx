import Armchair from 'lucide-react-native/icons/armchair';
import Bus from 'lucide-react-native/icons/bus';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';

import { AudienceField } from '@/components/fields/AudienceField';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { EVERYONE } from '@/data/frame/keys';
import { refusalFor } from '@/data/frame/refusal';
import type { NewGroup } from '@/data/groups/commands';
import { groupsInSeries, partedBy, proposeSplit, splitSchema } from '@/data/groups/split';
import { getMemberNames } from '@/data/people/memberNames';
import { listedBriefly } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';
import type { Thunk } from '@/store/store';

import { OrderLapseWarning } from '../experiences/OrderLapseWarning';
import { FormFooter } from '../shared/FormFooter';
import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { GroupRow } from './GroupRow';

const kinds = [
  { value: 'Coach', label: 'Coaches', icon: Bus, places: '49' },
  { value: 'Table', label: 'Tables', icon: Utensils, places: '10' },
  { value: 'Group', label: 'Other', icon: Users, places: '12' },
];

export function SplitScreen(): ReactElement {
  const { tripId, trip, records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  const [kind, setKind] = useState('Coach');
  const [opened, setOpened] = useState<string>();

  const form = useFields({
    schema: splitSchema,
    initial: { word: 'Coach', places: '49', audience: [EVERYONE], dealsAfresh: false },
    send: (): Thunk<Promise<string>> =>
      queueCommand(tripId, { name: 'group.split', input: { groups } }),
    onDone() {
      goBack();
      toast({ message: `Saved ${countOf(groups.length, 'group')}` });
    },
  });
  const { data: split, error } = splitSchema.safeParse(form.values);
  const groups: NewGroup[] = split ? proposeSplit(records, split) : [];
  const parted = getMemberNames(records, partedBy(records, groups));

  function chooseKind(word: string): void {
    setKind(word);
    form.field('word').onChange(word);
    form.field('places').onChange(kinds.find(({ value }) => value === word)?.places ?? '');
  }

  const fields = (
    <>
      <ChoiceChips label="Into" options={kinds} value={kind} onChange={chooseKind} />
      <SideBySide>
        {kind === 'Group' && (
          <TextField
            {...form.field('word')}
            label="Each is called"
            placeholder="Team"
            autoCapitalize="words"
          />
        )}
        <TextField
          {...form.field('places')}
          label="Places in each"
          icon={Armchair}
          inputMode="numeric"
          selectTextOnFocus
        />
      </SideBySide>
      <AudienceField
        {...form.field('audience')}
        label="Who"
        roster={records}
        reach="Everyone else stays as they are."
      />
      {groupsInSeries(records, form.values.word).some(({ people }) => people.length > 0) && (
        <ToggleRow
          {...form.field('dealsAfresh')}
          label="Deal everyone again"
          detail="Otherwise those who have a place keep it."
        />
      )}
      {parted.length > 0 && (
        <Callout tone="alarm" title="Some room-mates are apart" detail={listedBriefly(parted)} />
      )}
      <GroupLabel
        label="How it would be"
        note={parted.length === 0 ? 'Room-mates stay together' : undefined}
      />
    </>
  );

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Split into groups"
      scroll={false}
      footer={
        groups.length > 0 && (
          <>
            <OrderLapseWarning order={{ name: 'group.split', input: { groups } }} />
            <FormFooter form={form} label={`Save ${countOf(groups.length, 'group')}`} />
          </>
        )
      }
    >
      <LongList
        rows={groups}
        keyOf={({ name }) => name}
        header={fields}
        renderRow={({ name, capacity, memberIds }) => (
          <GroupRow
            name={name}
            capacity={capacity}
            people={getMemberNames(records, memberIds)}
            namesAll={opened === name}
            onPress={() => setOpened(opened === name ? undefined : name)}
          />
        )}
        empty={
          <NothingYet
            icon={Users}
            title="Nothing to show yet"
            detail={error ? `${refusalFor(error).refusal}.` : 'Choose who to split.'}
          />
        }
      />
    </PlainPage>
  );
}
