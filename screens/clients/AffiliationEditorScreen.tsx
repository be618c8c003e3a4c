import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { organisationOf } from '@/data/clients/booking';
import { affiliationOf } from '@/data/clients/hosts';
import { moneyAsTyped } from '@/data/clients/money';
import type { AffiliationFields } from '@/data/clients/records';
import { registerTermsOf } from '@/data/clients/register';
import { affiliationFormSchema, affiliationSchema } from '@/data/clients/schema';
import { editBetween } from '@/data/frame/edit';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { PersonGone } from '../people/PersonGone';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { MoneyField } from './MoneyField';

const standings = [
  { value: 'guest', label: 'Guest' },
  { value: 'staff', label: 'Staff' },
];

export function AffiliationEditorScreen({ route }: ScreenProps<'AffiliationEditor'>): ReactElement {
  const { memberId: id } = route.params;
  const { tripId, records } = useTrip();
  const [[member, before]] = useState([records.member[id], affiliationOf(records, id)] as const);
  const form = useFields({
    schema: affiliationFormSchema,
    initial: { ...affiliationSchema.parse(before), ownValue: moneyAsTyped(before.ownValue) },
    send: (fields) =>
      queueCommand(tripId, {
        name: 'affiliation.edit',
        input: { id, ...editBetween<AffiliationFields>(before, fields) },
      }),
    onDone: useGoBack(),
  });
  if (!member) return <PersonGone />;

  const { value: isStaff, onChange: setStaff, error } = form.field('isStaff');
  const { currency } = registerTermsOf(records);

  return (
    <FormPage
      eyebrow={organisationOf(records)}
      title={member.name}
      detail="Guests see none of this."
      form={form}
      submitLabel="Save"
    >
      <ChoiceChips
        label="Here as"
        options={standings}
        value={isStaff ? 'staff' : 'guest'}
        error={error}
        onChange={(standing) => setStaff(standing === 'staff')}
      />
      <TextField
        {...form.field('company')}
        label="Company"
        icon={Building2}
        autoCapitalize="words"
      />
      <TextField {...form.field('jobTitle')} label="Job title" icon={Briefcase} />
      <TextField
        {...form.field('costCentre')}
        label="Cost centre"
        icon={Hash}
        autoCorrect={false}
      />
      {!isStaff && (
        <>
          <ToggleRow
            {...form.field('isVip')}
            label="VIP"
            detail="Organisers and their host see the mark."
          />
          <ToggleRow
            {...form.field('isOfficial')}
            label="Public official"
            detail="Needs approval, whatever the value."
          />
          <MoneyField
            {...form.field('ownValue')}
            label={`Value in ${currency}`}
            icon={Scale}
            placeholder="From their package"
            hint="Fill this in to override what the packages come to."
          />
        </>
      )}
    </FormPage>
  );
}
