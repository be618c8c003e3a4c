import { capitalize, isNil } from 'es-toolkit';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { type BookingFields, clientTypes } from '@/data/clients/records';
import type { NewTripForm } from '@/data/sport/templates/newTrip';
import type { FieldProps, Fields } from '@/hooks/useFields';

const options = clientTypes.map((value) => ({ value, label: capitalize(value) }));

type Props = {
  clientType: FieldProps<BookingFields['clientType']>;
  organisation: FieldProps<string>;
};

export function ClientFields({ clientType, organisation }: Props): ReactElement {
  return (
    <>
      <ChoiceChips {...clientType} label="Kind of trip" options={options} />
      {clientType.value === 'corporate' && (
        <TextField
          {...organisation}
          label="Organisation"
          icon={Building2}
          autoCapitalize="words"
          hint="A corporate trip starts discreet: guests see only each other’s names."
        />
      )}
    </>
  );
}

/** On a new trip, having an organisation is what makes it corporate. */
export function NewClientFields({ form }: { form: Fields<NewTripForm> }): ReactElement {
  const { value, ...field } = form.field('organisation');
  return (
    <ClientFields
      clientType={{
        value: isNil(value) ? 'private' : 'corporate',
        onChange: (type) => field.onChange(type === 'private' ? null : (value ?? '')),
      }}
      organisation={{ ...field, value: value ?? '' }}
    />
  );
}
