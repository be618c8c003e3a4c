import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { isChild, wardsOf } from '@/data/parties/parties';
import type { PersonDetails } from '@/data/people/details';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DetailField } from '../people/editor/DetailField';
import { NumberCountryField } from '../people/editor/NumberCountryField';
import { usePersonForm } from '../people/editor/usePersonForm';
import { DeadEnd } from '../shared/DeadEnd';
import { FormPage } from '../shared/FormPage';

/** Where a lead fills in the details of someone in their care. */
export function WardDetailsScreen({ route }: ScreenProps<'WardDetails'>): ReactElement {
  const { records, me, isViewingAs } = useTrip();
  const [ward] = useState(wardsOf(records, me.id).find(({ id }) => id === route.params.memberId));
  const form = usePersonForm(ward, undefined, 'party.editDetails');
  if (!ward || isViewingAs)
    return (
      <DeadEnd title="Not in your party" detail="Ask an organiser if something needs changing." />
    );

  const field = (name: keyof PersonDetails): ReactElement => (
    <DetailField name={name} {...form.field(name)} />
  );
  return (
    <FormPage eyebrow="Your party" title={ward.name} form={form} submitLabel="Save details">
      {field('name')}
      {field('dietary')}
      {!isChild(records, ward.id) && field('phoneE164')}
      {field('emergencyName')}
      {field('emergencyPhoneE164')}
      <NumberCountryField {...form.field('country')} />
      <Callout
        icon={EyeOff}
        title="Kept from the group"
        detail="These are for you and those who run the trip."
      />
    </FormPage>
  );
}
