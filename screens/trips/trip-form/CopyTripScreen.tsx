import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { EVERYONE } from '@/data/frame/keys';
import { copyTripSchema } from '@/data/sport/copying/copyCommand';
import { countOf } from '@/data/text/plural';
import { blankTripForm, tripFieldsOf } from '@/data/trips/schema';
import { lengthInDays } from '@/data/trips/status';
import { recipientsOf } from '@/data/updates/recipients';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { createCopy } from '@/store/tripRequests';

import { FormPage } from '../../shared/FormPage';
import { TripFields } from './TripFields';

export function CopyTripScreen({ navigation }: ScreenProps<'CopyTrip'>): ReactElement {
  const { tripId: fromTripId, trip, records, me } = useTrip();
  const form = useFields({
    schema: copyTripSchema,
    initial: {
      ...tripFieldsOf(trip),
      ...pick(blankTripForm, ['startDate', 'endDate']),
      fromTripId,
      withPeople: false,
    },
    send: createCopy,
    onDone: (tripId) =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Trips' }, { name: 'TripHome', params: { tripId } }],
      }),
  });
  const others = recipientsOf({ audience: [EVERYONE], createdBy: me.id }, records).length;

  return (
    <FormPage
      eyebrow={trip.name}
      title="Copy to new dates"
      detail="The plan, groups, rooms, packages and experiences come along. Flights, seats and updates do not."
      art={sportArt[form.values.sport]}
      form={form}
      submitLabel="Save copy"
    >
      {others > 0 && (
        <ToggleRow
          {...form.field('withPeople')}
          label={`Bring the ${countOf(others, 'other person', 'other people')}`}
          detail="They are invited again as travellers, and keep their groups, rooms and packages"
        />
      )}
      <TripFields form={form} days={lengthInDays(trip)} />
    </FormPage>
  );
}
