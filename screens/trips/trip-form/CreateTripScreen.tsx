import type { ReactElement } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { newTripSchema } from '@/data/sport/templates/newTrip';
import { blankTripForm } from '@/data/trips/schema';
import { useFields } from '@/hooks/useFields';
import type { ScreenProps } from '@/navigation/routes';
import { createTrip } from '@/store/tripRequests';

import { NewClientFields } from '../../clients/booking/ClientFields';
import { FormPage } from '../../shared/FormPage';
import { EarlierTrips } from './EarlierTrips';
import { TemplateFields } from './TemplateFields';
import { TripFields } from './TripFields';

export function CreateTripScreen({ navigation }: ScreenProps<'CreateTrip'>): ReactElement {
  const form = useFields({
    schema: newTripSchema,
    initial: { ...blankTripForm, template: null, organisation: null },
    send: createTrip,
    onDone: (tripId) => navigation.replace('TripHome', { tripId }),
  });

  return (
    <FormPage
      eyebrow="New trip"
      title="Where to?"
      art={sportArt[form.values.sport]}
      form={form}
      submitLabel="Save trip"
    >
      <EarlierTrips />
      <TripFields form={form} />
      <NewClientFields form={form} />
      <TemplateFields form={form} />
    </FormPage>
  );
}
