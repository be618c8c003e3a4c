import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { SelectField } from '@/components/fields/SelectField';
import type { Option } from '@/components/sheets/OptionSheet';
import { Callout } from '@/components/ui/Callout';
import { companionSchema } from '@/data/parties/commands';
import { partyOf } from '@/data/parties/parties';
import { nameOf } from '@/data/people/members';
import { getParticipants } from '@/data/people/participants';
import type { Member } from '@/data/people/records';
import { useFields } from '@/hooks/useFields';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { askAfterOutbox } from '@/store/tripRequests';

import { DetailField } from '../people/editor/DetailField';
import { ConfirmCommand } from '../shared/ConfirmCommand';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';

const ages = [
  { value: 'adult', label: 'Adult' },
  { value: 'child', label: 'Child' },
];

const optionsFor = (people: Member[]): Option[] =>
  people.map(({ id, name }) => ({ value: id, label: name }));

export function CompanionEditorScreen({
  route: { params },
}: ScreenProps<'CompanionEditor'>): ReactElement {
  const { tripId, records } = useTrip();
  const [goBack, sheets] = [useGoBack(), useSheets<'release'>()];
  const [held] = useState(records.companion[params.memberId ?? '']);
  const form = useFields({
    schema: companionSchema,
    initial: {
      leadId: held?.leadId ?? params.leadId ?? '',
      memberId: held?.id ?? null,
      name: '',
      isChild: held?.isChild ?? false,
    },
    send: (input, id) => askAfterOutbox(tripId, { name: 'party.place', input }, id),
    onDone: goBack,
  });
  const { leadId, memberId } = form.values;
  const age = form.field('isChild');
  const lead = nameOf(records, leadId);
  const unattached = getParticipants(records).filter(({ id }) => !records.companion[id]);

  return (
    <FormPage
      eyebrow={`Party of ${lead}`}
      title={held ? nameOf(records, held.id) : 'Add to the party'}
      form={form}
      submitLabel="Save"
      secondAction={
        held && !held.isChild
          ? { label: 'Take out', onPress: () => sheets.open('release') }
          : undefined
      }
    >
      {held ? (
        <SelectField
          {...form.field('leadId')}
          label={age.value ? 'Named adult' : 'Lead traveller'}
          icon={UsersRound}
          options={optionsFor(unattached)}
        />
      ) : (
        <SelectField
          label="Who"
          icon={UsersRound}
          options={[
            { value: 'new', label: 'Someone new' },
            ...optionsFor(
              unattached.filter(({ id }) => id !== leadId && partyOf(records, id).length === 0),
            ),
          ]}
          value={memberId ?? 'new'}
          onChange={(id) => form.field('memberId').onChange(id === 'new' ? null : id)}
        />
      )}
      {memberId === null && <DetailField name="name" {...form.field('name')} />}
      <ChoiceChips
        label="Age"
        options={ages}
        value={age.value ? 'child' : 'adult'}
        error={age.error}
        onChange={(chosen) => age.onChange(chosen === 'child')}
      />
      <Callout
        icon={HeartHandshake}
        title="A party stays together"
        detail={`In rooms, coaches and seats. ${lead} sees the plans of anyone in it who has no account, and answers for them.`}
      />
      {age.value && (
        <Callout
          icon={EyeOff}
          title="Other travellers see nothing of a child"
          detail={`${lead} is the one called about them.`}
        />
      )}
      {held && (
        <ConfirmCommand
          {...sheets.props('release')}
          title="Take them out of the party?"
          consequence={`They stay on the trip. ${nameOf(records, held.leadId)} no longer sees their plans or answers for them.`}
          confirmLabel="Take out of party"
          order={{ name: 'party.release', input: { memberId: held.id } }}
          onDone={goBack}
        />
      )}
    </FormPage>
  );
}
