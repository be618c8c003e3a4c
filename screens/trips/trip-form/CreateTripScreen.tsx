import type { ReactElement } from 'react';

import { blankTripForm, tripFieldsSchema } from '@/data/trips/schema';
import { useFields } from '@/hooks/useFields';
import type { ScreenProps } from '@/navigation/routes';
import { createTrip } from '@/store/tripRequests';

import { FormPage } from '../../shared/FormPage';
import { TripFields } from './TripFields';

export function CreateTripScreen({ navigation }: ScreenProps<'CreateTrip'>): ReactElement {
  const form = useFields({
    schema: tripFieldsSchema,
    initial: blankTripForm,
    send: createTrip,
    onDone: (tripId) => navigation.replace('TripHome', { tripId }),
  });

  return (
    <FormPage eyebrow="New trip" title="Where to?" form={form} submitLabel="Save trip">
      <TripFields form={form} />
    </FormPage>
  );
}
